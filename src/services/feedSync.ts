import type { DonationEvent } from '@dropby/feed-schema';
import { FEED_NAMES, type FeedName, type FeedSnapshot } from '@/src/types/feed.types';
import { runInBackground } from '@/src/utils/background.utils';
import { reconcileReminders } from './reconcileReminders';
import type { Runtime } from './runtime';

/** Copies the stored feeds into the query cache. */
export async function restoreCachedFeeds({ feedCache, queryClient }: Runtime): Promise<void> {
  await Promise.all(
    FEED_NAMES.map(async (name) => {
      const snapshot = await feedCache.readSnapshot(name);
      if (snapshot) {
        // `updatedAt` 0 marks data that has not been synced since launch.
        queryClient.setQueryData([name], snapshot, { updatedAt: 0 });
      }
    }),
  );
}

/** Rejects, without touching the cache, unless the response is a valid feed. */
export async function syncFeed<Name extends FeedName>(
  runtime: Runtime,
  name: Name,
): Promise<FeedSnapshot<Name>> {
  const { feedClient, feedCache, queryClient, clock } = runtime;
  const previousSnapshot = queryClient.getQueryData<FeedSnapshot<Name>>([name]);
  const { body, items } = await feedClient.fetchFeed(name, previousSnapshot);
  const snapshot = { body, items, syncedAt: clock.getTime() };
  runInBackground(`cache ${name}`, feedCache.writeSnapshot(name, snapshot));
  if (name === 'events') {
    const events = items as DonationEvent[];
    runInBackground('reconcile reminders', reconcileReminders(runtime, events));
  }
  return snapshot;
}
