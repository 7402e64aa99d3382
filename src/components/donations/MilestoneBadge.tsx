import type { ReactElement } from 'react';
import Svg, { Path, Text } from 'react-native-svg';
import { DROP_PATH, DROP_VIEW_BOX } from '@/src/theme/shapes';
import { FONT_FAMILIES } from '@/src/theme/typography';
import { usePalette } from '@/src/theme/usePalette';

export function MilestoneBadge({
  milestone,
  isReached,
}: {
  milestone: number;
  isReached: boolean;
}): ReactElement {
  const palette = usePalette();
  return (
    <Svg width={47} height={60} viewBox={DROP_VIEW_BOX}>
      <Path
        d={DROP_PATH}
        fill={isReached ? palette.accent : 'none'}
        stroke={isReached ? palette.accent : palette.inputBorder}
        strokeDasharray={isReached ? undefined : '2 2'}
        strokeLinejoin="round"
      />
      <Text
        x={18}
        y={33}
        textAnchor="middle"
        fontFamily={FONT_FAMILIES.extraBold}
        fontSize={12}
        fill={isReached ? palette.textOnAccent : palette.textSecondary}
      >
        {milestone}
      </Text>
    </Svg>
  );
}
