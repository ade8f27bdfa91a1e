import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { t } from '@/constants/translations';
import { quoteLines } from '@/domain/basketQuote';
import { MAX_QUANTITY } from '@/domain/limits';
import type { SavedBasket } from '@/domain/wire/savedBaskets';
import { useAppSelector } from '@/hooks/useStore';
import { planWith, selectBasketLines, selectPriceBook } from '@/store/basket';
import { selectAssumedFulfilment } from '@/store/orders/selectors';
import type { LoadMode } from '@/store/savedBaskets';
import { linesAndTotal } from './wording';

interface Props {
  basket: SavedBasket;
  mode: LoadMode;
  onPress: (mode: LoadMode) => void;
}

/** One way of loading, with the basket that it would give. */
export function LoadChoice({ basket, mode, onPress }: Props) {
  // Worked out here rather than in a selector, which would do it all again as the basket loads.
  const book = useAppSelector(selectPriceBook);
  const plan = planWith(book, useAppSelector(selectBasketLines), basket.lines, mode);
  const quote = quoteLines(plan.lines, book, useAppSelector(selectAssumedFulfilment));
  const [capped, skipped] = [plan.capped.length, plan.skipped.length];

  const details = [
    linesAndTotal(plan.lines.length, quote),
    capped > 0 &&
      t('savedBaskets.capped', { lines: t('common.lines', { count: capped }), max: MAX_QUANTITY }),
    skipped > 0 && t('savedBaskets.skipped', { lines: t('common.lines', { count: skipped }) }),
  ];
  return (
    <ChoiceRow
      icon={mode === 'replace' ? 'swap-horizontal' : 'git-merge-outline'}
      title={t(`savedBaskets.choice.${mode}`)}
      detail={details.filter(Boolean).join('\n')}
      disabled={mode === 'replace' && plan.takenCount === 0}
      onPress={() => onPress(mode)}
    />
  );
}
