import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import { useLayout } from '@/hooks/useLayout';
import { useProductDetail } from '@/hooks/useProductDetail';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectProduct } from '@/store/catalogue';
import { selectIsFavourite, toggleFavourite } from '@/store/favourites';
import { NutrientPanel } from './NutrientPanel';
import { ProductFacts } from './ProductFacts';
import { ProductPurchase } from './ProductPurchase';
import { ProductSummary } from './ProductSummary';

interface Props {
  productId: string;
}

export function ProductDetail({ productId }: Props) {
  const dispatch = useAppDispatch();
  const { wide, short, width } = useLayout();
  const twoColumns = wide || (short && width >= 640);
  const product = useAppSelector((state) => selectProduct(state, productId));
  const favourite = useAppSelector((state) => selectIsFavourite(state, productId));
  const { detail, status, retry } = useProductDetail(productId);

  if (!product) {
    return (
      <Screen title={t('product.title')} area="catalogue" back scroll>
        {status === 'missing' ? (
          <EmptyState
            icon="help-circle-outline"
            title={t('product.missing.title')}
            hint={t('product.missing.hint')}
            action={{ label: t('product.missing.browse'), onPress: () => router.dismissTo('/catalogue') }}
          />
        ) : status === 'offline' ? (
          <EmptyState
            kind="error"
            title={t('product.unreachable.title')}
            hint={t('product.unreachable.hint')}
            action={{ label: t('common.retry'), onPress: retry }}
          />
        ) : (
          <EmptyState kind="loading" />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      title={t('product.title')}
      area="catalogue"
      back
      scroll
      readable={!twoColumns}
      action={{
        label: t(favourite ? 'product.favourite.remove' : 'product.favourite.add'),
        icon: favourite ? 'heart' : 'heart-outline',
        iconOnly: true,
        onPress: () => dispatch(toggleFavourite(productId)),
      }}
      footer={<ProductPurchase product={product} />}
    >
      <View style={twoColumns ? styles.columns : styles.stack}>
        <View style={twoColumns && styles.column}>
          <ProductSummary product={product} />
        </View>
        <View style={[styles.stack, twoColumns && styles.column]}>
          <ProductFacts product={product} detail={detail} loading={status === 'loading'} />
          {detail?.nutrients && <NutrientPanel nutrients={detail.nutrients} />}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  columns: { flexDirection: 'row', gap: spacing.lg },
  column: { flex: 1 },
});
