import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { colors, tones } from '@/constants/theme';
import { t } from '@/constants/translations';
import type { Branch } from '@/domain/wire/branches';
import type { Origin } from '@/hooks/useBranchOrigin';
import { LABEL_HEIGHT, landPicture, PIN_SIZE, placePins } from './plot';

export interface BranchMapProps {
  /** Nearest first when there is an origin. */
  branches: Branch[];
  origin?: Origin;
}

const LAND = landPicture(colors.card, colors.pale);

/** Branches on an outline of the country, drawn with no map service. */
export function BranchPlot({ branches, origin }: BranchMapProps) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const you = origin ? [{ ...origin, name: origin.postcode ?? t('branches.you'), tone: tones.orders }] : [];
  const pins = placePins([...branches.map((branch) => ({ ...branch, tone: tones.branches })), ...you], size);
  return (
    <View
      accessible
      role="img"
      aria-label={t('branches.mapOf', { names: branches.map(({ name }) => name).join(', ') })}
      onLayout={({ nativeEvent: { layout } }) => setSize(layout)}
      style={styles.sea}
    >
      <Image source={LAND} contentFit="contain" accessibilityLabel="" style={StyleSheet.absoluteFill} />
      {size.width > 0 &&
        pins.map(({ place: { name, tone }, x, y, label }, index) => (
          <View key={index} style={[styles.pin, { left: x - PIN_SIZE / 2, top: y - PIN_SIZE / 2 }]}>
            <View style={[styles.dot, tone === tones.branches ? styles.branch : styles.origin]} />
            {label && (
              <AppText
                variant="caption"
                weight="semibold"
                color={tone.text}
                allowFontScaling={false}
                align={label.dx < 0 ? 'right' : undefined}
                numberOfLines={1}
                style={[
                  styles.label,
                  { left: label.dx + PIN_SIZE / 2, top: label.dy + PIN_SIZE / 2, width: label.width },
                ]}
              >
                {name}
              </AppText>
            )}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sea: { flex: 1, backgroundColor: tones.info.tint, overflow: 'hidden' },
  pin: { position: 'absolute' },
  dot: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    borderRadius: PIN_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.card,
  },
  branch: { backgroundColor: tones.branches.solid },
  // A ring, so that a branch in the same town still shows.
  origin: { borderWidth: 3, borderColor: tones.orders.solid },
  label: { position: 'absolute', fontSize: 12, lineHeight: LABEL_HEIGHT, maxWidth: 200 },
});
