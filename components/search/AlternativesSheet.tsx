import { View } from 'react-native';
import { ProductRow } from '@/components/product/ProductRow';
import { Button } from '@/components/ui/Button';
import { CardRow } from '@/components/ui/CardRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { t } from '@/constants/translations';
import { useAppSelector } from '@/hooks/useStore';
import { selectCatalogueStatus, selectProduct } from '@/store/catalogue';
import { findAlternatives } from '@/store/catalogue/finding';
import { selectShelves } from '@/store/catalogue/selectors';

interface Props {
  /** The product to replace. The sheet is closed while there is none. */
  productId: string | null | undefined;
  /** The sheet closes itself afterwards. */
  onPick: (productId: string) => void;
  onClose: () => void;
}

export function AlternativesSheet({ productId, onPick, onClose }: Props) {
  const wanted = useAppSelector((state) => (productId ? selectProduct(state, productId) : undefined));
  const shelves = useAppSelector((state) => wanted && selectShelves(state));
  const loading = useAppSelector(selectCatalogueStatus) === 'loading';
  if (!productId) return null;
  const alternatives = wanted && shelves ? findAlternatives(shelves, wanted) : [];

  return (
    <Sheet
      open
      onClose={onClose}
      title={t('catalogue.alternatives.title')}
      subtitle={wanted && t('catalogue.alternatives.instead', { name: wanted.name })}
    >
      {alternatives.length > 0 ? (
        <View>
          {alternatives.map(({ id, name, packSize }, index) => (
            <CardRow key={id} first={index === 0} last={index === alternatives.length - 1}>
              <ProductRow
                productId={id}
                trailing={
                  <Button
                    compact
                    title={t('catalogue.alternatives.pick')}
                    label={t('catalogue.alternatives.pickNamed', { name, packSize })}
                    onPress={() => {
                      onPick(id);
                      onClose();
                    }}
                  />
                }
              />
            </CardRow>
          ))}
        </View>
      ) : loading ? (
        <EmptyState kind="loading" title={t('catalogue.loading')} />
      ) : (
        <EmptyState
          icon="swap-horizontal-outline"
          title={t('catalogue.alternatives.none')}
          hint={t('catalogue.alternatives.noneHint')}
        />
      )}
    </Sheet>
  );
}
