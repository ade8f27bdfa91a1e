import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { colors, radius, spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import { formatLondon } from '@/domain/londonTime';
import { useLayout } from '@/hooks/useLayout';
import { useReorder } from '@/hooks/useReorder';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectLastOrder, selectOrdersStatus } from '@/store/orders';
import { syncNow } from '@/store/sync';

export function ReorderCard() {
  const dispatch = useAppDispatch();
  const reorder = useReorder();
  const { largeText } = useLayout();
  const order = useAppSelector(selectLastOrder);
  const status = useAppSelector(selectOrdersStatus);
  const first = !order && status === 'ready';
  const waiting = !order && status === 'loading';

  function press() {
    if (order) reorder(order.lines);
    else if (first) router.navigate('/catalogue');
    else void dispatch(syncNow('orders'));
  }

  const detail = order
    ? t('home.reorder.summary', {
        day: formatLondon(order.createdAt, 'EEEE d MMM'),
        lines: t('common.lines', { count: order.lines.length }),
      })
    : t(`home.reorder.without.${status}`);

  return (
    <Tappable onPress={press} disabled={waiting} aria-busy={waiting} style={styles.card}>
      {!largeText && <Icon name={first ? 'cart-outline' : 'repeat'} size={28} color={colors.onSolid} />}
      <View style={styles.words}>
        <AppText variant="heading" color={colors.onSolid}>
          {t(first ? 'home.reorder.first' : 'home.reorder.title')}
        </AppText>
        <AppText variant="secondary" color={colors.onSolid}>
          {detail}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={24} color={colors.onSolid} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.dialog,
    backgroundColor: colors.primary,
  },
  words: { flex: 1 },
});
