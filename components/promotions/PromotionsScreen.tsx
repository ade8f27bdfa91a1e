import { router } from 'expo-router';
import { BasketStepper } from '@/components/basket/BasketStepper';
import { BesideBasket } from '@/components/basket/BesideBasket';
import { SectionedList } from '@/components/favourites/SectionedList';
import { sectionItems } from '@/components/favourites/sectionItems';
import { RangeStatus } from '@/components/home/RangeStatus';
import { describeOfferEnd } from '@/components/product/describeOfferEnd';
import { ProductRow } from '@/components/product/ProductRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/constants/translations';
import { HOUR_MS } from '@/domain/londonTime';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import { selectOffers } from '@/store/prediction';

export function PromotionsScreen() {
  const { own, others } = useAppSelector(selectOffers);
  const now = useNow(HOUR_MS);
  const count = own.length + others.length;
  const items = sectionItems([
    { title: t('home.promotions.yours'), icon: 'heart', rows: own },
    {
      title: t(own.length > 0 ? 'home.promotions.others' : 'home.promotions.current'),
      icon: 'pricetag',
      rows: others,
    },
  ]);
  return (
    <BesideBasket>
      <Screen
        back
        readable
        scroll={count === 0}
        area="promotions"
        title={t('home.promotions.title')}
        subtitle={count > 0 ? t('home.promotions.count', { count }) : undefined}
      >
        {count > 0 ? (
          <SectionedList
            items={items}
            renderRow={({ productId, endsAt }) => (
              <ProductRow
                productId={productId}
                note={describeOfferEnd(endsAt, now)}
                trailing={<BasketStepper productId={productId} />}
              />
            )}
          />
        ) : (
          <RangeStatus>
            <EmptyState
              icon="pricetags-outline"
              title={t('home.promotions.empty.title')}
              hint={t('home.promotions.empty.hint')}
              action={{ label: t('favourites.empty.browse'), onPress: () => router.dismissTo('/catalogue') }}
            />
          </RangeStatus>
        )}
      </Screen>
    </BesideBasket>
  );
}
