import type { ReactElement } from 'react';
import { ArticleLayout } from '@/src/components/articles/ArticleLayout';
import { MissingItemScreen } from '@/src/components/feed/MissingItemScreen';
import { ActionRow } from '@/src/components/ui/ActionRow';
import { INFO_CATEGORY_DETAILS } from '@/src/constants/infoCategories';
import { useFeed } from '@/src/hooks/useFeed';
import { useOpenMap } from '@/src/hooks/useOpenMap';
import type { ScreenProps } from '@/src/types/navigation.types';

export function InfoArticleScreen({ route }: ScreenProps<'InfoArticle'>): ReactElement {
  const { feed, items } = useFeed('info');
  const openMap = useOpenMap();
  const article = items.find(({ id }) => id === route.params.articleId);
  if (!article) {
    return <MissingItemScreen feed={feed} itemName="article" />;
  }
  return (
    <ArticleLayout
      headerTitle="Guide"
      overline={INFO_CATEGORY_DETAILS[article.category].title}
      article={article}
    >
      <ActionRow
        icon="map-outline"
        label="Find an event"
        description="See the drives near you."
        onPress={openMap}
      />
    </ArticleLayout>
  );
}
