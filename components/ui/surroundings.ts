import { createContext, type ReactNode } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';

/** False while another screen covers this one, or another tab is chosen. */
export const InViewContext = createContext(true);

interface TabFrame {
  /** The screen draws this, because only the screen knows where its footer starts. */
  floating: ReactNode;
  /** The safe-area insets that the tab bar and the basket pane have not already taken up. */
  insets: EdgeInsets;
  /** The room that they and those insets leave, where it is known without measuring. */
  width?: number;
}

export const TabFrameContext = createContext<TabFrame | null>(null);

/** Takes the distance from the top of the window to the lowest point that a toast may cover. */
export const NoticeFloorContext = createContext<((floor: number | undefined) => void) | null>(null);
