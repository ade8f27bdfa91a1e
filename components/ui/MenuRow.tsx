import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing, tones, type Tone } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { RowWords } from './RowWords';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'children'> {
  title: string;
  detail?: string;
  icon?: IconName;
  /** `error` also turns the title red. */
  tone?: Tone;
  /** Its detail is open beside the menu. */
  selected?: boolean;
  /** Replaces the chevron. Something to read, never a control. */
  trailing?: ReactNode;
}

export function MenuRow({ title, detail, icon, tone, selected, trailing, style, ...tappable }: Props) {
  return (
    <Tappable {...tappable} aria-current={selected} style={[styles.row, selected && styles.selected, style]}>
      {icon && <IconBadge icon={icon} tone={tone} />}
      <RowWords title={title} detail={detail} color={tone === 'error' ? colors.error : undefined} />
      {trailing === undefined ? <Icon name="chevron-forward" color={colors.pale} /> : trailing}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  selected: { backgroundColor: tones.info.tint },
});
