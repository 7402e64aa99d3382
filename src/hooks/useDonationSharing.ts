import { type RefObject, useRef } from 'react';
import type { View } from 'react-native';
import { showShareFailure } from '@/src/utils/failure.utils';
import { formatDonationShareText } from '@/src/utils/shareText.utils';
import { useAsyncAction } from './useAsyncAction';
import { useRuntime } from './useRuntime';

interface DonationSharing {
  shareCardRef: RefObject<View | null>;
  shareText(): void;
  shareImage(): void;
}

export function useDonationSharing(): DonationSharing {
  const { shareSheet, files, appLink } = useRuntime();
  const shareCardRef = useRef<View>(null);
  const textAction = useAsyncAction(
    () => shareSheet.shareText(formatDonationShareText(appLink)),
    showShareFailure,
  );
  const imageAction = useAsyncAction(
    () => files.shareViewAsImage('i-gave-blood.png', shareCardRef),
    showShareFailure,
  );
  return { shareCardRef, shareText: textAction.run, shareImage: imageAction.run };
}
