import BottomSheet, { BottomSheetView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, sizes, spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { SCROLLER_TAB_INDEX } from './keyboardScrolling';
import { SheetHeader, SheetHeadingContext, type SheetHeading } from './SheetHeader';

export interface SheetPanelProps extends SheetHeading {
  /** Takes the full height, or at most the one given, and leaves the children bare, for a list that scrolls itself. */
  fill?: true | number;
  /** Pinned under the content. */
  footer?: ReactNode;
  children?: ReactNode;
}

const MOTION = { duration: 180 };

export function SheetPanel({ title, subtitle, onClose, fill, footer, children }: SheetPanelProps) {
  const sheet = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const { height, short } = useLayout();
  const [room, setRoom] = useState(height);
  const [headerHeight, setHeaderHeight] = useState(64);
  const tallest = room - insets.top - headerHeight - (short ? spacing.sm : sizes.target);
  const filled = fill === true ? tallest : fill && Math.min(fill, tallest);

  function closeAfterDrag() {
    onClose();
    // The owner may keep it open, to ask about unsaved text.
    sheet.current?.expand();
  }

  return (
    <View style={styles.column} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}>
      <SheetHeadingContext value={{ title, subtitle, onClose, onHeight: setHeaderHeight }}>
        <BottomSheet
          ref={sheet}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={MOTION}
          enablePanDownToClose
          enableContentPanningGesture={false}
          enableOverDrag={false}
          // Otherwise it hides padding below itself, which a browser scrolls into view to reach a field.
          overDragResistanceFactor={0}
          handleComponent={SheetHeader}
          backgroundComponent={Background}
          onClose={closeAfterDrag}
        >
          <BottomSheetView
            style={[filled ? { height: filled } : { maxHeight: tallest }, { paddingBottom: insets.bottom }]}
          >
            {fill ? (
              <View style={styles.fill}>{children}</View>
            ) : (
              <ScrollView
                tabIndex={SCROLLER_TAB_INDEX}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            )}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </BottomSheetView>
        </BottomSheet>
      </SheetHeadingContext>
    </View>
  );
}

// The library's own background calls itself a slider.
function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.readable,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  background: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  fill: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
