import { Platform } from 'react-native';

/** In a browser, a keyboard can scroll a page of plain text only if Tab can reach it. */
export const SCROLLER_TAB_INDEX = Platform.OS === 'web' ? 0 : undefined;
