import { Sheet } from '@/components/ui/Sheet';
import { t } from '@/constants/translations';
import type { SavedBasket } from '@/domain/wire/savedBaskets';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectBasketProductIds } from '@/store/basket';
import { loadSavedBasket, type LoadMode } from '@/store/savedBaskets';
import { LoadChoice } from './LoadChoice';

interface Props {
  basket: SavedBasket;
  onLoaded: () => void;
  onClose: () => void;
}

export function LoadSheet({ basket, onLoaded, onClose }: Props) {
  const dispatch = useAppDispatch();
  const count = useAppSelector((state) => selectBasketProductIds(state).length);

  function load(mode: LoadMode) {
    dispatch(loadSavedBasket(basket.id, mode));
    onLoaded();
  }

  return (
    <Sheet
      open
      onClose={onClose}
      title={t('savedBaskets.loadTitle', { name: basket.name })}
      subtitle={count > 0 ? t('savedBaskets.basketHas', { count }) : t('savedBaskets.basketEmpty')}
    >
      <LoadChoice basket={basket} mode="replace" onPress={load} />
      <LoadChoice basket={basket} mode="sum" onPress={load} />
    </Sheet>
  );
}
