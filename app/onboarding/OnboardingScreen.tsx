import type { ReactElement } from 'react';
import { DropShape } from '@/src/components/brand/DropShape';
import { OnboardingPage } from '@/src/components/onboarding/OnboardingPage';
import { Button } from '@/src/components/ui/Button';
import { Icon } from '@/src/components/ui/Icon';
import { TAGLINE_LINES } from '@/src/constants/brand';
import { useOnboardingScreen } from '@/src/hooks/useOnboardingScreen';
import { usePalette } from '@/src/theme/usePalette';
import { LastDonationStep } from './LastDonationStep';

export function OnboardingScreen(): ReactElement {
  const { step, requestLocation, showStep, completeOnboarding } = useOnboardingScreen();
  const palette = usePalette();

  switch (step) {
    case 'welcome':
      return (
        <OnboardingPage
          key={step}
          illustration={<DropShape height={52} fill={palette.accent} />}
          overline="Welcome"
          titleLines={TAGLINE_LINES}
          message="Find a blood drive near you and know when you can give again. No account needed: your data stays on this phone."
          footer={<Button label="Get started" onPress={() => showStep('location')} />}
        />
      );
    case 'location':
      return (
        <OnboardingPage
          key={step}
          illustration={<Icon name="navigate" size={40} color="accent" />}
          overline="Step 1 of 2"
          titleLines={['See what’s', 'near you.']}
          message="Your phone will ask to share your location. We use it only to show how far away each drive is, and it stays on your phone. You can also say no and search for a town."
          footer={
            <Button
              label="Continue"
              isPending={requestLocation.isPending}
              onPress={requestLocation.run}
            />
          }
        />
      );
    case 'lastDonation':
      return <LastDonationStep onComplete={completeOnboarding} />;
  }
}
