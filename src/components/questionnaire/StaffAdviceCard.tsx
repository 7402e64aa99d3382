import type { ReactElement } from 'react';
import { AppText } from '@/src/components/ui/AppText';
import { Card } from '@/src/components/ui/Card';
import { Row } from '@/src/components/ui/Stack';
import { StatusPill } from '@/src/components/ui/StatusPill';
import { STAFF_TOPICS } from '@/src/constants/questions';

export function StaffAdviceCard(): ReactElement {
  return (
    <Card>
      <AppText variant="cardTitle">On-site staff make the final decision</AppText>
      <AppText color="secondary">
        This is a first check for whole blood. Staff will also ask about:
      </AppText>
      <Row gap="sm" isWrapping>
        {STAFF_TOPICS.map((topic) => (
          <StatusPill key={topic} label={topic} tone="neutral" />
        ))}
      </Row>
    </Card>
  );
}
