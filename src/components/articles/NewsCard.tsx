import type { NewsItem } from '@dropby/feed-schema';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/src/components/ui/AppText';
import { Card } from '@/src/components/ui/Card';
import { IconLabel } from '@/src/components/ui/IconLabel';
import { Column } from '@/src/components/ui/Stack';
import { useDateFormatter } from '@/src/hooks/useDateFormatter';
import { SPACING } from '@/src/theme/metrics';
import { joinNonEmpty } from '@/src/utils/text.utils';
import { CoverImage } from './CoverImage';

interface NewsCardProps {
  newsItem: NewsItem;
  onPress(newsItemId: string): void;
}

export const NewsCard = memo(function NewsCard({ newsItem, onPress }: NewsCardProps): ReactElement {
  const { id, title, summary, imageUrl, publishedAt } = newsItem;
  const date = useDateFormatter().formatTimestamp(Date.parse(publishedAt), 'date');
  return (
    <Card
      isPadded={false}
      action={{ label: joinNonEmpty([title, date, summary], ', '), onPress: () => onPress(id) }}
    >
      <CoverImage url={imageUrl} height={imageUrl ? 140 : 88} />
      <Column gap="sm" style={styles.body}>
        <AppText variant="heading">{title}</AppText>
        {summary ? (
          <AppText color="secondary" numberOfLines={3}>
            {summary}
          </AppText>
        ) : null}
        <IconLabel icon="calendar-outline" text={date} />
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  body: { padding: SPACING.lg },
});
