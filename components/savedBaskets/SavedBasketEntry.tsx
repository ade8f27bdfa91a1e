import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Tappable } from '@/components/ui/Tappable';
import { colors, radius, spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import type { SavedBasket } from '@/domain/wire/savedBaskets';
import { useLayout } from '@/hooks/useLayout';
import { useAppSelector } from '@/hooks/useStore';
import { namesOf, quoteFor } from '@/store/basket';
import { selectOffline } from '@/store/connection';
import { selectUnsentChange } from '@/store/savedBaskets';
import { RefusalNote } from './RefusalNote';
import { lastUse, totalOf } from './wording';

interface Props {
  basket: SavedBasket;
  now: number;
  onOpen: () => void;
  onLoad: () => void;
}

const NAMES_SHOWN = 4;

export function SavedBasketEntry({ basket, now, onOpen, onLoad }: Props) {
  const { largeText } = useLayout();
  const quote = useAppSelector((state) => quoteFor(state, basket.lines));
  const names = useAppSelector((state) =>
    namesOf(
      state,
      basket.lines.slice(0, NAMES_SHOWN).map((line) => line.productId),
    ),
  );
  const waiting = useAppSelector((state) => {
    const change = selectUnsentChange(state, basket.id);
    return selectOffline(state) && change !== undefined && !change.refusal;
  });

  return (
    <View role="listitem" style={styles.entry}>
      <View style={largeText ? styles.stack : styles.row}>
        <Tappable role="link" onPress={onOpen} style={[styles.words, !largeText && styles.fill]}>
          <View style={styles.name}>
            <AppText weight="bold" style={styles.shrink}>
              {basket.name}
            </AppText>
            <Icon name="chevron-forward" size={16} color={colors.textSecondary} />
          </View>
          <AppText variant="secondary" color={colors.textOnQuiet}>
            {`${t('common.lines', { count: basket.lines.length })} · `}
            <AppText variant="secondary" weight="bold" color={colors.price}>
              {totalOf(quote)}
            </AppText>
          </AppText>
          <AppText variant="caption" numberOfLines={1}>
            {names}
          </AppText>
          <View style={styles.status}>
            <AppText variant="caption">{lastUse(basket, now)}</AppText>
            {quote.unavailable.length > 0 && (
              <Pill
                tone="warning"
                label={t('savedBaskets.unavailable', { count: quote.unavailable.length })}
              />
            )}
            {waiting && <Pill icon="cloud-upload-outline" label={t('savedBaskets.waiting')} />}
          </View>
        </Tappable>
        <Button
          compact
          title={t('savedBaskets.load')}
          label={t('savedBaskets.loadName', { name: basket.name })}
          onPress={onLoad}
          style={styles.load}
        />
      </View>
      <RefusalNote basket={basket} />
    </View>
  );
}

const styles = StyleSheet.create({
  entry: {
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stack: { gap: spacing.sm },
  words: { gap: 2 },
  fill: { flex: 1 },
  name: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  shrink: { flexShrink: 1 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  load: { paddingHorizontal: spacing.lg },
});
