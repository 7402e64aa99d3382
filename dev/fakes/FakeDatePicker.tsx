import { type ReactElement, useState } from 'react';
import { z } from 'zod';
import { BottomSheet } from '@/src/components/ui/BottomSheet';
import { Button } from '@/src/components/ui/Button';
import { TextField } from '@/src/components/ui/TextField';
import type { DatePickerProps } from '@/src/types/device.types';

export function FakeDatePicker({
  title,
  initialDate,
  onConfirm,
  onDismiss,
}: DatePickerProps): ReactElement {
  const [text, setText] = useState(initialDate);
  const isValid = z.iso.date().safeParse(text).success;
  return (
    <BottomSheet title={title} onClose={onDismiss}>
      <TextField label="YYYY-MM-DD" value={text} onChangeText={setText} />
      {isValid && <Button label="Done" onPress={() => onConfirm(text)} />}
    </BottomSheet>
  );
}
