import { shallowEqual } from 'react-redux';
import { Banner } from '@/components/ui/Banner';
import { t } from '@/constants/translations';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { removeFromBasket, selectUnavailableIds } from '@/store/basket';

export function UnavailableNote() {
  const dispatch = useAppDispatch();
  const productIds = useAppSelector(selectUnavailableIds, shallowEqual);
  if (productIds.length === 0) return null;
  return (
    <Banner
      tone="error"
      message={t('basket.unavailable', { count: productIds.length })}
      action={{ label: t('basket.removeUnavailable'), onPress: () => dispatch(removeFromBasket(productIds)) }}
    />
  );
}
