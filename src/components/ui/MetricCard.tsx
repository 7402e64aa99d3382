import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADII } from '@/src/theme/metrics';
import type { Tone } from '@/src/theme/palette';
import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Stack';

interface MetricCardProps {
  icon: IconName;
  tone: Tone;
  value: string;
  label: string;
}

export function MetricCard({ icon, tone, value, label }: MetricCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} size={32} />
      <Column gap="xs" accessible aria-label={`${label}: ${value}`}>
        <AppText variant="screenTitle" color={tone}>
          {value}
        </AppText>
        <AppText variant="metadata" color="secondary">
          {label}
        </AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minWidth: '45%', alignSelf: 'stretch', borderRadius: RADII.input },
});
