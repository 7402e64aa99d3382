import { useAppNavigation } from './useAppNavigation';
import { useSaveSettings, useSettings } from './useSettings';

/** During onboarding the tabs do not exist yet. Completing it mounts them on Map. */
export function useOpenMap(): () => void {
  const navigation = useAppNavigation();
  const { isOnboardingComplete } = useSettings();
  const saveSettings = useSaveSettings();
  return () => {
    if (isOnboardingComplete) {
      navigation.popTo('Tabs', { screen: 'Map' });
    } else {
      saveSettings({ isOnboardingComplete: true });
    }
  };
}
