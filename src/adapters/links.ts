import * as Linking from 'expo-linking';
import type { Links } from '@/src/types/device.types';

export const links: Links = {
  // `canOpenURL` is not called, because it rejects schemes that the app has not declared.
  async openUrl(url) {
    await Linking.openURL(url);
  },

  openSystemSettings: () => Linking.openSettings(),

  openExactAlarmSettings: () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),

  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    void Linking.getInitialURL().then((url) => url && listener(url));
    return () => subscription.remove();
  },
};
