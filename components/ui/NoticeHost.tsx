import { useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { spacing } from '@/constants/theme';
import { resumeNotice } from '@/services/device/notices';
import { NoticeCard } from './NoticeCard';

// The library keeps a hidden toast mounted off screen, where Tab and screen readers would still find it.
const config: ToastConfig = { notice: ({ isVisible, props }) => isVisible && <NoticeCard {...props} /> };

interface Props {
  position: 'top' | 'bottom';
}

export function NoticeHost({ position }: Props) {
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : 150;
  useEffect(() => resumeNotice, []);
  return (
    <Toast
      config={config}
      type="notice"
      animationConfig={{ type: 'timing', duration }}
      position={position}
      avoidKeyboard={false}
      bottomOffset={spacing.sm}
      topOffset={insets.top + spacing.sm}
      swipeable={false}
    />
  );
}
