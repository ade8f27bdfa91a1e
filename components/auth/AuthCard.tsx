import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { IconBadge } from '@/components/ui/IconBadge';
import { areas, colors, radius, shadows, spacing } from '@/constants/theme';
import { useKeyboardOpen } from '@/hooks/useKeyboardOpen';
import { useLayout } from '@/hooks/useLayout';

interface Props {
  icon: ComponentProps<typeof IconBadge>['icon'];
  title: string;
  intro: string;
  children: ReactNode;
}

export function AuthCard({ icon, title, intro, children }: Props) {
  const { short, narrow, largeText } = useLayout();
  // The picture gives way, so that the field and its button fit above a keyboard.
  const low = useKeyboardOpen() || short;
  const tight = low || narrow || largeText;
  return (
    <SafeAreaView role="main" style={styles.page}>
      <StatusBar style="light" />
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <ScrollView contentContainerStyle={styles.centre} keyboardShouldPersistTaps="handled">
          <View style={[styles.card, tight && styles.tight]}>
            <View style={styles.heading}>
              {!low && <IconBadge icon={icon} tone="info" size={tight ? 48 : 64} round />}
              <AppText role="heading" variant={tight ? 'heading' : 'title'} align="center">
                {title}
              </AppText>
              <AppText color={colors.textSecondary} align="center">
                {intro}
              </AppText>
            </View>
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: areas.home.solid },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  card: {
    width: '100%',
    maxWidth: 440,
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radius.dialog,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  tight: { gap: spacing.md, padding: spacing.lg },
  heading: { alignItems: 'center', gap: spacing.sm },
});
