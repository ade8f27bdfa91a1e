import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { t } from '@/constants/translations';
import { formatPence } from '@/domain/money';
import type { CardFace } from '@/domain/wire/payments';
import { useAppSelector } from '@/hooks/useStore';
import { selectPaying } from '@/store/checkout';
import { selectOffline } from '@/store/connection';

interface Props {
  totalPence: number;
  card: CardFace;
  retry?: boolean;
  /** Left out while there is nothing to pay for yet. */
  onPay?: () => void;
}

const DOUBLE_TAP_MS = 300;

export function PayButton({ totalPence, card, retry, onPay }: Props) {
  const paying = useAppSelector(selectPaying);
  const offline = useAppSelector(selectOffline);

  // It appears where Checkout or Continue just was, so the second half of a double tap would land on it.
  const [armed, setArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View>
      <Button
        icon="lock-closed"
        title={t(retry ? 'checkout.payment.retry' : 'checkout.review.pay', {
          ...card,
          amount: formatPence(totalPence),
        })}
        loading={paying}
        disabled={!paying && (offline || !onPay)}
        onPress={onPay}
      />
      {!armed && <View style={StyleSheet.absoluteFill} collapsable={false} />}
    </View>
  );
}
