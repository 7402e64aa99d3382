import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { usePalette } from '@/src/theme/usePalette';
import { type ForegroundColor, getForegroundColor } from './AppText';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

/** Decorative: the surrounding control or text carries the meaning. */
export function Icon({ name, size = 18, color = 'secondary' }: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <Ionicons aria-hidden name={name} size={size} color={getForegroundColor(palette, color)} />
  );
}
