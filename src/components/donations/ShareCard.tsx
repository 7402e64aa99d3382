import type { ReactElement, RefObject } from 'react';
import { View } from 'react-native';
import { DropShape } from '@/src/components/brand/DropShape';
import { AppText } from '@/src/components/ui/AppText';
import { APP_NAME, TAGLINE } from '@/src/constants/brand';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { RADII, SPACING } from '@/src/theme/metrics';
import { usePalette } from '@/src/theme/usePalette';

const TEXT_PROPS = { color: 'onAccent', allowFontScaling: false } as const;

/** The image of "Share as image". It takes no data, so it cannot contain personal history. */
export function ShareCard({ captureRef }: { captureRef: RefObject<View | null> }): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View accessible role="img" aria-label="Picture to share: I gave blood" style={styles.frame}>
      {/* Android can capture only a view that is not collapsed. */}
      <View ref={captureRef} collapsable={false} style={styles.card}>
        <View style={styles.circle}>
          <DropShape height={76} fill={palette.textOnAccent} />
        </View>
        <AppText variant="title" {...TEXT_PROPS}>
          {APP_NAME}
        </AppText>
        <AppText variant="display" {...TEXT_PROPS}>
          {'I gave\nblood.'}
        </AppText>
        <AppText variant="label" {...TEXT_PROPS}>
          {TAGLINE}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  frame: { borderRadius: RADII.hero, overflow: 'hidden' },
  card: {
    gap: SPACING.md,
    padding: SPACING.xl,
    backgroundColor: palette.accent,
    overflow: 'hidden',
  },
  circle: {
    position: 'absolute',
    right: -24,
    bottom: -24,
    width: 160,
    height: 160,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.tileOnAccent,
    borderRadius: RADII.full,
  },
}));
