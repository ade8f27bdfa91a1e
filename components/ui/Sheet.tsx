import { use } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { colors } from '@/constants/theme';
import { NoticeHost } from './NoticeHost';
import { SheetLayer } from './SheetLayer';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { InViewContext } from './surroundings';

interface Props extends SheetPanelProps {
  /** The children are mounted only while this is true. */
  open: boolean;
}

export function Sheet({ open, ...panel }: Props) {
  // A sheet steps aside while a screen opened from it is in front.
  const inView = use(InViewContext);
  if (!open || !inView) return null;
  return (
    <SheetLayer title={panel.title} onClose={panel.onClose}>
      <GestureHandlerRootView style={styles.scrim} onAccessibilityEscape={panel.onClose}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={panel.onClose} />
        <KeyboardAvoidingView behavior="padding" style={styles.room}>
          <SheetPanel {...panel} />
        </KeyboardAvoidingView>
        <NoticeHost position="top" />
      </GestureHandlerRootView>
    </SheetLayer>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  room: { flex: 1, pointerEvents: 'box-none' },
});
