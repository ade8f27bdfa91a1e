import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeBranch } from '@/components/orders/describe';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LinkButton } from '@/components/ui/LinkButton';
import { Pill } from '@/components/ui/Pill';
import { spacing, tones } from '@/constants/theme';
import { t } from '@/constants/translations';
import { formatLondon, londonDay, shiftDay } from '@/domain/londonTime';
import { SLOT_DAYS_AHEAD } from '@/domain/slots';
import type { Branch } from '@/domain/wire/branches';
import type { Origin } from '@/hooks/useBranchOrigin';
import { useRequest } from '@/hooks/useRequest';
import { useAppDispatch } from '@/hooks/useStore';
import { showNotice } from '@/services/device/notices';
import { changeAccount } from '@/store/account';
import { callBranch, directToBranch } from './systemApps';
import { TodayHours } from './TodayHours';
import { WeekHours } from './WeekHours';
import { describeDistance } from './wording';

interface Props {
  branch: Branch;
  origin?: Origin;
  /** It is the customer's default branch. */
  own: boolean;
  now: number;
}

export function BranchCard({ branch, origin, own, now }: Props) {
  const { name, phone, closures } = branch;
  const dispatch = useAppDispatch();
  const { busy, failure, run } = useRequest();
  const [weekShown, setWeekShown] = useState(false);
  const today = londonDay(now);
  const lastSlotDay = shiftDay(today, SLOT_DAYS_AHEAD);

  const choose = () =>
    run(async () => {
      await dispatch(changeAccount({ defaultBranchId: branch.id }));
      showNotice({ title: t('branches.chosen', { name }) });
    });

  return (
    <Card role="listitem" style={styles.card}>
      <View>
        <View style={styles.spread}>
          <AppText role="heading" aria-level={2} variant="section" style={styles.name}>
            {name}
          </AppText>
          {origin && (
            <AppText variant="label" color={tones.branches.text}>
              {describeDistance(origin, branch)}
            </AppText>
          )}
        </View>
        <AppText variant="secondary" selectable>
          {describeBranch(branch)}
        </AppText>
        <AppText variant="secondary" selectable>
          {phone}
        </AppText>
      </View>
      <View style={styles.pair}>
        <TodayHours label={t('branches.branch')} timetable={branch} now={now} />
        <TodayHours
          label={t('branches.telesales')}
          timetable={{ hours: branch.telesalesHours, closures }}
          now={now}
        />
      </View>
      {closures
        .filter(({ day }) => today <= day && day <= lastSlotDay)
        .map(({ day, reason }) => (
          <Banner
            key={day}
            tone="warning"
            message={t('branches.closure', { day: formatLondon(day, 'EEEE d MMMM'), reason })}
          />
        ))}
      <View style={styles.pair}>
        <Button
          compact
          variant="tinted"
          tone="branches"
          icon="call"
          title={t('branches.call')}
          label={t('branches.callNamed', { name, phone })}
          onPress={() => callBranch(branch)}
          style={styles.action}
        />
        <Button
          compact
          variant="tinted"
          tone="branches"
          icon="navigate"
          title={t('branches.directions')}
          label={t('branches.directionsTo', { name })}
          onPress={() => directToBranch(branch)}
          style={styles.action}
        />
      </View>
      <View style={[styles.spread, styles.links]}>
        <LinkButton
          title={t('branches.week')}
          label={t('branches.weekOf', { name })}
          icon={weekShown ? 'chevron-up' : 'chevron-down'}
          color={tones.branches.text}
          aria-expanded={weekShown}
          onPress={() => setWeekShown(!weekShown)}
        />
        {own ? (
          <Pill label={t('branches.yours')} icon="checkmark" tone="branches" style={styles.yours} />
        ) : (
          <LinkButton
            title={t('branches.choose')}
            label={t('branches.chooseNamed', { name })}
            color={tones.branches.text}
            disabled={busy}
            onPress={choose}
          />
        )}
      </View>
      {failure && <Banner tone="error" title={t('branches.notChosen')} message={failure.message} />}
      {weekShown && <WeekHours branch={branch} today={today} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%' },
  links: { marginVertical: -spacing.sm },
  yours: { alignSelf: 'center' },
});
