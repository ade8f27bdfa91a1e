import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { describeBranch } from '@/components/orders/describe';
import { t } from '@/constants/translations';
import type { Branch } from '@/domain/wire/branches';
import { openLink } from '@/services/device/links';
import { showNotice } from '@/services/device/notices';

function open(url: string, title: string, detail: string) {
  openLink(url).catch(() => showNotice({ title, detail, tone: 'warning' }));
}

export function callBranch({ phone }: Branch) {
  open(`tel:${phone.replace(/\(0\)|[^\d+]/g, '')}`, t('branches.cannotCall'), phone);
}

/** Only the destination is passed on: the maps app finds the starting point itself. */
export function directToBranch(branch: Branch) {
  const { lat, lng } = branch;
  const url =
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${lat},${lng}`
      : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
  open(url, t('branches.cannotDirect'), describeBranch(branch));
}

/** A phone asks only once, so after a refusal the way forward is its settings. */
export function explainNoLocation(outcome: unknown) {
  if (outcome === 'unavailable') showNotice({ title: t('branches.notLocated'), tone: 'warning' });
  if (outcome !== 'denied') return;
  showNotice({
    title: t('branches.stillDenied.title'),
    detail: t('branches.stillDenied.hint'),
    tone: 'info',
    actions:
      Platform.OS === 'web'
        ? []
        : [{ label: t('branches.openSettings'), onPress: () => void Linking.openSettings() }],
  });
}
