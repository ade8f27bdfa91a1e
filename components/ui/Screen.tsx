import { use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type RefreshControlProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { areas, colors, sizes, spacing, type Area } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { SCROLLER_TAB_INDEX } from './keyboardScrolling';
import { OfflineBar } from './OfflineBar';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { InViewContext, NoticeFloorContext, TabFrameContext } from './surroundings';

interface Props extends ScreenHeaderProps {
  area: Area;
  /** Scrolls the children, with gutters and gaps. Without it they fill the page bare, as a list needs. */
  scroll?: boolean;
  /** Keeps the content and footer to a centred column on a tablet. */
  readable?: boolean;
  refreshControl?: ReactElement<RefreshControlProps>;
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ area, scroll, readable, refreshControl, footer, children, ...header }: Props) {
  const { short } = useLayout();
  const safeArea = useSafeAreaInsets();
  const { floating, insets } = use(TabFrameContext) ?? { floating: null, insets: safeArea };
  const inView = use(InViewContext);
  const setNoticeFloor = use(NoticeFloorContext);
  const [bodyEnd, setBodyEnd] = useState<number>();

  const bodyInset = footer ? 0 : insets.bottom;
  const floor = bodyEnd && bodyEnd - bodyInset - (floating ? sizes.floatingClearance - spacing.lg : 0);
  useEffect(() => {
    if (!inView) return;
    setNoticeFloor?.(floor);
    return () => setNoticeFloor?.(undefined);
  }, [inView, floor, setNoticeFloor]);

  const column = readable && styles.readable;
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[{ backgroundColor: areas[area].solid, paddingTop: insets.top }, sides]}>
        <ScreenHeader {...header} />
      </View>
      {inView && <OfflineBar />}
      <View
        style={[styles.fill, sides, { paddingBottom: bodyInset }]}
        onLayout={({ nativeEvent: { layout } }) => setBodyEnd(layout.y + layout.height)}
      >
        {scroll ? (
          <ScrollView
            tabIndex={SCROLLER_TAB_INDEX}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[styles.content, column, floating ? styles.clear : null]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, column]}>{children}</View>
        )}
        {floating && inView && (
          <View style={[styles.floating, { right: spacing.lg + insets.right }]}>{floating}</View>
        )}
      </View>
      {footer ? (
        <View style={[styles.bar, sides, { paddingBottom: insets.bottom }]}>
          <View style={[styles.footer, short && styles.shortFooter, column]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
  clear: { paddingBottom: sizes.floatingClearance },
  readable: { width: '100%', maxWidth: sizes.readable, alignSelf: 'center' },
  floating: { position: 'absolute', bottom: spacing.md },
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.border },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  shortFooter: { paddingVertical: spacing.xs },
});
