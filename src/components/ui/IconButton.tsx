import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { RADII } from '@/src/theme/metrics';
import { usePalette } from '@/src/theme/usePalette';
import { type ForegroundColor, getForegroundColor } from './AppText';
import type { LabelledAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends LabelledAction {
  icon: IconName;
  variant?: 'surface' | 'plain' | 'floating';
  color?: ForegroundColor;
  isSelected?: boolean;
  isPending?: boolean;
}

export function IconButton({
  icon,
  variant = 'surface',
  color = variant === 'floating' ? 'onAccent' : 'primary',
  isPending,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Touchable
      haptic="light"
      isBusy={isPending}
      style={[styles.plain, styles[variant]]}
      {...touchableProps}
    >
      {isPending ? (
        <ActivityIndicator color={getForegroundColor(palette, color)} />
      ) : (
        <Icon name={icon} size={variant === 'floating' ? 24 : 20} color={color} />
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  plain: { alignItems: 'center' },
  surface: {
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderRadius: RADII.input,
    borderWidth: 1,
  },
  floating: {
    width: 56,
    height: 56,
    backgroundColor: palette.accent,
    borderRadius: RADII.card,
    boxShadow: palette.floatingShadow,
  },
}));
