import { Banner } from '@/components/ui/Banner';
import { t } from '@/constants/translations';
import { useAppSelector } from '@/hooks/useStore';
import { selectPaying, selectRefusal } from '@/store/checkout';
import { selectOffline } from '@/store/connection';
import { selectUnpaidOrder } from '@/store/orders';
import { SendingBanner } from './SendingBanner';

interface Props {
  onReloadSlots?: () => void;
}

/** Why checkout cannot go ahead, whichever step is showing. */
export function CheckoutNotices({ onReloadSlots }: Props) {
  const offline = useAppSelector(selectOffline);
  const paying = useAppSelector(selectPaying);
  const refusal = useAppSelector(selectRefusal);
  const unpaid = useAppSelector(selectUnpaidOrder);
  if (paying) return <SendingBanner />;
  const retry = onReloadSlots && { label: t('common.retry'), onPress: onReloadSlots };
  return (
    <>
      {offline ? (
        <Banner tone="error" icon="cloud-offline" message={t('checkout.offline')} action={retry} />
      ) : (
        retry && <Banner tone="error" message={t('checkout.slot.failed')} action={retry} />
      )}
      {refusal && <Banner tone="error" message={refusal} />}
      {unpaid && (
        <Banner
          tone="warning"
          title={t('checkout.unpaid.title', { number: unpaid.number })}
          message={t('checkout.unpaid.mustSettle')}
        />
      )}
    </>
  );
}
