import type { ReactElement } from 'react';
import { OnboardingPage } from '@/src/components/onboarding/OnboardingPage';
import { Button } from '@/src/components/ui/Button';
import { FieldError } from '@/src/components/ui/FieldError';
import { Icon } from '@/src/components/ui/Icon';
import { ListRow } from '@/src/components/ui/ListRow';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useDateFormatter } from '@/src/hooks/useDateFormatter';
import { useEligibility } from '@/src/hooks/useEligibility';
import { useLastDonationDate } from '@/src/hooks/useLastDonationDate';
import { useRuntime } from '@/src/hooks/useRuntime';

export function LastDonationStep({ onComplete }: { onComplete(): void }): ReactElement {
  const { pickerProps, errorMessage, openPicker } = useLastDonationDate(onComplete);
  const { DatePicker } = useRuntime();
  // Set when the user returns from restoring a backup or adding a donation.
  const { lastDonationDate } = useEligibility();
  const { formatCalendarDate } = useDateFormatter();
  const navigation = useAppNavigation();

  const footer = lastDonationDate ? (
    <Button label="Continue" onPress={onComplete} />
  ) : (
    <>
      <FieldError message={errorMessage} />
      <Button label="Set last donation date" onPress={openPicker} />
      <Button variant="secondary" label="Skip" onPress={onComplete} />
    </>
  );

  return (
    <OnboardingPage
      illustration={<Icon name="calendar" size={40} color="accent" />}
      footer={footer}
      overline="Step 2 of 2"
      titleLines={['Given blood', 'before?']}
      message={
        lastDonationDate
          ? `We have your last donation: ${formatCalendarDate(lastDonationDate)}.`
          : 'Tell us when, and we’ll work out when you can give again.'
      }
    >
      <RowGroup>
        <ListRow
          icon="help-circle-outline"
          title="Can I donate?"
          description="First time? Find out in a minute."
          onPress={() => navigation.navigate('Questionnaire')}
        />
        <ListRow
          icon="archive-outline"
          tone="information"
          title="Restore a backup"
          description="Bring your history from another phone."
          onPress={() => navigation.navigate('Backup')}
        />
      </RowGroup>
      {pickerProps && <DatePicker {...pickerProps} />}
    </OnboardingPage>
  );
}
