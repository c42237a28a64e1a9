import { openSettings, openURL } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';

import type { System } from '../system';

export const nativeSystem: System = {
  getLocale() {
    const [{ languageTag, regionCode }] = getLocales();
    return { languageTag, countryCode: regionCode, timeZone: getCalendars()[0].timeZone ?? 'UTC' };
  },
  openSettings,
  async openUrl(url) {
    await openURL(url);
  },
};
