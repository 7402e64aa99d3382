import { useIsFetching, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { syncFeed } from '@/src/services/feedSync';
import type {
  FeedItemTypes,
  FeedName,
  FeedSnapshot,
  FeedState,
  FeedStatus,
} from '@/src/types/feed.types';
import { useRuntime } from './useRuntime';

const NO_ITEMS: never[] = [];

export function useFeedQuery<Name extends FeedName>(
  name: Name,
): UseQueryResult<FeedSnapshot<Name>> {
  const runtime = useRuntime();
  return useQuery({ queryKey: [name], queryFn: () => syncFeed(runtime, name) });
}

export function useIsFeedSyncing(name: FeedName): boolean {
  return useIsFetching({ queryKey: [name] }) > 0;
}

function getFeedStatus(hasItems: boolean, hasFailed: boolean): FeedStatus {
  if (hasItems) {
    return hasFailed ? 'offline' : 'current';
  }
  return hasFailed ? 'error' : 'loading';
}

export function useFeed<Name extends FeedName>(
  name: Name,
): { feed: FeedState; items: FeedItemTypes[Name][] } {
  const { data: snapshot, isError, refetch } = useFeedQuery(name);
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshFeed(): void {
    setIsRefreshing(true);
    void refetch({ cancelRefetch: false }).finally(() => setIsRefreshing(false));
  }

  return {
    items: snapshot?.items ?? NO_ITEMS,
    feed: {
      name,
      status: getFeedStatus(snapshot !== undefined, isError),
      syncedAt: snapshot?.syncedAt ?? null,
      isRefreshing,
      refreshFeed,
    },
  };
}
