import { webUrlSchema } from '@chalkpost/domain/schemas/program';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { Linking } from 'react-native';

export function createId() {
  return randomUUID();
}

export function getDeviceTimeZone() {
  return getCalendars()[0].timeZone ?? 'UTC';
}

export function getLocaleUnit() {
  return getLocales()[0].regionCode === 'US' ? 'lb' : 'kg';
}

/** Opens `url` outside the app. Rejects any scheme other than http and https. */
export async function openWebUrl(url) {
  await Linking.openURL(webUrlSchema.parse(url));
}
