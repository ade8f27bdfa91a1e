import { Platform, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { InViewContext } from '@/components/ui/surroundings';

interface Props extends ViewProps {
  inView: boolean;
}

/**
 * Keeps something out of sight and out of the Tab order without taking away its size.
 * Under `display: none` a long list measures every row as empty and tries to draw them all.
 */
export function Concealable({ inView, style, ...view }: Props) {
  return (
    <InViewContext value={inView}>
      <View {...view} style={[style, !inView && styles.concealed]} />
    </InViewContext>
  );
}

const styles = StyleSheet.create({
  concealed: Platform.OS === 'web' ? ({ visibility: 'hidden' } as ViewStyle) : {},
});
