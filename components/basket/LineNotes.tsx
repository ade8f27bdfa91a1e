import { AppText } from '@/components/ui/AppText';
import { tones } from '@/constants/theme';
import { t } from '@/constants/translations';
import { looksMistyped } from '@/domain/basketSlips';
import { formatPence } from '@/domain/money';
import { useAppSelector } from '@/hooks/useStore';
import { selectBasketLine } from '@/store/basket';
import { selectPrice } from '@/store/catalogue';
import { selectUsualQuantity } from '@/store/prediction';

interface Props {
  productId: string;
  showTotal: boolean;
}

/** A line's total, and anything about it that deserves a second look. */
export function LineNotes({ productId, showTotal }: Props) {
  const line = useAppSelector((state) => selectBasketLine(state, productId));
  const unitPence = useAppSelector((state) => selectPrice(state, productId)?.unitPricePence);
  const usual = useAppSelector((state) => selectUsualQuantity(state, productId));
  if (!line || unitPence === undefined) return null;

  const { qty, seenPricePence, leftOver } = line;
  const notes = [
    usual !== undefined && looksMistyped(qty, usual) && t('basket.usually', { usual, qty }),
    seenPricePence !== null &&
      seenPricePence !== unitPence &&
      t('basket.priceWas', { price: formatPence(seenPricePence) }),
    leftOver && t('basket.leftOver.note'),
  ].filter(Boolean);
  return (
    <>
      {showTotal && (
        <AppText variant="caption">{t('basket.lineTotal', { total: formatPence(qty * unitPence) })}</AppText>
      )}
      {notes.length > 0 && (
        <AppText variant="caption" weight="semibold" color={tones.warning.text}>
          {notes.join('\n')}
        </AppText>
      )}
    </>
  );
}
