import type { IconName } from '@/components/ui/Icon';
import type { Area } from '@/constants/theme';

export const TABS = [
  { name: 'index', icon: 'home', area: 'home', basketPane: true },
  { name: 'catalogue', icon: 'grid', area: 'catalogue', basketPane: true },
  { name: 'favourites', icon: 'heart', area: 'favourites', basketPane: true },
  { name: 'orders', icon: 'receipt', area: 'orders', basketPane: false },
  { name: 'more', icon: 'menu', area: 'more', basketPane: false },
] as const satisfies { name: string; icon: IconName; area: Area; basketPane: boolean }[];

export const tabNamed = (routeName?: string) => TABS.find(({ name }) => name === routeName) ?? TABS[0];
