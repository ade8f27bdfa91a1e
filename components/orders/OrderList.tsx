import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowList } from '@/components/ui/RowList';
import { SearchField } from '@/components/ui/SearchField';
import { sizes, spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import { useOrderList } from '@/hooks/useOrderList';
import { useRequest } from '@/hooks/useRequest';
import { useAppDispatch } from '@/hooks/useStore';
import { syncNow } from '@/store/sync';
import { OrderCard } from './OrderCard';
import { UnpaidOrderBanner } from './UnpaidOrderBanner';

const CARD_HEIGHT = 165;

interface Props {
  selectedId?: string;
  onOpen: (orderId: string) => void;
}

export function OrderList({ selectedId, onOpen }: Props) {
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const { orders, loadingMore, moreFailed, loadMore } = useOrderList(query);
  const { run, busy } = useRequest();
  return (
    <>
      <View style={styles.top}>
        <SearchField placeholder={t('orders.search')} value={typed} onChangeText={setTyped} />
      </View>
      <RowList
        rowHeight={CARD_HEIGHT}
        data={orders}
        keyExtractor={({ order }) => order.id}
        renderItem={({ item }) => (
          <OrderCard {...item} query={query} selected={item.order.id === selectedId} onOpen={onOpen} />
        )}
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        refreshing={busy}
        onRefresh={() => run(() => dispatch(syncNow('orders')))}
        onEndReached={() => !moreFailed && loadMore()}
        ListHeaderComponent={<UnpaidOrderBanner style={styles.banner} />}
        ListEmptyComponent={
          loadingMore ? null : (
            <EmptyState
              icon="search-outline"
              title={t('orders.list.noMatch', { query })}
              hint={t('orders.list.noMatchHint')}
            />
          )
        }
        ListFooterComponent={
          loadingMore ? (
            <EmptyState kind="loading" />
          ) : moreFailed ? (
            <Banner
              message={t('orders.list.recentOnly')}
              action={{ label: t('common.retry'), onPress: loadMore }}
            />
          ) : null
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  banner: { marginBottom: spacing.md },
  list: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: sizes.floatingClearance },
});
