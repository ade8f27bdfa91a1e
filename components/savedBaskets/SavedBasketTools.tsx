import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import type { SavedBasket } from '@/domain/wire/savedBaskets';
import { useAppDispatch } from '@/hooks/useStore';
import { deleteSavedBasket, updateFromBasket } from '@/store/savedBaskets';
import { RefusalNote } from './RefusalNote';
import { RenameSheet } from './RenameSheet';
import { SaveBasketSheet } from './SaveBasketSheet';
import { ToolButton } from './ToolButton';

interface Props {
  basket: SavedBasket;
  onDeleted: () => void;
}

export function SavedBasketTools({ basket, onDeleted }: Props) {
  const dispatch = useAppDispatch();
  const [sheet, setSheet] = useState<'rename' | 'duplicate'>();
  const close = () => setSheet(undefined);

  function remove() {
    onDeleted();
    dispatch(deleteSavedBasket(basket.id));
  }

  return (
    <View style={styles.tools}>
      <RefusalNote basket={basket} />
      <View style={styles.buttons}>
        <ToolButton icon="pencil" title={t('savedBaskets.rename')} onPress={() => setSheet('rename')} />
        <ToolButton
          icon="copy-outline"
          title={t('savedBaskets.duplicate')}
          onPress={() => setSheet('duplicate')}
        />
        <ToolButton
          icon="refresh"
          title={t('savedBaskets.update')}
          onPress={() => dispatch(updateFromBasket(basket.id))}
        />
        <ToolButton
          icon="trash-outline"
          color={colors.error}
          title={t('savedBaskets.delete')}
          onPress={remove}
        />
      </View>
      {sheet === 'rename' && <RenameSheet basket={basket} onClose={close} />}
      <SaveBasketSheet open={sheet === 'duplicate'} lines={basket.lines} name={basket.name} onClose={close} />
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { gap: spacing.sm, paddingBottom: spacing.md },
  buttons: { flexDirection: 'row', gap: spacing.sm },
});
