import { Screen } from '@/components/ui/Screen';
import type { ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { t } from '@/constants/translations';
import { useLayout } from '@/hooks/useLayout';
import { BranchFinder } from './BranchFinder';

/** With no way back it is shown beside the menu, where the map has no room of its own. */
export function BranchesPage({ back }: Pick<ScreenHeaderProps, 'back'>) {
  const { wide } = useLayout();
  return (
    <Screen area="branches" title={t('branches.title')} back={back}>
      <BranchFinder mapBeside={wide && Boolean(back)} />
    </Screen>
  );
}
