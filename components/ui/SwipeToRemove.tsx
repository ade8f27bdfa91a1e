import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, spacing, tones } from '@/constants/theme';
import { Icon } from './Icon';
import { ignoreEndingClick } from './ignoreEndingClick';

interface Props {
  onRemove: () => void;
  children: ReactNode;
}

const REMOVE_DISTANCE = 96;
const FLICK_SPEED = 800;

/** One swipe to the left removes. The row must also offer a control that does the same. */
export function SwipeToRemove({ onRemove, children }: Props) {
  const shift = useSharedValue(0);
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));

  // The list reuses this row for another product, so it slides back rather than away.
  const swipe = Gesture.Pan()
    .activeOffsetX(-16)
    .failOffsetY([-12, 12])
    .onUpdate(({ translationX }) => shift.set(Math.min(0, translationX)))
    .onEnd(({ translationX, velocityX }, finished) => {
      const flicked = velocityX < -FLICK_SPEED && translationX < -REMOVE_DISTANCE / 2;
      const removing = finished && (translationX < -REMOVE_DISTANCE || flicked);
      shift.set(removing ? 0 : withTiming(0, { duration: 150 }));
      scheduleOnRN(ignoreEndingClick);
      if (removing) scheduleOnRN(onRemove);
    });

  return (
    <View style={styles.track}>
      <View style={styles.behind}>
        <Icon name="trash" size={24} color={colors.onSolid} />
      </View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[styles.row, sliding]}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden' },
  behind: {
    position: 'absolute',
    // Inset, so that no red shows at the edges of a row at rest.
    inset: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.xl,
    backgroundColor: tones.error.solid,
  },
  row: { backgroundColor: colors.card },
});
