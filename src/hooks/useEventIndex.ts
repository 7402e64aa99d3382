import { createEventIndex, type EventIndex } from '@/src/domain/eventIndex';
import type { FeedState } from '@/src/types/feed.types';
import { memoizeByIdentity } from '@/src/utils/memoize.utils';
import { useFeed } from './useFeed';

// All screens share one index per feed.
const getEventIndex = memoizeByIdentity(createEventIndex);

export function useEventIndex(): { feed: FeedState; index: EventIndex } {
  const { feed, items } = useFeed('events');
  return { feed, index: getEventIndex(items) };
}
