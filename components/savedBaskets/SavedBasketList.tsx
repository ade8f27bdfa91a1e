import { router } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectSavedBaskets } from '@/store/savedBaskets';
import { syncNow } from '@/store/sync';
import { NoSavedBasket } from './NoSavedBasket';
import { SavedBasketEntry } from './SavedBasketEntry';

interface Props {
  onLoad: (id: string) => void;
  /** Called as a basket's own page opens. */
  onLeave: () => void;
}

export function SavedBasketList({ onLoad, onLeave }: Props) {
  const dispatch = useAppDispatch();
  const baskets = useAppSelector(selectSavedBaskets);
  const now = useNow();
  useEffect(() => void dispatch(syncNow('savedBaskets')), [dispatch]);

  function open(id: string) {
    onLeave();
    router.navigate(`/saved-baskets/${id}`);
  }

  if (baskets.length === 0) {
    return (
      <NoSavedBasket>
        <EmptyState
          icon="bookmarks-outline"
          title={t('savedBaskets.empty.title')}
          hint={t('savedBaskets.empty.hint')}
        />
      </NoSavedBasket>
    );
  }
  return (
    <View role="list" style={styles.list}>
      {baskets.map((basket) => (
        <SavedBasketEntry
          key={basket.id}
          basket={basket}
          now={now}
          onOpen={() => open(basket.id)}
          onLoad={() => onLoad(basket.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
