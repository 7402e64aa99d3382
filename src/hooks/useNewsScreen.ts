import type { NewsItem } from '@dropby/feed-schema';
import { useCallback, useMemo } from 'react';
import type { FeedState } from '@/src/types/feed.types';
import { useAppNavigation } from './useAppNavigation';
import { useFeed } from './useFeed';

interface NewsScreenState {
  feed: FeedState;
  /** Newest first. */
  newsItems: NewsItem[];
  openArticle(newsItemId: string): void;
}

export function useNewsScreen(): NewsScreenState {
  const { feed, items } = useFeed('news');
  const navigation = useAppNavigation();
  return {
    feed,
    newsItems: useMemo(
      () =>
        [...items].sort(
          (left, right) => Date.parse(right.publishedAt) - Date.parse(left.publishedAt),
        ),
      [items],
    ),
    openArticle: useCallback(
      (newsItemId: string) => navigation.navigate('NewsArticle', { newsItemId }),
      [navigation],
    ),
  };
}
