import { router } from 'expo-router';
import { useLayoutEffect } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/constants/translations';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectBasketProductIds, selectBasketQuote } from '@/store/basket';
import { openCheckout, selectCheckoutLoaded, selectPaying } from '@/store/checkout';
import { selectOffline } from '@/store/connection';
import { syncNow } from '@/store/sync';
import { CheckoutSteps } from './CheckoutSteps';

export function Checkout() {
  const dispatch = useAppDispatch();
  const offline = useAppSelector(selectOffline);
  const paying = useAppSelector(selectPaying);
  const empty = useAppSelector((state) => selectBasketProductIds(state).length === 0);
  const loaded = useAppSelector(
    (state) => selectCheckoutLoaded(state) && selectBasketQuote(state).unknown.length === 0,
  );

  useLayoutEffect(() => dispatch(openCheckout()), [dispatch]);

  if (loaded && (!empty || paying)) return <CheckoutSteps />;

  const retry = () => dispatch(syncNow('basket', 'account', 'orders', 'cards', 'branches', 'catalogue'));
  return (
    <Screen scroll back area="basket" title={t('checkout.title')}>
      {loaded ? (
        <EmptyState
          icon="cart-outline"
          title={t('checkout.empty.title')}
          hint={t('checkout.empty.hint')}
          action={{ label: t('checkout.empty.action'), onPress: () => router.dismissTo('/favourites') }}
        />
      ) : offline ? (
        <EmptyState
          kind="error"
          title={t('checkout.loadFailed')}
          hint={t('checkout.offline')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      ) : (
        <EmptyState kind="loading" />
      )}
    </Screen>
  );
}
