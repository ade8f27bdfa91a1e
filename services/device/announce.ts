import { AccessibilityInfo } from 'react-native';

/** Speaks a change to screen-reader users without showing anything. */
export const announce = (message: string) => AccessibilityInfo.announceForAccessibility(message);
