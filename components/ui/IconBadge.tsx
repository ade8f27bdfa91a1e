import { StyleSheet, View } from 'react-native';
import { radius, tones, type Tone } from '@/constants/theme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

/** An icon on a tinted square or disc. */
export function IconBadge({ icon, tone = 'success', size = 40, round }: Props) {
  const { tint, text } = tones[tone];
  return (
    <View style={[styles.badge, round && styles.round, { width: size, height: size, backgroundColor: tint }]}>
      <Icon name={icon} size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  round: { borderRadius: radius.round },
});
