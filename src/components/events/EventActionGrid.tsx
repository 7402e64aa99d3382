import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/src/components/ui/AppText';
import type { LabelledAction } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { Icon, type IconName } from '@/src/components/ui/Icon';
import { Row } from '@/src/components/ui/Stack';
import { RADII, SPACING } from '@/src/theme/metrics';

export function EventActionGrid({
  actions,
}: {
  actions: (LabelledAction & { icon: IconName })[];
}): ReactElement {
  return (
    <Row gap="sm" isWrapping>
      {actions.map(({ icon, ...action }) => (
        <Card key={action.label} action={action} isPadded={false} style={styles.action}>
          <Icon name={icon} size={22} color="accent" />
          <AppText variant="metadata">{action.label}</AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  action: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.input,
  },
});
