import type { ReactElement } from 'react';
import { ReminderSheet } from '@/app/reminders/ReminderSheet';
import { EventActionGrid } from '@/src/components/events/EventActionGrid';
import { InlineBanner } from '@/src/components/ui/InlineBanner';
import { ListRow } from '@/src/components/ui/ListRow';
import { RowGroup } from '@/src/components/ui/RowGroup';
import type { IndexedEvent } from '@/src/domain/eventIndex';
import { useDateFormatter } from '@/src/hooks/useDateFormatter';
import { useDisclosure } from '@/src/hooks/useDisclosure';
import { useEventActions } from '@/src/hooks/useEventActions';
import { useOpenLink } from '@/src/hooks/useOpenLink';
import { usePendingReminders } from '@/src/hooks/usePendingReminders';

interface EventActionSectionProps {
  indexedEvent: IndexedEvent;
  hasEnded: boolean;
}

export function EventActionSection({
  indexedEvent,
  hasEnded,
}: EventActionSectionProps): ReactElement {
  const { event } = indexedEvent;
  const { bookingUrl } = event;
  const { shareEvent, openRoute, addToCalendar } = useEventActions(indexedEvent);
  const reminder = usePendingReminders().find(({ eventId }) => eventId === event.id);
  const reminderSheet = useDisclosure();
  const { formatDateAndTime } = useDateFormatter();
  const openLink = useOpenLink();
  return (
    <>
      <EventActionGrid
        actions={[
          { icon: 'navigate-outline', label: 'Route', onPress: openRoute },
          {
            icon: reminder ? 'notifications' : 'notifications-outline',
            label: 'Reminder',
            onPress: reminderSheet.open,
          },
          { icon: 'share-social-outline', label: 'Share', onPress: shareEvent },
        ]}
      />
      {reminder && (
        <InlineBanner
          tone="success"
          icon="notifications"
          title={`Reminder set for ${formatDateAndTime(Date.parse(reminder.fireAt))}`}
        />
      )}
      {!hasEnded && (
        <RowGroup>
          {bookingUrl ? (
            <ListRow
              icon="open-outline"
              title="Book an appointment"
              onPress={() => openLink(bookingUrl)}
            />
          ) : null}
          <ListRow
            icon="calendar-outline"
            tone="information"
            title="Add to calendar"
            onPress={addToCalendar}
          />
        </RowGroup>
      )}
      {reminderSheet.isOpen && (
        <ReminderSheet event={event} reminder={reminder} onClose={reminderSheet.close} />
      )}
    </>
  );
}
