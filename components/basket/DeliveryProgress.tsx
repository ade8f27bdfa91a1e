import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Box } from '@/components/ui/elements';
import { radius, spacing, tones } from '@/constants/theme';
import { t } from '@/constants/translations';
import { formatPence } from '@/domain/money';
import { FREE_DELIVERY_PENCE, shortOfDelivery, shortOfFreeDelivery } from '@/domain/pricing';

interface Props {
  subtotalPence: number;
}

function standing(subtotalPence: number) {
  const toMinimum = shortOfDelivery(subtotalPence);
  const toFree = shortOfFreeDelivery(subtotalPence);
  if (toFree === 0) return { tone: tones.success, words: t('basket.delivery.free') };
  const free = formatPence(toFree);
  if (toMinimum === 0) return { tone: tones.info, words: t('basket.delivery.toFree', { free }) };
  return {
    tone: tones.warning,
    words: t('basket.delivery.toMinimum', { minimum: formatPence(toMinimum), free }),
  };
}

export function DeliveryProgress({ subtotalPence }: Props) {
  const { tone, words } = standing(subtotalPence);
  const share = Math.min(1, subtotalPence / FREE_DELIVERY_PENCE);
  return (
    <Box style={styles.progress}>
      <AppText variant="caption" weight="semibold" color={tone.text}>
        {words}
      </AppText>
      <Box aria-hidden style={[styles.track, { backgroundColor: tone.tint }]}>
        <Box style={{ width: `${share * 100}%`, backgroundColor: tone.solid }} />
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xs },
  track: { flexDirection: 'row', height: 6, borderRadius: radius.round, overflow: 'hidden' },
});
