import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { RowWords } from '@/components/ui/RowWords';
import { spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  /** A control at the end of the row. */
  children?: ReactNode;
}

/** Where, when or how an order is paid for. */
export function FactRow({ icon, title, detail, children }: Props) {
  const { largeText, narrow } = useLayout();
  return (
    <View style={largeText ? styles.stacked : styles.row}>
      <View style={styles.fact}>
        {!largeText && !narrow && <IconBadge icon={icon} tone="orders" />}
        <RowWords title={title} detail={detail} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  stacked: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', padding: spacing.md },
  fact: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
  },
});
