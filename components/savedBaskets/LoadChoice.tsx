import { shallowEqual } from 'react-redux';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { t } from '@/constants/translations';
import { MAX_QUANTITY } from '@/domain/limits';
import type { SavedBasket } from '@/domain/wire/savedBaskets';
import { useAppSelector } from '@/hooks/useStore';
import { planFor, quoteFor } from '@/store/basket';
import type { LoadMode } from '@/store/savedBaskets';
import { linesAndTotal } from './wording';

interface Props {
  basket: SavedBasket;
  mode: LoadMode;
  onPress: (mode: LoadMode) => void;
}

/** One way of loading, with the basket that it would give. */
export function LoadChoice({ basket, mode, onPress }: Props) {
  const { outcome, capped, skipped, takenCount } = useAppSelector((state) => {
    const plan = planFor(state, basket.lines, mode);
    return {
      outcome: linesAndTotal(plan.lines.length, quoteFor(state, plan.lines)),
      capped: plan.capped.length,
      skipped: plan.skipped.length,
      takenCount: plan.takenCount,
    };
  }, shallowEqual);

  const details = [
    outcome,
    capped > 0 &&
      t('savedBaskets.capped', { lines: t('common.lines', { count: capped }), max: MAX_QUANTITY }),
    skipped > 0 && t('savedBaskets.skipped', { lines: t('common.lines', { count: skipped }) }),
  ];
  return (
    <ChoiceRow
      icon={mode === 'replace' ? 'swap-horizontal' : 'git-merge-outline'}
      title={t(`savedBaskets.choice.${mode}`)}
      detail={details.filter(Boolean).join('\n')}
      disabled={mode === 'replace' && takenCount === 0}
      onPress={() => onPress(mode)}
    />
  );
}
