import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '@/src/theme/metrics';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap = 'md', isFlexible, style, ...viewProps }: StackProps): ReactElement {
  return (
    <View style={[{ gap: SPACING[gap] }, isFlexible && styles.flexible, style]} {...viewProps} />
  );
}

export function Row({
  isWrapping,
  style,
  ...stackProps
}: StackProps & { isWrapping?: boolean }): ReactElement {
  return <Column style={[styles.row, isWrapping && styles.wrapping, style]} {...stackProps} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
