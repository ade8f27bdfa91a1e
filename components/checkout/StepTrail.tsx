import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { colors, radius, spacing, tones } from '@/constants/theme';
import { t } from '@/constants/translations';
import { STEPS, type Step } from '@/domain/checkout/plan';
import { useLayout } from '@/hooks/useLayout';

interface Props {
  current: Step;
  /** Steps before this one are done, and those after it cannot be opened yet. */
  furthest: Step;
  /** Later steps open while the slots are still loading. */
  hasSlot: boolean;
  onOpen: (step: Step) => void;
}

export function StepTrail({ current, furthest, hasSlot, onOpen }: Props) {
  const { largeText } = useLayout();
  const reached = STEPS.indexOf(furthest);
  return (
    <View style={styles.trail}>
      {STEPS.map((step, index) => {
        const here = step === current;
        const done = !here && index < reached && (hasSlot || step !== 'slot');
        const words = { number: index + 1, name: t(`checkout.steps.${step}`) };
        return (
          <Tappable
            key={step}
            label={t(done ? 'checkout.stepDone' : 'checkout.stepLabel', words)}
            disabled={index > reached}
            onPress={() => onOpen(step)}
            style={styles.step}
          >
            <View style={[styles.disc, largeText && styles.large, done && styles.done, here && styles.here]}>
              {done ? (
                <Icon name="checkmark" size={18} color={tones.success.text} />
              ) : (
                <AppText variant="label" color={here ? colors.onSolid : colors.textOnQuiet}>
                  {words.number}
                </AppText>
              )}
            </View>
            {!largeText && (
              <AppText variant="caption" weight="semibold" color={index > reached ? undefined : colors.text}>
                {words.name}
              </AppText>
            )}
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  trail: { flexDirection: 'row' },
  step: { flex: 1, alignItems: 'center', gap: spacing.xs },
  disc: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  large: { width: 48, height: 48 },
  done: { backgroundColor: tones.success.tint },
  here: { backgroundColor: tones.orders.solid },
});
