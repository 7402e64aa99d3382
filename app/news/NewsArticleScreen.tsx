import type { ReactElement } from 'react';
import { ArticleLayout } from '@/src/components/articles/ArticleLayout';
import { CoverImage } from '@/src/components/articles/CoverImage';
import { MissingItemScreen } from '@/src/components/feed/MissingItemScreen';
import { Card } from '@/src/components/ui/Card';
import { useDateFormatter } from '@/src/hooks/useDateFormatter';
import { useFeed } from '@/src/hooks/useFeed';
import type { ScreenProps } from '@/src/types/navigation.types';

export function NewsArticleScreen({ route }: ScreenProps<'NewsArticle'>): ReactElement {
  const { feed, items } = useFeed('news');
  const { formatTimestamp } = useDateFormatter();
  const newsItem = items.find(({ id }) => id === route.params.newsItemId);
  if (!newsItem) {
    return <MissingItemScreen feed={feed} itemName="article" />;
  }
  const { imageUrl, bodyHtml, publishedAt } = newsItem;
  // Feeds often use the body's first image as the item's image.
  const hasSeparateImage = Boolean(
    imageUrl && !bodyHtml.includes(imageUrl.replaceAll('&', '&amp;')),
  );
  return (
    <ArticleLayout
      headerTitle="News"
      overline={formatTimestamp(Date.parse(publishedAt), 'date')}
      article={newsItem}
      cover={
        hasSeparateImage && (
          <Card isPadded={false}>
            <CoverImage url={imageUrl} height={180} />
          </Card>
        )
      }
    />
  );
}
