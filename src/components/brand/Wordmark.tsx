import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/src/components/ui/AppText';
import { Row } from '@/src/components/ui/Stack';
import { WORDMARK } from '@/src/constants/brand';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { RADII } from '@/src/theme/metrics';
import { usePalette } from '@/src/theme/usePalette';
import { DropShape } from './DropShape';

export function Wordmark(): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Row>
      <View style={styles.tile}>
        <DropShape height={26} fill={palette.textOnAccent} />
      </View>
      <AppText variant="title">
        {WORDMARK.base}
        <AppText variant="title" color="accent">
          {WORDMARK.accent}
        </AppText>
      </AppText>
    </Row>
  );
}

const useStyles = createStylesHook((palette) => ({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.accent,
    borderRadius: RADII.tile,
  },
}));
