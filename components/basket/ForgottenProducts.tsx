import { Banner } from '@/components/ui/Banner';
import { t } from '@/constants/translations';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { addToBasket, productsPassedOver, selectReminders } from '@/store/basket';

export function ForgottenProducts() {
  const dispatch = useAppDispatch();
  return useAppSelector(selectReminders).map(({ productId, qty, name }) => (
    <Banner
      key={productId}
      icon="bulb-outline"
      message={t('basket.forgotten', { name })}
      action={{
        label: t('basket.addQuantity', { qty }),
        onPress: () => dispatch(addToBasket(productId, qty)),
      }}
      onDismiss={() => dispatch(productsPassedOver([productId]))}
    />
  ));
}
