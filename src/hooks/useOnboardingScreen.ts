import { useState } from 'react';
import { refreshDevicePosition } from '@/src/services/location';
import { runInBackground } from '@/src/utils/background.utils';
import { useAndroidBackButton } from './useAndroidBackButton';
import { type AsyncAction, useAsyncAction } from './useAsyncAction';
import { useRuntime } from './useRuntime';
import { useSaveSettings } from './useSettings';

type OnboardingStep = 'welcome' | 'location' | 'lastDonation';

const PREVIOUS_STEPS = { welcome: null, location: 'welcome', lastDonation: 'location' } as const;

interface OnboardingScreenState {
  step: OnboardingStep;
  requestLocation: AsyncAction;
  showStep(step: OnboardingStep): void;
  completeOnboarding(): void;
}

export function useOnboardingScreen(): OnboardingScreenState {
  const runtime = useRuntime();
  const saveSettings = useSaveSettings();
  const [step, showStep] = useState<OnboardingStep>('welcome');
  const previousStep = PREVIOUS_STEPS[step];
  useAndroidBackButton(previousStep && (() => showStep(previousStep)));

  const showLastStep = (): void => showStep('lastDonation');
  const requestLocation = useAsyncAction(async () => {
    await runtime.locationProvider.requestPermission();
    runInBackground('refresh position', refreshDevicePosition(runtime));
    showLastStep();
  }, showLastStep);

  return {
    step,
    requestLocation,
    showStep,
    completeOnboarding: () => saveSettings({ isOnboardingComplete: true }),
  };
}
