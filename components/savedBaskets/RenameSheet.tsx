import { useWatch } from 'react-hook-form';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { t } from '@/constants/translations';
import { findByName } from '@/domain/basketNames';
import { basketNameSchema, type SavedBasket } from '@/domain/wire/savedBaskets';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { renameSavedBasket, selectPlacedBaskets } from '@/store/savedBaskets';
import { NameField, useNameForm } from './NameField';

interface Props {
  basket: SavedBasket;
  onClose: () => void;
}

export function RenameSheet({ basket, onClose }: Props) {
  const dispatch = useAppDispatch();
  const others = useAppSelector(selectPlacedBaskets).filter((other) => other.id !== basket.id);
  const { control, handleSubmit } = useNameForm(basket.name);
  const typed = useWatch({ control, name: 'name' });
  const namesake = findByName(others, basketNameSchema.safeParse(typed).data ?? '');

  const rename = handleSubmit(({ name }) => {
    dispatch(renameSavedBasket(basket.id, name, namesake?.id));
    onClose();
  });

  const title = namesake ? t('savedBaskets.overwrite', { name: namesake.name }) : t('savedBaskets.rename');
  return (
    <Sheet
      open
      onClose={onClose}
      title={t('savedBaskets.renameTitle')}
      footer={<Button title={title} tone={namesake && 'warning'} onPress={() => void rename()} />}
    >
      <NameField control={control} onSubmit={() => void (namesake || rename())} />
      {namesake && <Banner tone="warning" message={t('savedBaskets.nameTaken', { name: namesake.name })} />}
    </Sheet>
  );
}
