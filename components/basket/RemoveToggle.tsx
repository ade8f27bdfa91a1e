import { IconButton } from '@/components/ui/IconButton';
import { colors } from '@/constants/theme';
import { t } from '@/constants/translations';

interface Props {
  removing: boolean;
  onChange: (removing: boolean) => void;
  variant?: 'plain' | 'outlined';
}

/** Swaps every stepper for a remove button: the visible alternative to swiping. */
export function RemoveToggle({ removing, onChange, variant }: Props) {
  return (
    <IconButton
      variant={removing ? 'solid' : variant}
      icon={removing ? 'checkmark' : 'trash-outline'}
      color={removing ? colors.onSolid : undefined}
      label={t(removing ? 'basket.stopRemoving' : 'basket.removeLines')}
      onPress={() => onChange(!removing)}
    />
  );
}
