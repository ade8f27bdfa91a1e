import { ScrollView, StyleSheet } from 'react-native';
import { colors, radius, shadows, spacing, tones } from '@/constants/theme';
import { t } from '@/constants/translations';
import { useLayout } from '@/hooks/useLayout';
import { dismissNotice, type Notice } from '@/services/device/notices';
import { AppText } from './AppText';
import { Box } from './elements';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { LinkButton } from './LinkButton';
import { statusIcons } from './statusIcons';

export function NoticeCard({ title, detail, tone = 'success', actions = [] }: Notice) {
  const { height, narrow, largeText } = useLayout();
  const roomy = !largeText && !(narrow && detail);
  const inline = roomy && actions.length === 1 && (actions[0]?.label.length ?? 0) < 10;
  const links = actions.map(({ label, onPress }) => (
    <LinkButton
      key={label}
      title={label}
      color={tones.info.tint}
      onPress={() => {
        dismissNotice();
        onPress();
      }}
    />
  ));
  return (
    <Box role="alert" style={styles.card}>
      <Box style={styles.row}>
        <Icon name={statusIcons[tone]} color={tones[tone].tint} />
        <Box style={styles.words}>
          <AppText variant="label" color={colors.onSolid}>
            {title}
          </AppText>
          {detail ? (
            <ScrollView style={{ maxHeight: height / 4 }}>
              <AppText variant="secondary" color={colors.border}>
                {detail}
              </AppText>
            </ScrollView>
          ) : null}
        </Box>
        {inline && links}
        <IconButton
          icon="close"
          label={t('common.dismiss')}
          color={colors.controlBorder}
          onPress={dismissNotice}
          style={styles.dismiss}
        />
      </Box>
      {!inline && links.length > 0 && <Box style={styles.actions}>{links}</Box>}
    </Box>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '94%',
    maxWidth: 460,
    paddingLeft: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.textStrong,
    boxShadow: shadows.floating,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  words: { flex: 1, gap: 2, paddingVertical: spacing.md },
  dismiss: { marginLeft: -spacing.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.xl,
    marginTop: -spacing.md,
    paddingRight: spacing.lg,
  },
});
