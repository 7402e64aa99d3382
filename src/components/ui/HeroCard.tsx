import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '@/src/theme/metrics';
import type { Tone } from '@/src/theme/palette';
import { usePalette } from '@/src/theme/usePalette';
import { Card } from './Card';

export function HeroCard({ tone, children }: { tone: Tone; children: ReactNode }): ReactElement {
  const { surface, border } = usePalette().tones[tone];
  return (
    <Card style={[styles.card, { borderColor: border }]}>
      <View style={[styles.circle, { backgroundColor: surface }]} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.hero },
  circle: {
    position: 'absolute',
    top: -30,
    right: -30,
    width: 120,
    height: 120,
    borderRadius: RADII.full,
    opacity: 0.6,
  },
});
