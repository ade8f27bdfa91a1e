import type { Ref } from 'react';
import type { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { t } from '@/constants/translations';
import { useAppSelector } from '@/hooks/useStore';
import { selectSheetLineCount, type SheetLine, type SheetName } from '@/store/favourites';

interface Props {
  sheet: SheetName;
  lines: readonly SheetLine[];
  onPress: () => void;
  ref: Ref<View>;
}

/** Counts for itself, so that a change of quantity redraws this and one row, not the whole sheet. */
export function AddSheetButton({ sheet, lines, onPress, ref }: Props) {
  const count = useAppSelector((state) => selectSheetLineCount(state, sheet, lines));
  return (
    <Button
      ref={ref}
      icon="cart"
      title={t('favourites.sheet.addAll', { lines: t('common.lines', { count }) })}
      disabled={count === 0}
      onPress={onPress}
    />
  );
}
