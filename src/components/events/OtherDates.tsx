import type { ReactElement } from 'react';
import { ExpandableRowGroup } from '@/src/components/ui/ExpandableRowGroup';
import { ListRow } from '@/src/components/ui/ListRow';
import { Section } from '@/src/components/ui/Section';
import type { IndexedEvent } from '@/src/domain/eventIndex';
import { useDateFormatter } from '@/src/hooks/useDateFormatter';

interface OtherDatesProps {
  events: IndexedEvent[];
  onPress(eventId: string): void;
}

export function OtherDates({ events, onPress }: OtherDatesProps): ReactElement {
  const { formatEventDate, formatEventHours } = useDateFormatter();
  return (
    <Section title="Other dates at this site">
      <ExpandableRowGroup
        items={events}
        initialCount={3}
        renderRow={({ event }) => (
          <ListRow
            key={event.id}
            icon="calendar-outline"
            tone="neutral"
            title={formatEventDate(event, 'fullDate')}
            description={formatEventHours(event)}
            onPress={() => onPress(event.id)}
          />
        )}
      />
    </Section>
  );
}
