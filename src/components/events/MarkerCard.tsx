import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { AppText } from '@/src/components/ui/AppText';
import { IconButton } from '@/src/components/ui/IconButton';
import { Row } from '@/src/components/ui/Stack';
import type { Origin } from '@/src/domain/distance';
import type { IndexedEvent } from '@/src/domain/eventIndex';
import type { SelectionContext } from '@/src/domain/eventSelection';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useEventMapStyles } from '@/src/styles/useEventMapStyles';
import { formatCount } from '@/src/utils/text.utils';
import { EventCard } from './EventCard';

interface MarkerCardProps {
  events: IndexedEvent[];
  origin: Origin | null;
  context: SelectionContext;
  onEventPress(eventId: string): void;
  onClose(): void;
}

/** Lists the events of the tapped marker. */
export function MarkerCard({
  events,
  origin,
  context,
  onEventPress,
  onClose,
}: MarkerCardProps): ReactElement {
  const styles = useEventMapStyles();
  const title = `${formatCount(events.length, 'event')} here`;
  useAnnouncement(title);
  return (
    <View style={[styles.panel, styles.bottomPanel, styles.markerCard]}>
      <Row style={styles.markerCardHeader}>
        <AppText role="heading" variant="overline" color="secondary">
          {title}
        </AppText>
        <IconButton variant="plain" icon="close" label="Close" onPress={onClose} />
      </Row>
      <FlatList
        data={events}
        keyExtractor={({ event }) => event.id}
        contentContainerStyle={styles.scrollContent}
        renderItem={({ item }) => (
          <EventCard indexedEvent={item} origin={origin} context={context} onPress={onEventPress} />
        )}
      />
    </View>
  );
}
