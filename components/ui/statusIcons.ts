import type { IconName } from './Icon';

export const statusIcons = {
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  error: 'alert-circle',
  neutral: 'information-circle',
} satisfies Record<string, IconName>;
