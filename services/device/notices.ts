import { startTransition } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface Notice {
  title: string;
  detail?: string;
  tone?: 'success' | 'info' | 'warning' | 'error';
  /** Pressing one also dismisses the notice. */
  actions?: { label: string; onPress: () => void }[];
}

const READING_MS_PER_CHARACTER = 50;
const LONGEST_MS = 20_000;

let showing: { notice: Notice; until: number } | undefined;

/** Shows a toast in place of any other. It stays longer when there is more to read or something to press. */
export function showNotice(notice: Notice) {
  const words = [notice.title, notice.detail].filter(Boolean).join('. ');
  const duration = (notice.actions?.length ? 7000 : 2500) + words.length * READING_MS_PER_CHARACTER;
  showing = { notice, until: Date.now() + Math.min(duration, LONGEST_MS) };
  resumeNotice();
  AccessibilityInfo.announceForAccessibility(words);
}

/** A sheet has its own toast host. When it closes, this hands the notice to the host beneath. */
export function resumeNotice() {
  if (!showing || showing.until <= Date.now()) return;
  const toast = { type: 'notice', props: showing.notice, visibilityTime: showing.until - Date.now() };
  // The change that it reports is drawn first.
  startTransition(() => Toast.show(toast));
}

export function dismissNotice() {
  showing = undefined;
  Toast.hide();
}
