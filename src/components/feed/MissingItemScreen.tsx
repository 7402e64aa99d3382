import type { ReactElement } from 'react';
import { Button } from '@/src/components/ui/Button';
import { MessageView } from '@/src/components/ui/MessageView';
import { ScreenContainer } from '@/src/components/ui/ScreenContainer';
import { StackHeader } from '@/src/components/ui/StackHeader';
import { useIsFeedSyncing } from '@/src/hooks/useFeed';
import type { FeedState } from '@/src/types/feed.types';
import { FeedPlaceholder } from './FeedPlaceholder';
import { OfflineBanner } from './OfflineBanner';

interface MissingItemScreenProps {
  feed: FeedState;
  itemName: 'event' | 'article';
}

/** Replaces a detail screen whose item is not in the feed. */
export function MissingItemScreen({ feed, itemName }: MissingItemScreenProps): ReactElement {
  // A link can refer to an item that the running sync is about to deliver.
  const status = useIsFeedSyncing(feed.name) ? 'loading' : feed.status;
  return (
    <ScreenContainer
      header={<StackHeader title={itemName === 'event' ? 'Blood drive' : 'Article'} />}
    >
      <OfflineBanner feed={feed} />
      <FeedPlaceholder feed={{ ...feed, status }}>
        <MessageView
          icon="help-circle-outline"
          title={`This ${itemName} isn’t listed`}
          message="It may be out of date, or the organizer may have removed it."
        >
          <Button label="Check again" onPress={feed.refreshFeed} />
        </MessageView>
      </FeedPlaceholder>
    </ScreenContainer>
  );
}
