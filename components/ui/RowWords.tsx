import { StyleSheet } from 'react-native';
import { colors } from '@/constants/theme';
import { AppText } from './AppText';
import { Box } from './elements';

interface Props {
  title: string;
  detail?: string;
  color?: string;
}

/** The title and detail that fill the middle of a menu, choice, check or switch row. */
export function RowWords({ title, detail, color }: Props) {
  return (
    <Box style={styles.words}>
      <AppText variant="label" color={color}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="secondary" color={colors.textOnQuiet}>
          {detail}
        </AppText>
      ) : null}
    </Box>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: 2 },
});
