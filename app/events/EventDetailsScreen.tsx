import { type ReactElement, useMemo } from 'react';
import { MissingItemScreen } from '@/src/components/feed/MissingItemScreen';
import { findEvent } from '@/src/domain/eventIndex';
import { useEventIndex } from '@/src/hooks/useEventIndex';
import type { ScreenProps } from '@/src/types/navigation.types';
import { EventDetails } from './EventDetails';

export function EventDetailsScreen({ route }: ScreenProps<'EventDetails'>): ReactElement {
  const { eventId } = route.params;
  const { feed, index } = useEventIndex();
  const indexedEvent = useMemo(() => findEvent(index, eventId), [index, eventId]);
  if (!indexedEvent) {
    return <MissingItemScreen feed={feed} itemName="event" />;
  }
  return <EventDetails key={eventId} index={index} indexedEvent={indexedEvent} />;
}
