import type { DonationEvent, GeocodeResult, InfoArticle, NewsItem } from '@dropby/feed-schema';

export const FEED_NAMES = ['events', 'news', 'info'] as const;

export type FeedName = (typeof FEED_NAMES)[number];

export interface FeedItemTypes {
  events: DonationEvent;
  news: NewsItem;
  info: InfoArticle;
}

export interface FeedContent<Name extends FeedName> {
  /** The response text that `items` was parsed from. */
  body: string;
  items: FeedItemTypes[Name][];
}

export interface FeedSnapshot<Name extends FeedName> extends FeedContent<Name> {
  /** Timestamp of the last successful sync. */
  syncedAt: number;
}

export interface FeedClient {
  /** Resolves with `previousContent` itself when the response body is unchanged. */
  fetchFeed<Name extends FeedName>(
    name: Name,
    previousContent?: FeedContent<Name>,
  ): Promise<FeedContent<Name>>;
  /** Resolves with null when nothing matches `query`. */
  geocodeQuery(query: string): Promise<GeocodeResult | null>;
}

/** `offline`: the last sync failed and cached items are shown. `error`: there are none. */
export type FeedStatus = 'loading' | 'error' | 'offline' | 'current';

export interface FeedState {
  name: FeedName;
  status: FeedStatus;
  syncedAt: number | null;
  /** True only during a sync that the user started. */
  isRefreshing: boolean;
  refreshFeed(): void;
}
