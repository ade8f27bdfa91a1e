import { t } from '@/constants/translations';
import { useSuggestions } from '@/hooks/useSuggestions';
import { RangeStatus } from './RangeStatus';
import { TitledStrip } from './TitledStrip';

export function SuggestedStrip() {
  const productIds = useSuggestions();
  if (productIds.length === 0) return <RangeStatus />;
  return <TitledStrip title={t('home.suggested')} productIds={productIds} />;
}
