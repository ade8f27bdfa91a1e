import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { spacing } from '@/constants/theme';

interface Props {
  title: string;
  children: ReactNode;
}

export function ChoiceGroup({ title, children }: Props) {
  return (
    <>
      <SectionTitle title={title} />
      <View role="radiogroup" aria-label={title} style={styles.choices}>
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.sm },
});
