import { useState, type ReactNode } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';

interface Props {
  value: number;
  children: ReactNode;
}

// An animation starts again only when its keyframes change, so two take turns.
const SWELLS = [1.06, 1.061].map((scale) => ({
  animationName: { '40%': { transform: [{ scale }] } },
  animationDuration: 200,
}));

/** Swells for a moment whenever the value rises, to show where something went. */
export function Swell({ value, children }: Props) {
  const still = useReducedMotion();
  const [seen, setSeen] = useState({ value, rises: 0 });
  if (value !== seen.value) setSeen({ value, rises: seen.rises + Number(value > seen.value) });
  return <Animated.View style={seen.rises > 0 && !still && SWELLS[seen.rises % 2]}>{children}</Animated.View>;
}
