import { getCalendars, getLocales } from 'expo-localization';
import { Appearance } from 'react-native';
import type { SystemPreferences } from '@/src/types/device.types';

export const systemPreferences: SystemPreferences = {
  getRegionalSettings() {
    const [{ languageTag }] = getLocales();
    const [{ uses24hourClock, timeZone }] = getCalendars();
    return { languageTag, uses24HourClock: uses24hourClock, timeZone };
  },

  applyTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
