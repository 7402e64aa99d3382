import { INFO_CATEGORIES, type InfoArticle, type InfoCategory } from '@dropby/feed-schema';
import { useMemo } from 'react';
import type { FeedState } from '@/src/types/feed.types';
import { useFeed } from './useFeed';

interface InfoSection {
  category: InfoCategory;
  articles: InfoArticle[];
}

function groupByCategory(articles: InfoArticle[]): InfoSection[] {
  const sortedArticles = [...articles].sort((left, right) => left.order - right.order);
  return INFO_CATEGORIES.map((category) => ({
    category,
    articles: sortedArticles.filter((article) => article.category === category),
  })).filter((section) => section.articles.length > 0);
}

export function useInfoScreen(): { feed: FeedState; sections: InfoSection[] } {
  const { feed, items } = useFeed('info');
  return { feed, sections: useMemo(() => groupByCategory(items), [items]) };
}
