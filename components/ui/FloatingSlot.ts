import { createContext, type ReactNode } from 'react';

/** What a tab floats over its content. The screen draws it, because only the screen knows where its footer starts. */
export const FloatingSlot = createContext<ReactNode>(null);
