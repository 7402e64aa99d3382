import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { usePalette } from '@/src/theme/usePalette';
import { AppText } from './AppText';
import { Column } from './Stack';

const BAR_HEIGHT = 4;
const GAP_PERCENT = 2.5;

interface StepProgressProps {
  /** Starts at 1. */
  stepNumber: number;
  stepCount: number;
}

export function StepProgress({ stepNumber, stepCount }: StepProgressProps): ReactElement {
  const palette = usePalette();
  const stridePercent = (100 + GAP_PERCENT) / stepCount;
  return (
    <Column
      gap="sm"
      accessible
      role="progressbar"
      aria-label={`Step ${stepNumber} of ${stepCount}`}
    >
      <Svg width="100%" height={BAR_HEIGHT}>
        {Array.from({ length: stepCount }, (_, stepIndex) => (
          <Rect
            key={stepIndex}
            x={`${stepIndex * stridePercent}%`}
            width={`${stridePercent - GAP_PERCENT}%`}
            height={BAR_HEIGHT}
            rx={BAR_HEIGHT / 2}
            fill={stepIndex < stepNumber ? palette.accent : palette.tones.neutral.border}
          />
        ))}
      </Svg>
      <AppText variant="metadata" color="secondary" isCentered>
        {stepNumber} / {stepCount}
      </AppText>
    </Column>
  );
}
