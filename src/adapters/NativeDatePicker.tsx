import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { BottomSheet } from '@/src/components/ui/BottomSheet';
import { Button } from '@/src/components/ui/Button';
import { type CalendarDate, getLocalDate, getLocalTimestamp } from '@/src/domain/calendarDate';
import { usePalette } from '@/src/theme/usePalette';
import type { DatePickerProps } from '@/src/types/device.types';

/** The pickers exchange instants. Local noon exists on every day, daylight saving days included. */
function getLocalNoon(date: CalendarDate): Date {
  return new Date(getLocalTimestamp(date, 12));
}

/** Uses the imperative API, because the component reopens whenever a callback changes. */
function AndroidDatePicker({ initialDate, onConfirm, onDismiss }: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: getLocalNoon(initialDate),
      onValueChange: (_event, date) => onConfirm(getLocalDate(date)),
      onDismiss,
      onError: onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

/** iOS reports only changes, so the preselected date needs a button. */
function IosDatePicker({
  title,
  initialDate,
  onConfirm,
  onDismiss,
}: DatePickerProps): ReactElement {
  const palette = usePalette();
  const [selectedDate, setSelectedDate] = useState(initialDate);
  return (
    <BottomSheet
      title={title}
      footer={<Button label="Done" onPress={() => onConfirm(selectedDate)} />}
      onClose={onDismiss}
    >
      <DateTimePicker
        mode="date"
        display="inline"
        value={getLocalNoon(selectedDate)}
        accentColor={palette.accent}
        themeVariant={palette.isDark ? 'dark' : 'light'}
        style={{ alignSelf: 'center' }}
        onValueChange={(_event, date) => setSelectedDate(getLocalDate(date))}
      />
    </BottomSheet>
  );
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
