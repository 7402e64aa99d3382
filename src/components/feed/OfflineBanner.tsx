import type { ReactElement } from 'react';
import { InlineBanner } from '@/src/components/ui/InlineBanner';
import { getLocalDate } from '@/src/domain/calendarDate';
import { useDateFormatter } from '@/src/hooks/useDateFormatter';
import { useToday } from '@/src/hooks/useTime';
import type { FeedState } from '@/src/types/feed.types';

export function OfflineBanner({ feed }: { feed: FeedState }): ReactElement | null {
  const dateFormatter = useDateFormatter();
  const today = useToday();
  const { status, syncedAt, isRefreshing, refreshFeed } = feed;
  if (status !== 'offline' || syncedAt === null) {
    return null;
  }
  const time = dateFormatter.formatTimestamp(syncedAt, 'time');
  const date = dateFormatter.formatTimestamp(syncedAt, 'dayAndMonth');
  const updatedAt = getLocalDate(syncedAt) === today ? `at ${time}` : `${date} at ${time}`;
  return (
    <InlineBanner
      tone="warning"
      icon="cloud-offline-outline"
      title={`Offline – updated ${updatedAt}`}
      action={{ label: isRefreshing ? 'Retrying…' : 'Retry', onPress: refreshFeed }}
    />
  );
}
