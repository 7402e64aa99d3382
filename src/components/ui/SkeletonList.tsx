import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { RADII } from '@/src/theme/metrics';
import { Card } from './Card';
import { Column, Row } from './Stack';

const CARD_COUNT = 3;

export function SkeletonList({ label }: { label: string }): ReactElement {
  const styles = useStyles();
  return (
    <Column accessible role="progressbar" aria-label={label} aria-busy>
      {Array.from({ length: CARD_COUNT }, (_, cardIndex) => (
        <Card key={cardIndex} style={styles.card}>
          <Row>
            <View style={[styles.bar, styles.tile]} />
            <Column gap="sm" isFlexible>
              <View style={[styles.bar, styles.title]} />
              <View style={styles.bar} />
            </Column>
          </Row>
          <View style={styles.bar} />
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: { opacity: 0.7 },
  bar: { width: '40%', height: 9, borderRadius: RADII.tile, backgroundColor: palette.border },
  tile: { width: 40, height: 40 },
  title: { width: '70%', height: 13 },
}));
