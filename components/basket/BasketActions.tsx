import { StyleSheet } from 'react-native';
import { Box } from '@/components/ui/elements';
import { radius, spacing } from '@/constants/theme';
import { CheckoutButton } from './CheckoutButton';
import { SaveAsButton } from './SaveAsButton';

export function BasketActions() {
  return (
    <Box style={styles.actions}>
      <SaveAsButton style={styles.save} />
      <CheckoutButton style={styles.checkout} />
    </Box>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  save: { flexGrow: 1, borderRadius: radius.card },
  checkout: { flexGrow: 6 },
});
