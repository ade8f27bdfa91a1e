import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Tappable } from '@/components/ui/Tappable';
import { areas, colors, spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import { useLayout } from '@/hooks/useLayout';
import type { FavouriteLine } from '@/store/favourites';

interface Props {
  line: FavouriteLine;
  /** The favourite that is waiting for its new place. */
  picked?: FavouriteLine;
  onPress: () => void;
  onUp?: () => void;
  onDown?: () => void;
  onRemove: () => void;
}

export function ArrangeRow({ line, picked, onPress, onUp, onDown, onRemove }: Props) {
  const { largeText } = useLayout();
  const { name } = line;
  const held = picked?.productId === line.productId;
  const target = !held && picked?.group === line.group;
  return (
    <View style={[!largeText && styles.row, held && styles.held]}>
      <Tappable
        label={
          target
            ? t('favourites.arrange.place', { name: picked.name, other: name })
            : t(held ? 'favourites.arrange.leave' : 'favourites.arrange.pick', { name })
        }
        onPress={onPress}
        style={[styles.row, styles.product]}
      >
        <Icon
          name={target ? 'enter-outline' : 'swap-vertical'}
          color={held || target ? areas.favourites.text : colors.textSecondary}
        />
        <View style={styles.words}>
          <AppText variant="label">{name}</AppText>
          <AppText variant="caption" color={colors.textOnQuiet}>
            {line.packSize}
          </AppText>
        </View>
      </Tappable>
      <View style={styles.row}>
        <IconButton
          icon="arrow-up"
          label={t('favourites.arrange.up', { name })}
          disabled={!onUp}
          onPress={onUp}
        />
        <IconButton
          icon="arrow-down"
          label={t('favourites.arrange.down', { name })}
          disabled={!onDown}
          onPress={onDown}
        />
        <IconButton
          icon="trash-outline"
          color={colors.error}
          label={t('favourites.remove', { name })}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  held: { backgroundColor: areas.favourites.tint },
  product: {
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
  },
  words: { flex: 1 },
});
