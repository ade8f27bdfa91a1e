import { use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type RefreshControlProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { areas, colors, sizes, spacing, type Area } from '@/constants/theme';
import { t } from '@/constants/translations';
import { useLayout } from '@/hooks/useLayout';
import { Box } from './elements';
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

  // A phone on its side has too few rows in view to float anything over them.
  const docked = short && footer ? floating : null;
  const afloat = docked ? null : floating;

  const bodyInset = footer ? 0 : insets.bottom;
  const floor = bodyEnd && bodyEnd - bodyInset - (afloat ? sizes.floatingClearance - spacing.lg : 0);
  useEffect(() => {
    if (!inView) return;
    setNoticeFloor?.(floor);
    return () => setNoticeFloor?.(undefined);
  }, [inView, floor, setNoticeFloor]);

  useEffect(() => {
    if (inView && Platform.OS === 'web') document.title = t('common.pageTitle', { title: header.title });
  }, [inView, header.title]);

  const column = readable && styles.readable;
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Box style={[{ backgroundColor: areas[area].solid, paddingTop: insets.top }, sides]}>
        <ScreenHeader {...header} />
      </Box>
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
          <Box style={[styles.fill, column]}>{children}</Box>
        )}
        {afloat && inView && (
          <Box style={[styles.floating, { right: spacing.lg + insets.right }]}>{afloat}</Box>
        )}
      </View>
      {footer ? (
        <Box style={[styles.bar, sides, { paddingBottom: insets.bottom }]}>
          <Box style={[styles.footer, short && styles.shortFooter, column]}>
            <Box style={styles.actions}>{footer}</Box>
            {inView && docked}
          </Box>
        </Box>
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
  actions: { flex: 1, gap: spacing.sm },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  shortFooter: { paddingVertical: spacing.xs },
});
