import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { DateField } from '@/src/components/ui/DateField';
import type { CalendarDate } from '@/src/domain/calendarDate';
import { useDateFormatter } from '@/src/hooks/useDateFormatter';
import { useDisclosure } from '@/src/hooks/useDisclosure';
import { useRuntime } from '@/src/hooks/useRuntime';
import type { DonationFormValues } from '@/src/validators/donationForm.schema';

interface DonationDateFieldProps {
  control: Control<DonationFormValues>;
  onChange(date: CalendarDate): void;
}

export function DonationDateField({ control, onChange }: DonationDateFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'date' });
  const { DatePicker } = useRuntime();
  const { formatCalendarDate } = useDateFormatter();
  const picker = useDisclosure();

  function handleConfirm(date: CalendarDate): void {
    picker.close();
    if (date !== field.value) {
      onChange(date);
    }
  }

  return (
    <>
      <DateField
        label="Date"
        formattedDate={formatCalendarDate(field.value)}
        errorMessage={fieldState.error?.message}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <DatePicker
          title="Donation date"
          initialDate={field.value}
          onConfirm={handleConfirm}
          onDismiss={picker.close}
        />
      )}
    </>
  );
}
