import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { browserTextScale } from '@/constants/browserTextScale';

interface Layout {
  width: number;
  height: number;
  /** The shortest side is 600 or more. */
  tablet: boolean;
  /** A tablet 1000 or more across: side rail, live basket, and lists beside their detail. */
  wide: boolean;
  columns: 2 | 4;
  /** One of the smallest phones, where ornaments and labels give way. */
  narrow: boolean;
  /** A phone on its side, where pinned bars must leave room for the content. */
  short: boolean;
  /** The customer's text size, where 1 is the usual. */
  textScale: number;
  /** Text is enlarged so far that things side by side should stack. */
  largeText: boolean;
}

function measure(previous?: Layout): Layout {
  const { width, height, fontScale } = Dimensions.get('window');
  // An on-screen keyboard changes only the height, and must not turn a tablet into a phone.
  const tablet = previous?.width === width ? previous.tablet : Math.min(width, height) >= 600;
  const textScale = fontScale * browserTextScale;
  return {
    width,
    height,
    tablet,
    wide: tablet && width >= 1000,
    columns: tablet ? 4 : 2,
    narrow: width < 360,
    short: height < 500,
    textScale,
    largeText: textScale >= 1.4,
  };
}

let layout = measure();
const listeners = new Set<() => void>();

Dimensions.addEventListener('change', () => {
  layout = measure(layout);
  listeners.forEach((listener) => listener());
});

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

const current = () => layout;

/** Decides the layout from the window, not the device, so that rotation and split screen work. */
export const useLayout = () => useSyncExternalStore(subscribe, current);
