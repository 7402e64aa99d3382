import { Share } from 'react-native';
import type { ShareSheet } from '@/src/types/device.types';

export const shareSheet: ShareSheet = {
  // Android drops `url` and reports success after a cancellation, so neither is used.
  async shareText(message) {
    await Share.share({ message });
  },
};
