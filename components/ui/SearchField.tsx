import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, sizes, spacing, typography } from '@/constants/theme';
import { t } from '@/constants/translations';
import { Box, Field } from './elements';
import type { FieldProps } from './elements/props';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props extends Omit<FieldProps, 'style'> {
  /** Also the field's accessible name. */
  placeholder: string;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ style, ...input }: Props) {
  return (
    <Box style={[styles.field, style]}>
      <Field
        role="searchbox"
        aria-label={input.placeholder}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={100}
        maxFontSizeMultiplier={2}
        {...input}
        style={[styles.input, input.value !== '' && styles.clearable]}
      />
      <Box style={styles.magnifier}>
        <Icon name="search" color={colors.textSecondary} />
      </Box>
      {input.value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          color={colors.textSecondary}
          onPress={() => input.onChangeText('')}
          style={styles.clear}
        />
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  field: { position: 'relative', justifyContent: 'center' },
  input: {
    ...typography.body,
    lineHeight: undefined,
    minHeight: sizes.target,
    paddingLeft: 42,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  clearable: { paddingRight: sizes.target },
  magnifier: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
