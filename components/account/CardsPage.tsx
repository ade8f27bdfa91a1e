import { SavedCards } from '@/components/cards/SavedCards';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/constants/translations';
import type { PageProps } from './pageProps';

export function CardsPage({ back }: PageProps) {
  return (
    <Screen area="more" title={t('account.cards')} back={back} scroll readable>
      <SavedCards />
    </Screen>
  );
}
