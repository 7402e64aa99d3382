import type { ComponentProps, ReactElement } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { TextField } from './TextField';

interface FormTextFieldProps<Values extends FieldValues> extends ComponentProps<typeof TextField> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

/** A TextField bound to one react-hook-form field. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...textFieldProps
}: FormTextFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      value={field.value}
      errorMessage={fieldState.error?.message}
      onChangeText={field.onChange}
      {...textFieldProps}
    />
  );
}
