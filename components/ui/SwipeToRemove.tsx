import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SWIPE, swipeRemoves, type SwipeProps } from './swipe';
import { SwipeTrack } from './SwipeTrack';

/** One swipe to the left removes. The row must be opaque, and also offer a control that does the same. */
export function SwipeToRemove({ onRemove, children }: SwipeProps) {
  const shift = useSharedValue(0);
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));

  // The list reuses this row for another product, so it slides back rather than away.
  const swipe = Gesture.Pan()
    .activeOffsetX(-SWIPE.start)
    .failOffsetY([-SWIPE.stray, SWIPE.stray])
    .onUpdate(({ translationX }) => shift.set(Math.min(0, translationX)))
    .onEnd(({ translationX, velocityX }, finished) => {
      const removing = finished && swipeRemoves(translationX, velocityX);
      shift.set(removing ? 0 : withTiming(0, { duration: SWIPE.returnMs }));
      if (removing) scheduleOnRN(onRemove);
    });

  return (
    <SwipeTrack uncovered>
      <GestureDetector gesture={swipe}>
        <Animated.View style={sliding}>{children}</Animated.View>
      </GestureDetector>
    </SwipeTrack>
  );
}
