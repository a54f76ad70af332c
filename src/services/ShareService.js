import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';

/** Most desktop browsers have no share sheet. */
export function hasShareSheet() {
  return Platform.OS !== 'web' || 'share' in navigator;
}

export async function shareText(message) {
  try {
    await Share.share({ message });
  } catch (error) {
    // A browser reports a dismissed sheet as an error.
    if (error.name !== 'AbortError') throw error;
  }
}

export async function copyText(text) {
  await setStringAsync(text);
}
