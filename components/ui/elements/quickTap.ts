import type { PointerEvent, TouchEvent } from 'react';

const STRAY = 10;
/** A touch this soon after scrolling may be meant only to stop it, which the browser knows and we do not. */
const SCROLL_REST_MS = 150;

let scrolledAt = -Infinity;
let touch: { target: EventTarget; x: number; y: number } | undefined;

addEventListener('scroll', ({ timeStamp }) => (scrolledAt = timeStamp), { capture: true, passive: true });
addEventListener('pointercancel', () => (touch = undefined), true);

/**
 * Clicks as a plain tap ends. Left alone, the browser first paints a frame and acts out a mouse.
 * Any doubtful touch is still left to it, as is one that should move the focus from a field.
 */
export const quickTap = {
  onPointerDown({ pointerType, isPrimary, timeStamp, currentTarget, clientX, clientY }: PointerEvent) {
    const plain =
      pointerType === 'touch' &&
      isPrimary &&
      timeStamp - scrolledAt > SCROLL_REST_MS &&
      !(document.activeElement instanceof HTMLInputElement);
    touch = plain ? { target: currentTarget, x: clientX, y: clientY } : undefined;
  },
  onTouchEnd(event: TouchEvent<HTMLElement>) {
    const [began, ended] = [touch, event.changedTouches[0]];
    touch = undefined;
    if (began?.target !== event.currentTarget || !ended || !event.cancelable) return;
    if (Math.hypot(ended.clientX - began.x, ended.clientY - began.y) > STRAY) return;
    event.preventDefault();
    event.currentTarget.click();
  },
};
