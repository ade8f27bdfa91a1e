import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Pill } from '@/components/ui/Pill';
import { colors, spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import { londonDay, londonTimeOfDay } from '@/domain/londonTime';
import { hoursOn, openingStatus, type Timetable } from '@/domain/openingHours';
import { useLayout } from '@/hooks/useLayout';
import { describeHours, describeNextOpening } from './wording';

interface Props {
  label: string;
  timetable: Timetable;
  now: number;
}

export function TodayHours({ label, timetable, now }: Props) {
  const { largeText } = useLayout();
  const status = openingStatus(timetable, now);
  const today = hoursOn(timetable, londonDay(now));
  const time = londonTimeOfDay(now);
  const fromLastNight = status.open && today.every(({ opens }) => time < opens);
  const next =
    fromLastNight && status.changesAt
      ? t('branches.until', { time: londonTimeOfDay(status.changesAt) })
      : describeNextOpening(status, now);
  return (
    <View accessible style={[styles.hours, largeText && styles.stacked]}>
      <View style={styles.heading}>
        <AppText variant="secondary" weight="semibold" color={colors.text}>
          {label}
        </AppText>
        <Pill
          label={t(status.open ? 'branches.open' : 'branches.closed')}
          tone={status.open ? 'success' : 'neutral'}
        />
      </View>
      <AppText variant="secondary" color={colors.text}>
        {today.length > 0
          ? t('branches.todayHours', { hours: describeHours(today) })
          : t('branches.closedToday')}
      </AppText>
      {next ? <AppText variant="caption">{next}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  hours: { flexGrow: 1, flexBasis: 150, gap: 2 },
  stacked: { flexBasis: '100%' },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
