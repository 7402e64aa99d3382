import { useState } from 'react';
import { type CalendarDate, getLocalDate } from '@/src/domain/calendarDate';
import { findAmbiguousEnteredDate, isEnteredDateCorrection } from '@/src/domain/donationHistory';
import { confirmDestructiveAction } from '@/src/services/confirmDestructiveAction';
import { overwriteEnteredDate, saveEnteredDate } from '@/src/services/donations';
import type { DatePickerProps } from '@/src/types/device.types';
import { showSaveFailure } from '@/src/utils/failure.utils';
import { triggerHaptic } from '@/src/utils/haptics.utils';
import { createDonationDateSchema } from '@/src/validators/donationForm.schema';
import { useConfirmInterval } from './useConfirmInterval';
import { useDateFormatter } from './useDateFormatter';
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
  const { formatCalendarDate } = useDateFormatter();
  const picker = useDisclosure();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  /** Dismissing the dialog keeps both dates, so the next eligible date is never too early. */
  function confirmRemoval(previousDate: CalendarDate, date: CalendarDate): Promise<boolean> {
    return confirmDestructiveAction(runtime.dialog, {
      title: `Did you also donate on ${formatCalendarDate(previousDate)}?`,
      message: `If that date was a mistake, we’ll replace it with ${formatCalendarDate(date)}.`,
      cancelLabel: 'Yes, keep both',
      confirmLabel: 'No, replace it',
    });
  }

  async function saveDate(date: CalendarDate): Promise<void> {
    const history = runtime.donationsStore.getState();
    const isCorrection = isEnteredDateCorrection(history, date);
    if (
      !(await confirmInterval(isCorrection ? { ...history, enteredDate: null } : history, date))
    ) {
      return;
    }
    const ambiguousDate = findAmbiguousEnteredDate(history, date);
    if (ambiguousDate && (await confirmRemoval(ambiguousDate, date))) {
      await overwriteEnteredDate(runtime, date);
    } else {
      await saveEnteredDate(runtime, date);
    }
    onSaved?.();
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
