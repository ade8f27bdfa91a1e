import { router } from 'expo-router';
import { useRef } from 'react';
import type { View } from 'react-native';
import { AddSheetButton } from '@/components/favourites/AddSheetButton';
import { OrderSheet } from '@/components/favourites/OrderSheet';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/constants/translations';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { addUsualOrderToBasket, selectUsualLines, setSheetQuantity } from '@/store/favourites';
import { selectUsualOrder } from '@/store/prediction';
import { NoUsualOrder } from './NoUsualOrder';

export function UsualOrderScreen() {
  const dispatch = useAppDispatch();
  const { orderCount: count, weekday } = useAppSelector(selectUsualOrder);
  const lines = useAppSelector(selectUsualLines);
  const addButton = useRef<View>(null);

  if (lines.length === 0) return <NoUsualOrder />;

  const regular = lines.filter(({ timesOrdered }) => timesOrdered > count / 2);
  const occasional = lines.filter(({ timesOrdered }) => timesOrdered <= count / 2);
  const skipOccasional = {
    label: t('home.usualOrder.skipOccasional'),
    onPress: () =>
      dispatch(
        setSheetQuantity(
          'usual',
          occasional.map(({ productId }) => productId),
          0,
        ),
      ),
  };
  const dayName = weekday && t('home.usualOrder.weekdays', { returnObjects: true })[weekday - 1];

  function addAll() {
    dispatch(addUsualOrderToBasket());
    router.replace('/basket');
  }

  return (
    <Screen
      back
      readable
      area="home"
      title={t('home.usualOrder.title')}
      subtitle={
        dayName
          ? t('home.usualOrder.fromWeekday', { count, weekday: dayName })
          : t('home.usualOrder.fromRecent', { count })
      }
      footer={<AddSheetButton ref={addButton} sheet="usual" lines={lines} onPress={addAll} />}
    >
      <OrderSheet
        sheet="usual"
        sections={[
          { title: t('home.usualOrder.regular'), icon: 'repeat', rows: regular },
          { title: t('home.usualOrder.occasional'), icon: 'time', rows: occasional, action: skipOccasional },
        ]}
        hint={t('home.usualOrder.hint')}
        submitButton={addButton}
      />
    </Screen>
  );
}
