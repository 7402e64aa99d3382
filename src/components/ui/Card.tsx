import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { RADII, SPACING } from '@/src/theme/metrics';
import type { LabelledAction } from './Button';
import { Touchable } from './Touchable';

interface CardProps {
  /** Makes the whole card one button. */
  action?: LabelledAction;
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ action, isPadded = true, style, children }: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, isPadded && styles.padded, style];
  if (!action) {
    return <View style={cardStyle}>{children}</View>;
  }
  return (
    <Touchable haptic="light" style={cardStyle} {...action}>
      {children}
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: {
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderRadius: RADII.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
}));
