import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { ReminderNotices } from '@/app/reminders/ReminderNotices';
import { OfflineBanner } from '@/src/components/feed/OfflineBanner';
import { InlineBanner } from '@/src/components/ui/InlineBanner';
import { useActiveFilters } from '@/src/hooks/useActiveFilters';
import { useEventMapStyles } from '@/src/styles/useEventMapStyles';
import type { FeedState } from '@/src/types/feed.types';
import { SearchBar } from './SearchBar';
import { SearchSummary } from './SearchSummary';

/** The search panel and the banners over the top of the map. */
export function MapControls({
  feed,
  hasEvents,
}: {
  feed: FeedState;
  hasEvents: boolean;
}): ReactElement {
  const { filterLabels, resetFilters } = useActiveFilters();
  const styles = useEventMapStyles();
  const hasFilters = filterLabels.length > 0;
  return (
    <View style={styles.controls}>
      <View style={styles.panel}>
        <SearchBar />
        <View style={styles.summary}>
          <SearchSummary />
        </View>
      </View>
      <ScrollView style={styles.banners} contentContainerStyle={styles.scrollContent}>
        <OfflineBanner feed={feed} />
        <ReminderNotices />
        {!hasEvents && (
          <InlineBanner
            tone="information"
            icon="search-outline"
            title={hasFilters ? 'No events match your filters' : 'No upcoming events'}
            action={
              hasFilters
                ? { label: 'Reset filters', onPress: resetFilters }
                : { label: 'Check again', onPress: feed.refreshFeed }
            }
          />
        )}
      </ScrollView>
    </View>
  );
}
