import { useRef, useState, type PointerEvent } from 'react';
import { SWIPE, swipeRemoves, type SwipeProps } from './swipe';
import { SwipeTrack } from './SwipeTrack';

/** A browser follows a mouse drag with a click, which would open whatever row is now under the pointer. */
function ignoreEndingClick() {
  const swallow = (click: MouseEvent) => click.stopPropagation();
  window.addEventListener('click', swallow, true);
  setTimeout(() => window.removeEventListener('click', swallow, true));
}

/** On pointer events, because a browser's gesture handler measures its row at every touch, taps included. */
export function SwipeToRemove({ onRemove, children }: SwipeProps) {
  const touch = useRef<{ x: number; y: number; at: number; swiping: boolean }>(undefined);
  const [shift, setShift] = useState<number>();

  function begin({ clientX, clientY, timeStamp, isPrimary, button }: PointerEvent) {
    if (isPrimary && button === 0) touch.current = { x: clientX, y: clientY, at: timeStamp, swiping: false };
  }

  function follow({ clientX, clientY, currentTarget, pointerId, isPrimary, buttons }: PointerEvent) {
    const from = touch.current;
    if (!from || !isPrimary) return;
    if (!from.swiping) {
      if (buttons === 0 || Math.abs(clientY - from.y) > SWIPE.stray) touch.current = undefined;
      if (!touch.current || from.x - clientX < SWIPE.start) return;
      from.swiping = true;
      currentTarget.setPointerCapture(pointerId);
    }
    setShift(Math.min(0, clientX - from.x));
  }

  function end({ type, clientX, timeStamp, isPrimary }: PointerEvent) {
    const from = touch.current;
    if (!isPrimary) return;
    touch.current = undefined;
    if (!from?.swiping) return;
    ignoreEndingClick();
    const distance = clientX - from.x;
    const removing =
      type === 'pointerup' && swipeRemoves(distance, (1000 * distance) / (timeStamp - from.at));
    setShift(removing ? undefined : 0);
    if (removing) onRemove();
  }

  const transition = shift === 0 ? `transform ${SWIPE.returnMs}ms` : undefined;
  return (
    <SwipeTrack uncovered={shift !== undefined}>
      <div
        className="box swipeable"
        style={shift === undefined ? undefined : { transform: `translateX(${shift}px)`, transition }}
        onPointerDown={begin}
        onPointerMove={follow}
        onPointerUp={end}
        onPointerCancel={end}
      >
        {children}
      </div>
    </SwipeTrack>
  );
}
