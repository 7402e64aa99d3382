import type { ReactElement } from 'react';
import { NewsCard } from '@/src/components/articles/NewsCard';
import { FeedList } from '@/src/components/feed/FeedList';
import { MessageView } from '@/src/components/ui/MessageView';
import { TwoToneTitle } from '@/src/components/ui/TwoToneTitle';
import { useNewsScreen } from '@/src/hooks/useNewsScreen';

export function NewsScreen(): ReactElement {
  const { feed, newsItems, openArticle } = useNewsScreen();
  return (
    <FeedList
      feed={feed}
      items={newsItems}
      header={<TwoToneTitle overline="Campaigns and stories" title="Latest news" />}
      emptyView={
        <MessageView
          icon="newspaper-outline"
          title="No news yet"
          message="Campaigns and stories will appear here. Pull down to check again."
        />
      }
      getItemKey={({ id }) => id}
      renderItem={({ item }) => <NewsCard newsItem={item} onPress={openArticle} />}
    />
  );
}
