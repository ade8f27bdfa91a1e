import { useId, useState, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { colors, radius, sizes, spacing, tones, typography } from '@/constants/theme';
import { AppText } from './AppText';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, style, onFocus, onBlur, ...input }: TextFieldProps) {
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  const note = error ?? hint;
  return (
    <View style={[styles.field, style]}>
      <AppText variant="secondary" weight="semibold" color={colors.text}>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={note ? noteId : undefined}
        accessibilityHint={note}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textSecondary}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, focused && styles.focused, error ? styles.invalid : null]}
      />
      {note ? (
        <AppText
          id={noteId}
          role={error ? 'alert' : undefined}
          aria-live="polite"
          variant="secondary"
          color={error ? colors.error : undefined}
        >
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    ...typography.body,
    lineHeight: undefined,
    minHeight: sizes.target,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.link },
  invalid: { borderColor: tones.error.solid },
});
