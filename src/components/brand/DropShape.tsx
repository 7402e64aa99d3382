import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { DROP_HEIGHT, DROP_PATH, DROP_VIEW_BOX, DROP_WIDTH, HEART_PATH } from '@/src/theme/shapes';

/** The logo: a drop with a heart cut out. */
export function DropShape({ height, fill }: { height: number; fill: string }): ReactElement {
  return (
    <Svg width={(height * DROP_WIDTH) / DROP_HEIGHT} height={height} viewBox={DROP_VIEW_BOX}>
      <Path d={`${DROP_PATH}${HEART_PATH}`} fill={fill} fillRule="evenodd" />
    </Svg>
  );
}
