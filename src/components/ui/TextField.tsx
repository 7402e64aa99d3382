import { type ReactElement, type ReactNode, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useFieldStyles } from '@/src/styles/useFieldStyles';
import { usePalette } from '@/src/theme/usePalette';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** Leaves `label` to screen readers, for a search field whose placeholder describes it. */
  isLabelHidden?: boolean;
  icon?: IconName;
  errorMessage?: string | null;
  trailingElement?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  icon,
  errorMessage,
  trailingElement,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useFieldStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="sm">
      {!isLabelHidden && (
        <AppText aria-hidden variant="label" color="secondary">
          {label}
        </AppText>
      )}
      <View style={[styles.field, (isFocused || Boolean(errorMessage)) && styles.highlightedField]}>
        {icon && <Icon name={icon} color={isFocused ? 'accent' : 'secondary'} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.textTertiary}
          cursorColor={palette.accent}
          returnKeyType="done"
          style={styles.input}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
        {trailingElement}
      </View>
      <FieldError message={errorMessage} />
    </Column>
  );
}
