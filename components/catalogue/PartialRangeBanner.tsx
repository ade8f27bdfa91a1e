import { StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { refreshCatalogue, selectCatalogueStatus } from '@/store/catalogue';

/** Warns that a list may be missing products, when the download stopped part of the way. */
export function PartialRangeBanner() {
  const dispatch = useAppDispatch();
  if (useAppSelector(selectCatalogueStatus) !== 'error') return null;
  return (
    <Banner
      tone="warning"
      message={t('catalogue.partial')}
      action={{ label: t('common.retry'), onPress: () => dispatch(refreshCatalogue()) }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
