import type { ReactNode, Ref } from 'react';
import type {
  ImageStyle,
  PressableProps,
  StyleProp,
  TextInput,
  TextInputProps,
  TextProps,
  View,
  ViewProps,
} from 'react-native';

type Aria = Extract<keyof ViewProps, 'role' | `aria-${string}`>;

/** A `View` that cannot be measured. To hold absolute children it must say `position: 'relative'`. */
export type BoxProps = Pick<ViewProps, Aria | 'style' | 'children' | 'testID' | 'accessible' | 'onTouchEnd'>;

export interface WordsProps extends Pick<
  TextProps,
  | Aria
  | 'style'
  | 'children'
  | 'id'
  | 'numberOfLines'
  | 'selectable'
  | 'allowFontScaling'
  | 'maxFontSizeMultiplier'
> {
  'aria-level'?: number;
}

export interface TargetProps extends Pick<PressableProps, Aria | 'disabled' | 'tabIndex'> {
  onPress?: () => void;
  style?: ViewProps['style'];
  children?: ReactNode;
  ref?: Ref<View>;
}

/** One line of text with no autocorrection. */
export interface FieldProps extends Pick<
  TextInputProps,
  | Aria
  | 'style'
  | 'placeholder'
  | 'maxLength'
  | 'inputMode'
  | 'enterKeyHint'
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoFocus'
  | 'selectTextOnFocus'
  | 'submitBehavior'
  | 'onKeyPress'
  | 'allowFontScaling'
  | 'maxFontSizeMultiplier'
> {
  value: string;
  onChangeText: (text: string) => void;
  onSubmitEditing?: () => void;
  onBlur?: () => void;
  ref?: Ref<TextInput>;
}

/** Decoration only: what it shows is also said in words nearby. */
export interface PictureProps {
  url: string;
  onError?: () => void;
  style?: StyleProp<ImageStyle>;
}
