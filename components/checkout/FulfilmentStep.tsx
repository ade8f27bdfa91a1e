import { StyleSheet, View } from 'react-native';
import { FULFILMENT_ICONS } from '@/components/orders/describe';
import { AppText } from '@/components/ui/AppText';
import { OptionTile } from '@/components/ui/OptionTile';
import { spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import type { DeliveryBar, DestinationChoice } from '@/domain/checkout/destination';
import type { Plan } from '@/domain/checkout/plan';
import { formatPence } from '@/domain/money';
import { DELIVERY_MINIMUM_PENCE } from '@/domain/pricing';
import { useAppSelector } from '@/hooks/useStore';
import { selectBasketQuote } from '@/store/basket';
import { AddAddressLink } from './AddAddressLink';
import { AddressChoices } from './AddressChoices';
import { BranchChoices } from './BranchChoices';

interface Props {
  plan: Plan;
  onChoose: (choice: DestinationChoice) => void;
}

function describeDelivery(bar: DeliveryBar | undefined, chargePence: number): string {
  if (!bar) return chargePence > 0 ? formatPence(chargePence) : t('checkout.fulfilment.free');
  return bar.reason === 'not_covered'
    ? t('checkout.fulfilment.notCovered')
    : t('checkout.fulfilment.spendMore', { amount: formatPence(bar.shortPence) });
}

export function FulfilmentStep({ plan, onChoose }: Props) {
  const chargePence = useAppSelector((state) => selectBasketQuote(state, 'deliver').totals.deliveryPence);
  const { fulfilment, deliveryBar: bar } = plan;
  const deliverTo = (addressId: string) => onChoose({ fulfilment: 'deliver', addressId });
  return (
    <>
      <View role="radiogroup" aria-label={t('checkout.fulfilment.group')} style={styles.tiles}>
        <OptionTile
          icon={FULFILMENT_ICONS.collect}
          title={t('checkout.fulfilment.collect')}
          detail={t('checkout.fulfilment.free')}
          selected={fulfilment === 'collect'}
          onPress={() => onChoose({ fulfilment: 'collect' })}
        />
        <OptionTile
          icon={FULFILMENT_ICONS.deliver}
          title={t('checkout.fulfilment.deliver')}
          detail={describeDelivery(bar, chargePence)}
          selected={fulfilment === 'deliver'}
          disabled={!!bar}
          onPress={() => onChoose({ fulfilment: 'deliver' })}
        />
      </View>
      {bar?.reason === 'below_minimum' && (
        <AppText variant="secondary">
          {t('checkout.fulfilment.minimum', { minimum: formatPence(DELIVERY_MINIMUM_PENCE) })}
        </AppText>
      )}
      {fulfilment === 'deliver' && <AddressChoices chosenId={plan.address?.id} onChoose={deliverTo} />}
      {(fulfilment === 'deliver' || bar?.reason === 'not_covered') && <AddAddressLink onAdded={deliverTo} />}
      {fulfilment === 'collect' && (
        <BranchChoices
          chosenId={plan.branch?.id}
          onChoose={(branchId) => onChoose({ fulfilment, branchId })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
