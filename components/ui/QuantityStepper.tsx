import { useEffect, useImperativeHandle, useRef, useState, type Ref } from 'react';
import {
  StyleSheet,
  type TextInput,
  type StyleProp,
  type TextInputKeyPressEvent,
  type ViewStyle,
} from 'react-native';
import { colors, fonts, radius, sizes } from '@/constants/theme';
import { t } from '@/constants/translations';
import { MAX_QUANTITY } from '@/domain/limits';
import { useLayout } from '@/hooks/useLayout';
import { Box, Field } from './elements';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  /** What is being counted, for the accessible names. */
  name: string;
  /** The product's id, in a recycled list: typing never carries over to the next row's product. */
  id?: string;
  value: number;
  /** Called on each step and keystroke, so that nothing typed waits for the field to lose focus. */
  onChange: (value: number) => void;
  min?: 0 | 1;
  /** Shows a bin at 1. A typed 0 then waits until typing ends, since it takes the row away. */
  removable?: boolean;
  /** With this, 0 shows only the plus, under this name. */
  addLabel?: string;
  /** Turns the return key into "next". */
  onNext?: () => void;
  onKeyPress?: (event: TextInputKeyPressEvent) => void;
  /** Has no room to widen, so its digits grow less with the text size. */
  snug?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<Pick<TextInput, 'focus'>>;
}

const DIGITS_WIDTH = 35;
/** Three digits at this scale fit the narrowest field. */
const SNUG_TEXT_SCALE = 1.35;

export function QuantityStepper({
  name,
  id,
  value,
  onChange,
  min = 0,
  removable,
  addLabel,
  onNext,
  onKeyPress,
  snug,
  style,
  ref,
}: Props) {
  const scale = Math.min(useLayout().textScale, snug ? SNUG_TEXT_SCALE : 2);
  const input = useRef<TextInput>(null);
  // Only text that is not yet a quantity is held here: an empty field, or a 0 that must wait.
  const [draft, setDraft] = useState<{ id?: string; text: string }>();
  const pending = draft && draft.id === id ? draft.text : undefined;
  const bin = removable && value === 1;
  const folded = addLabel !== undefined && value === 0;
  // A text field is slow to make, so a recycled row makes it only when needed, and then keeps it.
  const [unfolded, setUnfolded] = useState(!folded);
  if (!folded && !unfolded) setUnfolded(true);

  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }), []);
  useEffect(() => {
    if (id === undefined || folded) return;
    const field = input.current;
    return () => field?.blur();
  }, [id, folded]);

  function step(by: number) {
    const next = value + by;
    setDraft(undefined);
    if (next >= min && next <= MAX_QUANTITY) onChange(next);
  }

  function type(text: string) {
    if (!/^\d*$/.test(text)) return;
    const quantity = Number(text);
    const settled = text !== '' && quantity >= (removable ? 1 : min);
    setDraft(settled ? undefined : { id, text });
    if (settled) onChange(quantity);
  }

  function finishTyping() {
    setDraft(undefined);
    if (pending && removable) onChange(0);
  }

  function stepWithArrows(event: TextInputKeyPressEvent) {
    if (event.nativeEvent.key === 'ArrowUp') step(1);
    if (event.nativeEvent.key === 'ArrowDown') step(-1);
    onKeyPress?.(event);
  }

  // Tab stops only at the field, where the arrow keys step, so that a keyboard walks a long sheet quickly.
  return (
    <Box style={folded ? styles.folded : [styles.stepper, style]}>
      {unfolded && (
        <Box style={folded ? styles.hidden : styles.rest}>
          <Tappable
            label={t(bin ? 'common.quantity.remove' : 'common.quantity.decrease', { name })}
            tabIndex={-1}
            disabled={value <= min}
            onPress={() => step(-1)}
            style={styles.step}
          >
            <Icon name={bin ? 'trash-outline' : 'remove'} color={value <= min ? colors.pale : colors.text} />
          </Tappable>
          <Field
            ref={input}
            aria-label={t('common.quantity.field', { name })}
            value={pending ?? String(value)}
            onChangeText={type}
            onKeyPress={stepWithArrows}
            onBlur={finishTyping}
            onSubmitEditing={onNext}
            submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
            enterKeyHint={onNext ? 'next' : 'done'}
            inputMode="numeric"
            selectTextOnFocus
            maxLength={String(MAX_QUANTITY).length}
            allowFontScaling={false}
            style={[
              styles.field,
              scale !== 1 && { fontSize: 17 * scale, width: Math.max(sizes.target, DIGITS_WIDTH * scale) },
              value === 0 && styles.zero,
            ]}
          />
        </Box>
      )}
      <Tappable
        label={folded ? addLabel : t('common.quantity.increase', { name })}
        tabIndex={folded ? 0 : -1}
        disabled={value >= MAX_QUANTITY}
        onPress={() => step(1)}
        style={[styles.step, value >= MAX_QUANTITY ? styles.full : styles.increase]}
      >
        <Icon name="add" size={24} color={colors.onSolid} />
      </Tappable>
    </Box>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    minWidth: sizes.stepper,
    height: sizes.target,
    borderRadius: radius.round,
    backgroundColor: colors.card,
    // A border would take its width from the three targets.
    boxShadow: `inset 0 0 0 1px ${colors.controlBorder}`,
  },
  folded: { width: sizes.target, height: sizes.target },
  rest: { flexDirection: 'row', flexGrow: 1 },
  hidden: { display: 'none' },
  step: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  increase: { backgroundColor: colors.primary },
  full: { backgroundColor: colors.pale },
  field: {
    flexGrow: 1,
    width: sizes.target,
    padding: 0,
    borderRadius: radius.control,
    textAlign: 'center',
    fontFamily: fonts.bold,
    fontSize: 17,
    color: colors.textStrong,
  },
  zero: { color: colors.textSecondary },
});
