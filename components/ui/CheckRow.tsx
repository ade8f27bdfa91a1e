import { StyleSheet } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { Icon } from './Icon';
import { RowWords } from './RowWords';
import { Tappable } from './Tappable';

interface Props {
  title: string;
  detail?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
}

export function CheckRow({ title, detail, checked, onChange, disabled }: Props) {
  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <Icon
        name={checked ? 'checkbox' : 'square-outline'}
        size={24}
        color={checked ? colors.primary : colors.textSecondary}
      />
      <RowWords title={title} detail={detail} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
});
