import type { ReactElement, ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { MINIMUM_TOUCH_SIZE } from '@/src/theme/metrics';
import { type HapticFeedback, triggerHaptic } from '@/src/utils/haptics.utils';

interface TouchableProps {
  label: string;
  role?: 'button' | 'radio' | 'switch' | 'tab';
  isChecked?: boolean;
  isSelected?: boolean;
  isExpanded?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  haptic?: HapticFeedback;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  onPress(): void;
}

/** The base of every control: role, label, state, minimum size and pressed feedback. */
export function Touchable(props: TouchableProps): ReactElement {
  const { label, role = 'button', isDisabled = false, haptic, style, children, onPress } = props;

  function handlePress(): void {
    if (haptic) {
      triggerHaptic(haptic);
    }
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={props.isChecked}
      aria-selected={props.isSelected}
      aria-expanded={props.isExpanded}
      aria-busy={props.isBusy}
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MINIMUM_TOUCH_SIZE, minHeight: MINIMUM_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
