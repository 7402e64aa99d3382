import type { ReactElement } from 'react';
import { useFieldStyles } from '@/src/styles/useFieldStyles';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Touchable } from './Touchable';

interface DateFieldProps {
  label: string;
  formattedDate: string;
  errorMessage?: string;
  onPress(): void;
}

export function DateField({
  label,
  formattedDate,
  errorMessage,
  onPress,
}: DateFieldProps): ReactElement {
  const styles = useFieldStyles();
  return (
    <Column gap="sm">
      <AppText aria-hidden variant="label" color="secondary">
        {label}
      </AppText>
      <Touchable
        label={`${label}, ${formattedDate}`}
        style={[styles.field, Boolean(errorMessage) && styles.highlightedField]}
        onPress={onPress}
      >
        <Icon name="calendar-outline" />
        <AppText style={styles.input}>{formattedDate}</AppText>
        <Icon name="chevron-down" size={15} color="tertiary" />
      </Touchable>
      <FieldError message={errorMessage} />
    </Column>
  );
}
