import { DONATION_INTERVAL_DAYS } from '@/src/constants/donationRules';
import type { CalendarDate } from '@/src/domain/calendarDate';
import { findConflictingDate } from '@/src/domain/donationHistory';
import type { DonationHistory } from '@/src/types/donation.types';
import { triggerHaptic } from '@/src/utils/haptics.utils';
import { useDateFormatter } from './useDateFormatter';
import { useRuntime } from './useRuntime';

/** Resolves with true when `date` may be saved beside the donations of `otherHistory`. */
type ConfirmInterval = (otherHistory: DonationHistory, date: CalendarDate) => Promise<boolean>;

export function useConfirmInterval(): ConfirmInterval {
  const { dialog } = useRuntime();
  const { formatCalendarDate } = useDateFormatter();
  return async (otherHistory, date) => {
    const conflictingDate = findConflictingDate(otherHistory, date);
    if (!conflictingDate) {
      return true;
    }
    triggerHaptic('warning');
    return dialog.requestConfirmation({
      title: `Less than ${DONATION_INTERVAL_DAYS} days apart`,
      message: `Your history already has a donation on ${formatCalendarDate(conflictingDate)}. If you save this one, both are kept.`,
      confirmLabel: 'Save anyway',
    });
  };
}
