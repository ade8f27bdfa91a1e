import { use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type RefreshControlProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { FloatingSlot } from './FloatingSlot';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface Props extends ScreenHeaderProps {
  /** Scrolls the children, with gutters and gaps. Without it they fill the page bare, as a list needs. */
  scroll?: boolean;
  /** Keeps the content and footer to a centred column on a tablet. */
  readable?: boolean;
  refreshControl?: ReactElement<RefreshControlProps>;
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ scroll, readable, refreshControl, footer, children, ...header }: Props) {
  const { short } = useLayout();
  const insets = useSafeAreaInsets();
  const floating = use(FloatingSlot);
  const column = readable && styles.readable;
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScreenHeader {...header} />
      <View style={[styles.fill, sides, !footer && { paddingBottom: insets.bottom }]}>
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[styles.content, column, floating ? styles.clear : null]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, column]}>{children}</View>
        )}
        {floating && <View style={[styles.floating, { right: spacing.lg + insets.right }]}>{floating}</View>}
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
