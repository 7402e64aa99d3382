import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import type { DateCategory } from '@/src/domain/eventDates';
import {
  MARKER_APPEARANCES,
  MARKER_INNER_OUTLINE,
  MARKER_OUTER_OUTLINE,
} from '@/src/theme/markers';
import { DROP_HEIGHT, DROP_PATH, DROP_VIEW_BOX, DROP_WIDTH, HEART_PATH } from '@/src/theme/shapes';

interface DropMarkerProps {
  category: DateCategory;
  width?: number;
}

export function DropMarker({
  category,
  width = MARKER_APPEARANCES[category].width,
}: DropMarkerProps): ReactElement {
  const { fill, glyphColor } = MARKER_APPEARANCES[category];
  return (
    <Svg
      width={width}
      height={Math.round((width * DROP_HEIGHT) / DROP_WIDTH)}
      viewBox={DROP_VIEW_BOX}
    >
      <Path d={DROP_PATH} stroke={MARKER_OUTER_OUTLINE} strokeWidth={4} strokeLinejoin="round" />
      <Path
        testID="drop"
        d={DROP_PATH}
        fill={fill}
        stroke={MARKER_INNER_OUTLINE}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {category === 'today' && <Path d={HEART_PATH} fill={glyphColor} />}
      {category === 'week' && <Circle cx={18} cy={28.5} r={5} fill={glyphColor} />}
      {category === 'month' && (
        <Circle cx={18} cy={28.5} r={5} fill="none" stroke={glyphColor} strokeWidth={2.5} />
      )}
    </Svg>
  );
}
