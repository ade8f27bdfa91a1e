import type { ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Lifts a sheet above the app. A modal traps focus, and closes on Escape and on Android's back button. */
export function SheetLayer({ title, onClose, children }: Props) {
  // iOS cannot present a second modal beside a first, as a confirmation over a sheet needs.
  if (Platform.OS === 'ios') {
    return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
