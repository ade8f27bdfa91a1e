import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { LinkButton } from '@/components/ui/LinkButton';
import { colors, radius, sizes, spacing, tones } from '@/constants/theme';
import { t } from '@/constants/translations';
import { nearestFirst } from '@/domain/postcodes';
import { useBranchOrigin } from '@/hooks/useBranchOrigin';
import { useLayout } from '@/hooks/useLayout';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import { selectBranches } from '@/store/branches';
import { selectCustomer } from '@/store/session';
import { BranchCard } from './BranchCard';
import { BranchMap } from './BranchMap';
import { NoBranches } from './NoBranches';
import { PostcodeSearch } from './PostcodeSearch';
import { explainNoLocation } from './systemApps';

interface Props {
  /** There is room for the map beside the list, so neither hides the other. */
  mapBeside?: boolean;
}

export function BranchFinder({ mapBeside }: Props) {
  const byName = useAppSelector(selectBranches);
  const ownId = useAppSelector((state) => selectCustomer(state)?.defaultBranchId);
  const { origin, source, searchFrom, returnToDevice } = useBranchOrigin();
  const { height, narrow, largeText } = useLayout();
  const now = useNow();
  const [view, setView] = useState<'list' | 'map'>('list');
  if (byName.length === 0) return <NoBranches />;

  const branches = origin ? nearestFirst(byName, origin) : byName;
  const map = <BranchMap branches={branches} origin={origin} />;
  return (
    <View style={styles.finder}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <PostcodeSearch onFound={searchFrom} />
        <AppText variant="secondary" aria-live="polite">
          {t(`branches.order.${source}`, { postcode: origin?.postcode ?? '' })}
        </AppText>
        {(!mapBeside || source !== 'device') && (
          <View style={styles.controls}>
            {!mapBeside &&
              (['list', 'map'] as const).map((name) => (
                <Chip
                  key={name}
                  label={t(`branches.${name}`)}
                  icon={name}
                  tone="branches"
                  selected={view === name}
                  onPress={() => setView(name)}
                />
              ))}
            {source !== 'device' && (
              <LinkButton
                title={t('branches.useLocation')}
                icon="locate"
                color={tones.branches.text}
                onPress={() => void returnToDevice().then(explainNoLocation)}
                style={!(mapBeside || narrow || largeText) && styles.last}
              />
            )}
          </View>
        )}
        {!mapBeside && view === 'map' && (
          <View style={[styles.map, { height: Math.max(440, height * 0.58) }]}>{map}</View>
        )}
        <View role="list" aria-label={t('branches.title')} style={styles.cards}>
          {branches.map((branch) => (
            <BranchCard key={branch.id} branch={branch} origin={origin} own={branch.id === ownId} now={now} />
          ))}
        </View>
        {source === 'postcode' && (
          <AppText variant="caption" align="center">
            {t('branches.credit')}
          </AppText>
        )}
      </ScrollView>
      {mapBeside && <View style={styles.beside}>{map}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  finder: { flex: 1, flexDirection: 'row' },
  content: {
    width: '100%',
    maxWidth: sizes.readable + 2 * spacing.lg,
    alignSelf: 'center',
    padding: spacing.lg,
    paddingBottom: sizes.floatingClearance,
    gap: spacing.sm,
  },
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  last: { marginLeft: 'auto' },
  cards: { gap: spacing.md },
  map: { borderRadius: radius.card, overflow: 'hidden', marginBottom: spacing.xs },
  beside: { width: '55%', borderLeftWidth: 1, borderLeftColor: colors.border },
});
