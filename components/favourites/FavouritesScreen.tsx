import { router } from 'expo-router';
import { useDeferredValue, useRef, useState } from 'react';
import { StyleSheet, type View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import { filterByText } from '@/domain/search';
import { STORAGE_GROUPS, type StorageGroup } from '@/domain/storage';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { addFavouritesToBasket, removeFavourite, selectFavouriteLines } from '@/store/favourites';
import { AddSheetButton } from './AddSheetButton';
import { ArrangeList } from './ArrangeList';
import { NoFavourites } from './NoFavourites';
import { OrderSheet } from './OrderSheet';

const storageIcons: Record<StorageGroup, IconName> = {
  frozen: 'snow',
  chilled: 'thermometer',
  ambient: 'cube',
  other: 'pricetag',
};

export function FavouritesScreen() {
  const dispatch = useAppDispatch();
  const lines = useAppSelector(selectFavouriteLines);
  const addButton = useRef<View>(null);
  const [arranging, setArranging] = useState(false);
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());

  if (lines.length === 0) return <NoFavourites />;

  const matches = query ? filterByText(lines, query, ({ name, sku }) => `${name} ${sku}`) : lines;
  const sections = STORAGE_GROUPS.map((group) => ({
    title: t(`favourites.storage.${group}`),
    icon: storageIcons[group],
    rows: matches.filter((line) => line.group === group),
  }));
  const remove = (productId: string) => dispatch(removeFavourite(productId));

  return (
    <Screen
      area="favourites"
      title={t('favourites.title')}
      subtitle={t('favourites.products', { count: lines.length })}
      action={{
        label: t(arranging ? 'common.done' : 'favourites.arrange.start'),
        icon: arranging ? 'checkmark' : 'swap-vertical',
        onPress: () => setArranging(!arranging),
      }}
      footer={
        !arranging && (
          <AddSheetButton
            ref={addButton}
            sheet="favourites"
            lines={lines}
            onPress={() => dispatch(addFavouritesToBasket())}
          />
        )
      }
    >
      <SearchField
        placeholder={t('favourites.search')}
        value={typed}
        onChangeText={setTyped}
        style={styles.search}
      />
      {arranging && <ArrangeList sections={sections} onRemove={remove} />}
      {!arranging && matches.length > 0 && (
        <OrderSheet
          sheet="favourites"
          sections={sections}
          query={query}
          hint={t('favourites.sheet.hint')}
          onRemove={remove}
          submitButton={addButton}
        />
      )}
      {matches.length === 0 && (
        <EmptyState
          icon="search-outline"
          title={t('favourites.noMatch.title', { query })}
          hint={t('favourites.noMatch.hint')}
          action={{
            label: t('favourites.noMatch.action'),
            onPress: () => router.push({ pathname: '/search', params: { q: query } }),
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginTop: spacing.md, marginBottom: spacing.xs },
});
