import { openURL } from 'expo-linking';

/** Expo would load another site in place of the app, so that gets a tab of its own. */
export async function openLink(url: string) {
  if (url.startsWith('https:')) window.open(url, '_blank', 'noopener');
  else await openURL(url);
}
