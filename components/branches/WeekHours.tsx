import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { colors, radius, spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import { formatLondon, shiftDay } from '@/domain/londonTime';
import { hoursOn } from '@/domain/openingHours';
import type { Branch } from '@/domain/wire/branches';
import { useLayout } from '@/hooks/useLayout';
import { describeHours } from './wording';

interface Props {
  branch: Branch;
  today: string;
}

/** The seven days from today, so that dated closures show where they fall. */
export function WeekHours({ branch: { hours, telesalesHours, closures }, today }: Props) {
  const { largeText, tablet } = useLayout();
  const stacked = largeText && !tablet;
  const days = Array.from({ length: 7 }, (_, ahead) => {
    const day = shiftDay(today, ahead);
    const times = [hours, telesalesHours].map(
      (week) => describeHours(hoursOn({ hours: week, closures }, day)) || t('branches.closed'),
    );
    return [ahead === 0 ? t('branches.today') : formatLondon(day, 'EEE d'), ...times];
  });
  const heading = [t('branches.day'), t('branches.branch'), t('branches.telesales')];
  return (
    <View role="table" style={styles.table}>
      {[heading, ...days].map((cells, row) => (
        <View key={row} role="row" accessible style={!stacked && styles.row}>
          {cells.map((text, column) => (
            <AppText
              key={column}
              role={row === 0 ? 'columnheader' : 'cell'}
              variant="secondary"
              weight={(stacked ? column : row) === 0 ? 'semibold' : undefined}
              color={colors.text}
              style={!stacked && (column === 0 ? styles.day : styles.times)}
            >
              {text}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: {
    backgroundColor: colors.quiet,
    borderRadius: radius.control,
    padding: spacing.md,
    gap: spacing.xs,
  },
  row: { flexDirection: 'row', gap: spacing.xs },
  day: { flex: 3 },
  times: { flex: 5 },
});
