import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import { findByName, freeName, suggestName } from '@/domain/basketNames';
import { MAX_SAVED_BASKETS } from '@/domain/limits';
import type { ProductQuantity } from '@/domain/wire/common';
import { basketNameSchema } from '@/domain/wire/savedBaskets';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { overwriteSavedBasket, saveBasketAs, selectPlacedBaskets } from '@/store/savedBaskets';
import { NameField, useNameForm } from './NameField';
import { lastUse } from './wording';

export interface SaveBasketFormProps {
  lines: readonly ProductQuantity[];
  /** The name to suggest, numbered if it is taken. By default, the day of the week. */
  name?: string;
  /** A basket that the server refused, which this save takes the place of. Its name is kept as it is. */
  refusedId?: string;
  onClose: () => void;
}

export function SaveBasketForm({ lines, name: wanted, refusedId, onClose }: SaveBasketFormProps) {
  const dispatch = useAppDispatch();
  const now = useNow();
  const saved = useAppSelector(selectPlacedBaskets);
  const suggestion =
    wanted === undefined ? suggestName(saved, now) : refusedId ? wanted : freeName(saved, wanted);
  const { control, handleSubmit } = useNameForm(suggestion);
  const typed = useWatch({ control, name: 'name' });
  const [chosenId, setChosenId] = useState<string>();

  const namesake = findByName(saved, basketNameSchema.safeParse(typed).data ?? '');
  const choosing = !namesake && saved.length >= MAX_SAVED_BASKETS;
  const target = choosing ? saved.find((basket) => basket.id === chosenId) : namesake;

  const save = handleSubmit(({ name }) => {
    if (target) dispatch(overwriteSavedBasket(target.id, namesake?.name ?? name, lines, refusedId));
    else dispatch(saveBasketAs(name, lines, refusedId));
    onClose();
  });
  // Overwriting takes a press on the button that says so, never the return key.
  const saveIfNew = () => void (namesake || choosing || save());

  const saveLabel = choosing ? t('savedBaskets.chooseOne') : t('common.save');
  return (
    <Sheet
      open
      onClose={onClose}
      title={t('savedBaskets.saveTitle')}
      subtitle={`${t('common.lines', { count: lines.length })} · ${t('savedBaskets.taken', { count: saved.length, max: MAX_SAVED_BASKETS })}`}
      footer={
        <Button
          title={target ? t('savedBaskets.overwrite', { name: target.name }) : saveLabel}
          tone={target && 'warning'}
          disabled={choosing && !target}
          onPress={() => void save()}
        />
      }
    >
      <NameField control={control} onSubmit={saveIfNew} />
      {namesake && <Banner tone="warning" message={t('savedBaskets.nameTaken', { name: namesake.name })} />}
      {choosing && (
        <>
          <Banner tone="warning" message={t('savedBaskets.full', { max: MAX_SAVED_BASKETS })} />
          <View role="radiogroup" aria-label={t('savedBaskets.chooseOne')} style={styles.choices}>
            {[...saved].reverse().map((basket) => (
              <ChoiceRow
                key={basket.id}
                title={basket.name}
                detail={`${t('common.lines', { count: basket.lines.length })} · ${lastUse(basket, now)}`}
                selected={basket.id === chosenId}
                onPress={() => setChosenId(basket.id)}
              />
            ))}
          </View>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.sm },
});
