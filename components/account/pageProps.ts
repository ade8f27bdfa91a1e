import type { ScreenHeaderProps } from '@/components/ui/ScreenHeader';

/** A page of the More tab has no back arrow while the menu is beside it. */
export type PageProps = Pick<ScreenHeaderProps, 'back'>;
