import type { ReactElement } from 'react';
import { EventHero } from '@/src/components/events/EventHero';
import { MiniMap } from '@/src/components/events/MiniMap';
import { OtherDates } from '@/src/components/events/OtherDates';
import { AppText } from '@/src/components/ui/AppText';
import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { IconButton } from '@/src/components/ui/IconButton';
import { InlineBanner } from '@/src/components/ui/InlineBanner';
import { ScreenContainer } from '@/src/components/ui/ScreenContainer';
import { Section } from '@/src/components/ui/Section';
import { Column } from '@/src/components/ui/Stack';
import { StackHeader } from '@/src/components/ui/StackHeader';
import type { EventIndex, IndexedEvent } from '@/src/domain/eventIndex';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useDateFormatter } from '@/src/hooks/useDateFormatter';
import { useEventDetails } from '@/src/hooks/useEventDetails';
import { useRuntime } from '@/src/hooks/useRuntime';
import { EventActionSection } from './EventActionSection';

interface EventDetailsProps {
  index: EventIndex;
  indexedEvent: IndexedEvent;
}

export function EventDetails({ index, indexedEvent }: EventDetailsProps): ReactElement {
  const { event } = indexedEvent;
  const {
    now,
    distanceText,
    laterEligibleDate,
    donation,
    otherEvents,
    isFavourite,
    toggleFavourite,
  } = useEventDetails(index, indexedEvent);
  const { MapCanvas } = useRuntime();
  const { formatCalendarDate } = useDateFormatter();
  const navigation = useAppNavigation();

  const favouriteButton = (
    <IconButton
      icon={isFavourite ? 'heart' : 'heart-outline'}
      color={isFavourite ? 'accent' : 'primary'}
      label="Favourite site"
      isSelected={isFavourite}
      onPress={toggleFavourite}
    />
  );

  const footer = donation ? (
    <InlineBanner
      tone="success"
      icon="checkmark-circle"
      title="You donated here"
      action={{
        label: 'View',
        onPress: () => navigation.navigate('DonationForm', { donationId: donation.id }),
      }}
    />
  ) : (
    <Button
      label="I donated"
      icon="water"
      haptic="medium"
      onPress={() => navigation.navigate('DonationForm', { eventId: event.id })}
    />
  );

  return (
    <ScreenContainer
      header={<StackHeader title="Blood drive" trailingElement={favouriteButton} />}
      footer={footer}
    >
      <Column>
        <EventHero indexedEvent={indexedEvent} distanceText={distanceText} now={now} />
        {laterEligibleDate !== null && (
          <InlineBanner
            tone="warning"
            icon="hourglass-outline"
            title="This drive is before your next eligible date"
            message={`You may donate again from ${formatCalendarDate(laterEligibleDate)}.`}
          />
        )}
        <EventActionSection indexedEvent={indexedEvent} hasEnded={indexedEvent.endTime <= now} />
      </Column>
      {event.note ? (
        <Section title="From the organizer">
          <Card>
            <AppText selectable>{event.note}</AppText>
          </Card>
        </Section>
      ) : null}
      {MapCanvas && <MiniMap MapCanvas={MapCanvas} indexedEvent={indexedEvent} />}
      {otherEvents.length > 0 && (
        <OtherDates
          events={otherEvents}
          onPress={(eventId) => navigation.push('EventDetails', { eventId })}
        />
      )}
    </ScreenContainer>
  );
}
