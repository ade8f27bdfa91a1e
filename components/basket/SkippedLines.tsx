import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '@/components/ui/LinkButton';
import { spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import type { ProductQuantity } from '@/domain/wire/common';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectSkippedLines, skippedDismissed } from '@/store/basket';
import { SkippedLine } from './SkippedLine';

interface Props {
  onSwap: (line: ProductQuantity) => void;
}

/** More than this would push the basket itself off a phone's screen. */
const SHOWN_AT_FIRST = 3;

export function SkippedLines({ onSwap }: Props) {
  const dispatch = useAppDispatch();
  const skipped = useAppSelector(selectSkippedLines);
  const [showingAll, setShowingAll] = useState(false);
  const shown = showingAll ? skipped : skipped.slice(0, SHOWN_AT_FIRST);
  return (
    <>
      {shown.map((line) => (
        <SkippedLine key={line.productId} line={line} onSwap={onSwap} />
      ))}
      {skipped.length > SHOWN_AT_FIRST && (
        <View style={styles.links}>
          {!showingAll && (
            <LinkButton
              title={t('basket.skipped.showAll', { count: skipped.length })}
              onPress={() => setShowingAll(true)}
            />
          )}
          <LinkButton
            title={t('basket.skipped.dismissAll')}
            onPress={() => dispatch(skippedDismissed(skipped))}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginVertical: -spacing.sm,
  },
});
