import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { type CalendarDate, getLocalDate } from '@/src/domain/calendarDate';
import { getDonationDateForEvent, isEventOnDate } from '@/src/domain/eventDates';
import { findEvent, type IndexedEvent } from '@/src/domain/eventIndex';
import { findRecentEvents } from '@/src/domain/relatedEvents';
import type { Donation } from '@/src/types/donation.types';
import {
  createDonationFormSchema,
  type DonationFormValues,
} from '@/src/validators/donationForm.schema';
import { useEventIndex } from './useEventIndex';
import { useOrigin } from './useOrigin';
import { useNow } from './useTime';

export interface DonationForm {
  form: UseFormReturn<DonationFormValues>;
  /** Empty unless the form adds a donation without a pre-filled event. */
  suggestions: IndexedEvent[];
  applySuggestion(suggestion: IndexedEvent): void;
  /** Unlinks the event unless it takes place on `date`. */
  changeDate(date: CalendarDate): void;
}

function getEventValues(indexedEvent: IndexedEvent, now: number): Omit<DonationFormValues, 'note'> {
  const { id, siteName } = indexedEvent.event;
  return { date: getDonationDateForEvent(indexedEvent, now), eventId: id, siteName };
}

/** The form's values and validation, pre-filled from `editedDonation` or the event `eventId`. */
export function useDonationForm(
  editedDonation: Donation | undefined,
  eventId: string | undefined,
): DonationForm {
  const { index } = useEventIndex();
  const origin = useOrigin();
  const now = useNow();
  const today = getLocalDate(now);

  const [defaultValues] = useState((): DonationFormValues => {
    if (editedDonation) {
      return { ...editedDonation, note: editedDonation.note ?? '' };
    }
    const indexedEvent = eventId ? findEvent(index, eventId) : null;
    const emptyValues = { date: today, eventId: null, siteName: '', note: '' };
    return { ...emptyValues, ...(indexedEvent && getEventValues(indexedEvent, now)) };
  });
  const form = useForm({ defaultValues, resolver: zodResolver(createDonationFormSchema(today)) });

  const isPrefilled = Boolean(editedDonation ?? eventId);
  const suggestions = useMemo(
    () => (isPrefilled ? [] : findRecentEvents(index, origin, now)),
    [isPrefilled, index, origin, now],
  );

  return {
    form,
    suggestions,
    changeDate(date) {
      const linkedEvent = findEvent(index, form.getValues('eventId') ?? '');
      if (!linkedEvent || !isEventOnDate(linkedEvent, date)) {
        form.setValue('eventId', null);
      }
      form.setValue('date', date, { shouldDirty: true, shouldValidate: true });
    },
    applySuggestion(suggestion) {
      const values = { ...form.getValues(), ...getEventValues(suggestion, now) };
      form.reset(values, { keepDefaultValues: true });
    },
  };
}
