import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface SheetHeading {
  title: string;
  subtitle?: string;
  onClose: () => void;
}

/** The library builds the drag handle itself and passes it none of our props. */
export const SheetHeadingContext = createContext<
  (SheetHeading & { onHeight: (height: number) => void }) | null
>(null);

export function SheetHeader() {
  const heading = use(SheetHeadingContext);
  return (
    <View style={styles.header} onLayout={({ nativeEvent }) => heading?.onHeight(nativeEvent.layout.height)}>
      <View style={styles.grip} />
      <View style={styles.row}>
        <View style={styles.words}>
          <AppText
            role="heading"
            aria-level={2}
            variant="heading"
            numberOfLines={3}
            maxFontSizeMultiplier={1.5}
          >
            {heading?.title}
          </AppText>
          {heading?.subtitle ? <AppText variant="secondary">{heading.subtitle}</AppText> : null}
        </View>
        <IconButton icon="close" label={t('common.close')} onPress={heading?.onClose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  grip: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radius.round,
    backgroundColor: colors.controlBorder,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, paddingVertical: spacing.xs },
});
