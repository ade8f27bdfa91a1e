import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import type { SavedBasket } from '@/domain/wire/savedBaskets';
import { useAppDispatch } from '@/hooks/useStore';
import { deleteSavedBasket, updateFromBasket } from '@/store/savedBaskets';
import { RefusalNote } from './RefusalNote';
import { RenameSheet } from './RenameSheet';
import { SaveBasketSheet } from './SaveBasketSheet';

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

  const tool = { compact: true, variant: 'secondary', style: styles.tool } as const;
  return (
    <View style={styles.tools}>
      <RefusalNote basket={basket} />
      <View style={styles.buttons}>
        <Button {...tool} icon="pencil" title={t('savedBaskets.rename')} onPress={() => setSheet('rename')} />
        <Button
          {...tool}
          icon="copy-outline"
          title={t('savedBaskets.duplicate')}
          onPress={() => setSheet('duplicate')}
        />
      </View>
      <View style={styles.buttons}>
        <Button
          {...tool}
          icon="refresh"
          title={t('savedBaskets.update')}
          onPress={() => dispatch(updateFromBasket(basket.id))}
        />
        <Button
          {...tool}
          icon="trash-outline"
          tone="error"
          title={t('savedBaskets.delete')}
          onPress={remove}
        />
      </View>
      <AppText variant="secondary">{t('savedBaskets.editHint')}</AppText>
      {sheet === 'rename' && <RenameSheet basket={basket} onClose={close} />}
      <SaveBasketSheet open={sheet === 'duplicate'} lines={basket.lines} name={basket.name} onClose={close} />
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { gap: spacing.sm, paddingBottom: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tool: { flexGrow: 1, maxWidth: '100%' },
});
