import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing, tones } from '@/constants/theme';
import { Box } from './elements';
import { Icon } from './Icon';

interface Props {
  /** Shows the bin that a swipe uncovers. */
  uncovered: boolean;
  children: ReactNode;
}

export function SwipeTrack({ uncovered, children }: Props) {
  return (
    <Box style={uncovered && styles.track}>
      {uncovered && (
        <Box style={styles.behind}>
          <Icon name="trash" size={24} color={colors.onSolid} />
        </Box>
      )}
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  track: { position: 'relative', overflow: 'hidden' },
  behind: {
    position: 'absolute',
    // Inset, so that no red shows at the edges of a row at rest.
    inset: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.xl,
    backgroundColor: tones.error.solid,
  },
});
