import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ChipRow } from '@/src/components/ui/ChipRow';
import { FieldError } from '@/src/components/ui/FieldError';
import { IconLabel } from '@/src/components/ui/IconLabel';
import { ListRow } from '@/src/components/ui/ListRow';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { Section } from '@/src/components/ui/Section';
import { ANNUAL_DONATION_LIMITS } from '@/src/constants/donationRules';
import { SEX_OPTIONS } from '@/src/constants/options';
import { useDateFormatter } from '@/src/hooks/useDateFormatter';
import { useEligibility } from '@/src/hooks/useEligibility';
import { useLastDonationDate } from '@/src/hooks/useLastDonationDate';
import { useRuntime } from '@/src/hooks/useRuntime';
import { useSaveSettings, useSettings } from '@/src/hooks/useSettings';

export function DonorSection(): ReactElement {
  const { DatePicker, donationsStore } = useRuntime();
  const { enteredDate } = useStore(donationsStore);
  const { lastDonationDate } = useEligibility();
  const { pickerProps, errorMessage, openPicker } = useLastDonationDate();
  const { sex } = useSettings();
  const saveSettings = useSaveSettings();
  const { formatCalendarDate } = useDateFormatter();
  return (
    <Section title="About you">
      <RowGroup>
        <ChipRow
          icon="person-outline"
          title="Sex"
          description={`Sets your limit: ${ANNUAL_DONATION_LIMITS[sex]} donations a year`}
          options={SEX_OPTIONS}
          selectedValue={sex}
          onSelect={(value) => saveSettings({ sex: value })}
        />
        <ListRow
          icon="calendar-outline"
          title="Last donation date"
          description={lastDonationDate ? formatCalendarDate(lastDonationDate) : 'Not set'}
          onPress={openPicker}
        />
      </RowGroup>
      <FieldError message={errorMessage} />
      {enteredDate !== null && enteredDate !== lastDonationDate && (
        <IconLabel
          icon="information-circle-outline"
          text={`You entered ${formatCalendarDate(enteredDate)}, but your history has a newer donation.`}
        />
      )}
      {pickerProps && <DatePicker {...pickerProps} />}
    </Section>
  );
}
