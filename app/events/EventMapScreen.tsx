import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { ReminderNotices } from '@/app/reminders/ReminderNotices';
import { FeedPlaceholder } from '@/src/components/feed/FeedPlaceholder';
import { TabScreenContainer } from '@/src/components/ui/ScreenContainer';
import { TwoToneTitle } from '@/src/components/ui/TwoToneTitle';
import { useFeed } from '@/src/hooks/useFeed';
import { useRuntime } from '@/src/hooks/useRuntime';
import { useScreenStyles } from '@/src/styles/useScreenStyles';
import { EventMap } from './EventMap';
import { MapFallback } from './MapFallback';

export function EventMapScreen(): ReactElement {
  const { MapCanvas } = useRuntime();
  const { feed } = useFeed('events');
  const styles = useScreenStyles();

  // The map mounts once there are events, because they determine its first region.
  if (MapCanvas && feed.syncedAt !== null) {
    return <EventMap MapCanvas={MapCanvas} feed={feed} />;
  }
  return (
    <TabScreenContainer>
      <ScrollView contentContainerStyle={styles.scrollContent}>
        <TwoToneTitle overline="Map" title="Find a drive" />
        <ReminderNotices />
        {MapCanvas ? <FeedPlaceholder feed={feed} /> : <MapFallback />}
      </ScrollView>
    </TabScreenContainer>
  );
}
