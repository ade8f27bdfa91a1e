import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { describeDay, isTomorrow } from '@/components/orders/describe';
import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import { colors, radius, spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import { formatLondon } from '@/domain/londonTime';

interface Props {
  /** As YYYY-MM-DD. */
  days: string[];
  chosen: string;
  now: number;
  onChoose: (day: string) => void;
}

export function DayStrip({ days, chosen, now, onChoose }: Props) {
  const strip = useRef<ScrollView>(null);
  // Leaves part of the day before in view, to show that the strip scrolls.
  const reveal = (x: number) => strip.current?.scrollTo({ x: x - 2 * spacing.xxl, animated: false });
  return (
    <ScrollView
      ref={strip}
      horizontal
      role="radiogroup"
      aria-label={t('checkout.slot.days')}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.days}
    >
      {days.map((day) => {
        const selected = day === chosen;
        const ink = selected ? colors.onSolid : undefined;
        return (
          <View key={day} onLayout={({ nativeEvent }) => selected && reveal(nativeEvent.layout.x)}>
            <Tappable
              role="radio"
              aria-checked={selected}
              label={describeDay(day, now)}
              onPress={() => onChoose(day)}
              style={[styles.day, selected && styles.selected]}
            >
              <AppText variant="caption" weight="semibold" color={ink}>
                {isTomorrow(day, now) ? t('checkout.slot.tomorrow') : formatLondon(day, 'EEE')}
              </AppText>
              <AppText variant="heading" color={ink}>
                {formatLondon(day, 'd')}
              </AppText>
              <AppText variant="caption" color={ink}>
                {formatLondon(day, 'MMM')}
              </AppText>
            </Tappable>
          </View>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  days: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  day: {
    minWidth: 68,
    alignItems: 'center',
    padding: spacing.sm,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});
