import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import { useLayout } from '@/hooks/useLayout';
import { AppText } from './AppText';
import { Box } from './elements';
import { HeaderAction, type HeaderActionProps } from './HeaderAction';
import { IconButton } from './IconButton';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** `true` goes back, or to Home when the screen was opened by a link. */
  back?: boolean | (() => void);
  action?: HeaderActionProps | HeaderActionProps[];
}

// Estimated, since measuring would draw a long title once at the wrong size.
const TITLE_LETTER_WIDTH = 15;
const roughWidth = ({ label, iconOnly }: HeaderActionProps) => 56 + (iconOnly ? 0 : 7.5 * label.length);

const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

export function ScreenHeader({ title, subtitle, back, action = [] }: ScreenHeaderProps) {
  const { short, narrow, largeText, width } = useLayout();
  const actions = [action].flat();
  const controlsWidth = actions.reduce((sum, props) => sum + roughWidth(props), back ? 40 : 0);
  const fits = title.length * TITLE_LETTER_WIDTH <= width - 2 * spacing.lg - controlsWidth;
  const small = short || narrow || largeText || !fits;
  return (
    <Box style={[styles.header, narrow && styles.narrow, short && styles.short]}>
      {back && (
        <IconButton
          icon="arrow-back"
          label={t('common.back')}
          color={colors.onSolid}
          onPress={back === true ? goBack : back}
          style={styles.back}
        />
      )}
      <Box style={[styles.words, short && styles.inline]}>
        <AppText
          role="heading"
          variant={small ? 'heading' : 'title'}
          color={colors.onSolid}
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant={small ? 'secondary' : 'body'}
            color={colors.onSolid}
            numberOfLines={short ? 1 : 2}
            style={styles.subtitle}
          >
            {subtitle}
          </AppText>
        ) : null}
      </Box>
      {actions.map((props, index) => (
        <HeaderAction key={index} {...props} />
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 80,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  narrow: { minHeight: 64, paddingVertical: spacing.sm },
  short: { minHeight: 56, paddingVertical: spacing.xs },
  back: { marginLeft: -spacing.md, marginRight: -spacing.xs },
  words: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  subtitle: { flexShrink: 1 },
});
