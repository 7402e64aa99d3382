import type { ReactElement } from 'react';
import { ReminderNotices } from '@/app/reminders/ReminderNotices';
import { EventCard } from '@/src/components/events/EventCard';
import { FeedList } from '@/src/components/feed/FeedList';
import { Button } from '@/src/components/ui/Button';
import { ChipGroup } from '@/src/components/ui/ChipGroup';
import { IconButton } from '@/src/components/ui/IconButton';
import { InlineBanner } from '@/src/components/ui/InlineBanner';
import { MessageView } from '@/src/components/ui/MessageView';
import { Column, Row } from '@/src/components/ui/Stack';
import { TwoToneTitle } from '@/src/components/ui/TwoToneTitle';
import { SORT_OPTIONS } from '@/src/constants/options';
import { useActiveFilters } from '@/src/hooks/useActiveFilters';
import { useEventListScreen } from '@/src/hooks/useEventListScreen';
import { useLocateDevice } from '@/src/hooks/useLocateDevice';
import { useOpenEvent } from '@/src/hooks/useOpenEvent';
import { formatCount } from '@/src/utils/text.utils';
import { SearchBar } from './SearchBar';
import { SearchSummary } from './SearchSummary';

export function EventListScreen(): ReactElement {
  const { feed, events, context, origin, sortBy, changeSort } = useEventListScreen();
  const { filterLabels, resetFilters } = useActiveFilters();
  const locateDevice = useLocateDevice();
  const openEvent = useOpenEvent();

  const header = (
    <>
      <Row>
        <Column isFlexible>
          <TwoToneTitle
            overline={events.length > 0 ? formatCount(events.length, 'event') : 'Events'}
            title="Blood drives"
          />
        </Column>
        <IconButton
          icon="locate"
          label="My location"
          isPending={locateDevice.isPending}
          onPress={locateDevice.run}
        />
      </Row>
      <SearchBar />
      <SearchSummary />
      <ChipGroup
        label="Sort"
        options={SORT_OPTIONS}
        selectedValue={sortBy}
        isOptionDisabled={(value) => value === 'distance' && !origin}
        onSelect={changeSort}
      />
      {!origin && events.length > 0 && (
        <InlineBanner
          tone="information"
          icon="navigate-outline"
          title="See what’s near you"
          message="Search for a town or use your location to sort and filter by distance."
        />
      )}
      <ReminderNotices />
    </>
  );

  const emptyView =
    filterLabels.length > 0 ? (
      <MessageView
        icon="search-outline"
        title="No events match your filters"
        message="Try a longer distance or more days."
      >
        <Button label="Reset filters" onPress={resetFilters} />
      </MessageView>
    ) : (
      <MessageView
        icon="calendar-outline"
        title="No upcoming events"
        message="New drives appear here as soon as they are published."
      >
        <Button label="Check again" isPending={feed.isRefreshing} onPress={feed.refreshFeed} />
      </MessageView>
    );

  return (
    <FeedList
      feed={feed}
      items={events}
      header={header}
      emptyView={emptyView}
      getItemKey={({ event }) => event.id}
      renderItem={({ item }) => (
        <EventCard indexedEvent={item} origin={origin} context={context} onPress={openEvent} />
      )}
    />
  );
}
