import type { IconName } from '@/components/ui/Icon';

export const TABS = [
  { name: 'index', icon: 'home', basketPane: true },
  { name: 'catalogue', icon: 'grid', basketPane: true },
  { name: 'favourites', icon: 'heart', basketPane: true },
  { name: 'orders', icon: 'receipt', basketPane: false },
  { name: 'more', icon: 'menu', basketPane: false },
] as const satisfies { name: string; icon: IconName; basketPane: boolean }[];

export const hasBasketPane = (routeName?: string) =>
  TABS.some(({ name, basketPane }) => basketPane && name === routeName);
