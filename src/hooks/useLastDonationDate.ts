import { useState } from 'react';
import { type CalendarDate, getLocalDate } from '@/src/domain/calendarDate';
import { saveEnteredDate } from '@/src/services/donations';
import type { DatePickerProps } from '@/src/types/device.types';
import { showSaveFailure } from '@/src/utils/failure.utils';
import { triggerHaptic } from '@/src/utils/haptics.utils';
import { createDonationDateSchema } from '@/src/validators/donationForm.schema';
import { useConfirmInterval } from './useConfirmInterval';
import { useDisclosure } from './useDisclosure';
import { useEligibility } from './useEligibility';
import { useRuntime } from './useRuntime';

interface LastDonationDateState {
  /** Null while the picker is closed. */
  pickerProps: DatePickerProps | null;
  errorMessage: string | null;
  openPicker(): void;
}

/** Edits the entered date, for Settings and onboarding. */
export function useLastDonationDate(onSaved?: () => void): LastDonationDateState {
  const runtime = useRuntime();
  const { lastDonationDate, today } = useEligibility();
  const confirmInterval = useConfirmInterval();
  const picker = useDisclosure();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function saveDate(date: CalendarDate): Promise<void> {
    const otherHistory = { ...runtime.donationsStore.getState(), enteredDate: null };
    if (await confirmInterval(otherHistory, date)) {
      await saveEnteredDate(runtime, date);
      onSaved?.();
    }
  }

  function handleConfirm(date: CalendarDate): void {
    picker.close();
    const dateSchema = createDonationDateSchema(getLocalDate(runtime.clock.getTime()));
    const { error } = dateSchema.safeParse(date);
    setErrorMessage(error?.issues[0]?.message ?? null);
    if (error) {
      triggerHaptic('warning');
    } else if (date !== lastDonationDate) {
      saveDate(date).catch(showSaveFailure);
    }
  }

  const pickerProps = {
    title: 'Last donation date',
    initialDate: lastDonationDate ?? today,
    onConfirm: handleConfirm,
    onDismiss: picker.close,
  };
  return { pickerProps: picker.isOpen ? pickerProps : null, errorMessage, openPicker: picker.open };
}
