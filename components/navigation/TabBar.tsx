import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Box } from '@/components/ui/elements';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { colors, sizes, spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import { useLayout } from '@/hooks/useLayout';
import { DemoMark } from './DemoMark';
import { TABS } from './tabs';

/** Bottom tabs, or a side rail on a wide tablet. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { width, wide, short, narrow, textScale, largeText } = useLayout();
  // Five labels share the width, so they grow with the text size only as far as that allows.
  const fontSize = narrow ? 11 : 12 * Math.min(textScale, wide ? 1.2 : width >= 600 ? 1.6 : 1.1);
  const labelSize = { fontSize, lineHeight: Math.round(fontSize * 1.35) };
  const frame = wide
    ? [styles.rail, { width: sizes.rail + insets.left, paddingTop: insets.top + spacing.lg }]
    : [styles.bar, { paddingRight: insets.right }];

  function open(name: string) {
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <Box style={[frame, { paddingLeft: insets.left, paddingBottom: insets.bottom }]}>
      {!wide && !short && <DemoMark />}
      <Box role="tablist" style={wide ? styles.column : styles.row}>
        {TABS.map(({ name, icon }) => {
          const selected = state.routes[state.index]?.name === name;
          const color = selected ? colors.link : colors.textSecondary;
          const label = t(`common.tabs.${name}`);
          return (
            <Tappable
              key={name}
              role="tab"
              label={label}
              aria-selected={selected}
              onPress={() => open(name)}
              style={[styles.tab, wide ? styles.railTab : styles.barTab, short && styles.shortTab]}
            >
              <Icon name={icon} size={largeText ? 30 : 24} color={color} />
              <AppText
                weight="semibold"
                color={color}
                numberOfLines={1}
                allowFontScaling={false}
                style={labelSize}
              >
                {label}
              </AppText>
            </Tappable>
          );
        })}
      </Box>
      {wide && <DemoMark brief />}
    </Box>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.border },
  rail: { backgroundColor: colors.card, borderRightWidth: 1, borderRightColor: colors.border },
  row: { flexDirection: 'row', width: '100%', maxWidth: 720, alignSelf: 'center' },
  column: { flex: 1 },
  tab: { alignItems: 'center', justifyContent: 'center', gap: 3 },
  barTab: { flex: 1, minHeight: 60 },
  railTab: { minHeight: 76 },
  shortTab: { flexDirection: 'row', gap: spacing.sm, minHeight: sizes.target },
});
