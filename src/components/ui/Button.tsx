import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { RADII, SPACING } from '@/src/theme/metrics';
import { usePalette } from '@/src/theme/usePalette';
import type { HapticFeedback } from '@/src/utils/haptics.utils';
import { AppText, getForegroundColor } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const FOREGROUND_COLORS = {
  primary: 'onAccent',
  secondary: 'primary',
  destructive: 'accent',
  text: 'accent',
} as const;

export interface LabelledAction {
  label: string;
  onPress(): void;
}

interface ButtonProps extends LabelledAction {
  variant?: keyof typeof FOREGROUND_COLORS;
  icon?: IconName;
  isPending?: boolean;
  haptic?: HapticFeedback;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  variant = 'primary',
  icon,
  isPending,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const color = FOREGROUND_COLORS[variant];
  return (
    <Touchable
      isBusy={isPending}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      {isPending && <ActivityIndicator color={getForegroundColor(palette, color)} />}
      {icon && !isPending && <Icon name={icon} size={20} color={color} />}
      <AppText variant={variant === 'text' ? 'label' : 'button'} color={color} isCentered>
        {touchableProps.label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.button,
  },
  primary: { backgroundColor: palette.accent },
  secondary: { backgroundColor: palette.buttonSurface },
  destructive: {
    backgroundColor: palette.accentDecoration,
    borderColor: palette.tones.accent.border,
    borderWidth: 0.5,
  },
  text: { padding: SPACING.sm },
}));
