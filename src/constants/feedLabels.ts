import type { FeedName } from '@/src/types/feed.types';

export const FEED_LABELS: Record<FeedName, string> = {
  events: 'the events',
  news: 'the news',
  info: 'the guide',
};
