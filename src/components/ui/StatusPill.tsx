import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '@/src/theme/metrics';
import type { Tone } from '@/src/theme/palette';
import { usePalette } from '@/src/theme/usePalette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

interface StatusPillProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function StatusPill({ label, tone, icon }: StatusPillProps): ReactElement {
  const { surface, border } = usePalette().tones[tone];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: surface, borderColor: border }]}>
      {icon && <Icon name={icon} size={12} color={tone} />}
      <AppText variant="pill" color={tone}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
    borderWidth: 0.5,
  },
});
