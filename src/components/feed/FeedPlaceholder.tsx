import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/src/components/ui/Button';
import { MessageView } from '@/src/components/ui/MessageView';
import { SkeletonList } from '@/src/components/ui/SkeletonList';
import { FEED_LABELS } from '@/src/constants/feedLabels';
import type { FeedState } from '@/src/types/feed.types';

interface FeedPlaceholderProps {
  feed: FeedState;
  /** The empty state, for a feed that has loaded. */
  children?: ReactNode;
}

/** What a screen shows while it has no items: a skeleton, an error or the empty state. */
export function FeedPlaceholder({ feed, children }: FeedPlaceholderProps): ReactElement {
  if (feed.status === 'loading') {
    return <SkeletonList label={`Loading ${FEED_LABELS[feed.name]}`} />;
  }
  if (feed.status === 'error') {
    return (
      <MessageView
        icon="cloud-offline-outline"
        title={`We couldn’t load ${FEED_LABELS[feed.name]}`}
        message="Check your connection and try again. Once loaded, this also works offline."
      >
        <Button label="Retry" icon="refresh" onPress={feed.refreshFeed} />
      </MessageView>
    );
  }
  return <>{children}</>;
}
