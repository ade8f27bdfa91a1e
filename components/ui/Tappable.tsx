import { StyleSheet } from 'react-native';
import { sizes } from '@/constants/theme';
import { Target } from './elements';
import type { TargetProps } from './elements/props';

export interface TappableProps extends TargetProps {
  /** The accessible name, where the text inside does not say enough. */
  label?: string;
}

/** Anything that can be pressed: it has a role, is big enough for a thumb, and dims under one. */
export function Tappable({ label, style, ...target }: TappableProps) {
  return <Target role="button" aria-label={label} {...target} style={[styles.target, style]} />;
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.target, minHeight: sizes.target },
});
