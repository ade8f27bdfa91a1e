import type { ReactNode } from 'react';

export interface SwipeProps {
  onRemove: () => void;
  children: ReactNode;
}

/** A drag becomes a swipe after this far to the left, unless it has first strayed up or down. */
export const SWIPE = { start: 16, stray: 12, returnMs: 150 };

const REMOVE_DISTANCE = 96;
const FLICK_SPEED = 800;

/** Distance and speed, in points and points a second, are negative to the left. */
export function swipeRemoves(distance: number, speed: number) {
  'worklet';
  return distance < -REMOVE_DISTANCE || (speed < -FLICK_SPEED && distance < -REMOVE_DISTANCE / 2);
}
