import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { RowWords } from '@/components/ui/RowWords';
import { areas, colors, radius, spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { useAppSelector } from '@/hooks/useStore';
import { selectCustomer } from '@/store/session';

export function ProfileRow() {
  const customer = useAppSelector(selectCustomer);
  const { largeText } = useLayout();
  const name = customer?.businessName ?? '';
  const [initial] = name.toUpperCase();
  return (
    <Card style={styles.row}>
      {!largeText && (
        <View aria-hidden style={styles.disc}>
          <AppText variant="heading" color={colors.onSolid}>
            {initial}
          </AppText>
        </View>
      )}
      <RowWords title={name} detail={customer?.email ?? undefined} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  disc: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: areas.more.solid,
  },
});
