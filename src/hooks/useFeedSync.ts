import { useEffect } from 'react';
import { FEED_LABELS } from '@/src/constants/feedLabels';
import type { FeedName } from '@/src/types/feed.types';
import { showToast } from '@/src/utils/toast.utils';
import { useFeedQuery } from './useFeed';
import { useRuntime } from './useRuntime';

/**
 * Syncs the feed at launch and reports each failure. Its query observer also keeps the feed
 * syncing on resume and reconnect before the user has opened the feed's tab.
 */
export function useFeedSync(name: FeedName): void {
  const { queryClient, settingsStore } = useRuntime();
  const { refetch, errorUpdateCount } = useFeedQuery(name);

  useEffect(() => {
    void refetch({ cancelRefetch: false });
  }, [refetch]);

  useEffect(() => {
    if (errorUpdateCount === 0 || !settingsStore.getSettings().isOnboardingComplete) {
      return;
    }
    const failedQueries = queryClient
      .getQueryCache()
      .findAll({ predicate: (query) => query.state.status === 'error' });
    showToast({
      type: 'error',
      title: `We couldn’t update ${failedQueries.length > 1 ? 'the app’s content' : FEED_LABELS[name]}`,
      message: 'Check your connection.',
      action: {
        label: 'Retry',
        onPress: () => void queryClient.refetchQueries({}, { cancelRefetch: false }),
      },
    });
  }, [errorUpdateCount, name, queryClient, settingsStore]);
}
