import type { ErrorBoundaryProps } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { colors } from '@/constants/theme';
import { t } from '@/constants/translations';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <View style={styles.page}>
      <EmptyState
        kind="error"
        icon="warning-outline"
        title={t('common.crash.title')}
        hint={t('common.crash.hint')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
});
