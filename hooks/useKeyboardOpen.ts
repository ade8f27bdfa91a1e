import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(listener: () => void) {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Always false in a browser, where the keyboard shrinks the window instead. */
export const useKeyboardOpen = () => useSyncExternalStore(subscribe, () => Keyboard.isVisible());
