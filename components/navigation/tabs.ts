import type { IconName } from '@/components/ui/Icon';
import type { Area } from '@/constants/theme';

export const TABS = [
  { name: 'index', icon: 'home', area: 'home', basketPane: true },
  { name: 'catalogue', icon: 'grid', area: 'catalogue', basketPane: true },
  { name: 'favourites', icon: 'heart', area: 'favourites', basketPane: true },
  { name: 'orders', icon: 'receipt', area: 'orders', basketPane: false },
  { name: 'more', icon: 'menu', area: 'more', basketPane: false },
] as const satisfies { name: string; icon: IconName; area: Area; basketPane: boolean }[];

/** Unopened screens are drawn one by one, this far apart, so that each is ready before it is tapped. */
export const DRAW_AHEAD_MS = 400;

export const tabNamed = (routeName?: string) => TABS.find(({ name }) => name === routeName) ?? TABS[0];
