import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_400Regular_Italic } from '@expo-google-fonts/inter/400Regular_Italic';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useCallback, useEffect, useState } from 'react';
import { restoreCachedFeeds } from '@/src/services/feedSync';
import { loadUserData } from '@/src/services/userData';
import { NewerFormatError } from '@/src/store/createPersistentStore';
import { FONT_FAMILIES } from '@/src/theme/typography';
import { useRuntime } from './useRuntime';

const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.italic]: Inter_400Regular_Italic,
  [FONT_FAMILIES.semiBold]: Inter_600SemiBold,
  [FONT_FAMILIES.bold]: Inter_700Bold,
  [FONT_FAMILIES.extraBold]: Inter_800ExtraBold,
  ...Ionicons.font,
};

export type StartupStatus = 'loading' | 'ready' | 'unreadableData' | 'newerDataFormat';

/** Loads fonts, personal data and cached feeds behind the splash screen, without the network. */
export function useAppStartup(): { status: StartupStatus; loadStoredData(): void } {
  const runtime = useRuntime();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [dataStatus, setDataStatus] = useState<StartupStatus>('loading');
  const status = areFontsLoaded || fontError ? dataStatus : 'loading';

  const loadStoredData = useCallback(() => {
    Promise.all([loadUserData(runtime), restoreCachedFeeds(runtime)]).then(
      () => setDataStatus('ready'),
      (error: unknown) =>
        setDataStatus(error instanceof NewerFormatError ? 'newerDataFormat' : 'unreadableData'),
    );
  }, [runtime]);

  useEffect(loadStoredData, [loadStoredData]);

  useEffect(() => {
    if (status !== 'loading') {
      SplashScreen.hide();
    }
  }, [status]);

  return { status, loadStoredData };
}
