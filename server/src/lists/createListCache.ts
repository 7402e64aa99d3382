import { setTimeout as sleep } from 'node:timers/promises';
import type { ApiDependencies } from '../api.types';
import type { ContentKind } from '../contentKinds';
import { MINUTE_MS } from '../durations';
import { formatErrorMessage } from '../formatErrorMessage';
import { selectRevision } from '../queries/content';
import { type ListSnapshot, loadListSnapshot } from './loadListSnapshot';

interface ListCache {
  /** Rejects only while the list has never been loaded. */
  getSnapshot(): Promise<ListSnapshot>;
}

const REVISION_CHECK_INTERVAL_MS = 1000;
/** How long requests wait for a refresh before they get the previous snapshot. */
const REFRESH_WAIT_TIMEOUT_MS = 1500;

/** Loads the list at once, and checks its revision when a request finds the last check too old. */
export function createListCache(
  kind: ContentKind,
  { pool, logger, getCurrentTime }: ApiDependencies,
): ListCache {
  let cached: { version: string; snapshot: ListSnapshot } | undefined;
  let lastError: unknown;
  let lastCheckTime = 0;
  let pendingRefresh: { completion: Promise<void>; completionOrTimeout: Promise<void> } | undefined;

  async function refreshSnapshot(now: number): Promise<void> {
    try {
      // The revision is read first, so an import between the two queries causes another refresh.
      // The minute is part of the version because events expire and news items become due.
      const version = `${await selectRevision(pool, kind)}/${Math.floor(now / MINUTE_MS)}`;
      if (version !== cached?.version) {
        cached = { version, snapshot: await loadListSnapshot(pool, kind, new Date(now)) };
      }
      if (lastError) {
        logger.info({ kind }, 'List refresh recovered');
      }
      lastError = undefined;
    } catch (error) {
      if (!lastError) {
        logger.warn({ kind }, `List refresh failed: ${formatErrorMessage(error)}`);
      }
      lastError = error;
    } finally {
      pendingRefresh = undefined;
    }
  }

  function startRefresh(): void {
    lastCheckTime = getCurrentTime();
    const completion = refreshSnapshot(lastCheckTime);
    const timeout = sleep(REFRESH_WAIT_TIMEOUT_MS, undefined, { ref: false });
    pendingRefresh = { completion, completionOrTimeout: Promise.race([completion, timeout]) };
  }

  async function getSnapshot(): Promise<ListSnapshot> {
    // The absolute value covers a system clock that was set back.
    const isCheckDue = Math.abs(getCurrentTime() - lastCheckTime) >= REVISION_CHECK_INTERVAL_MS;
    if (isCheckDue && !pendingRefresh) {
      startRefresh();
    }
    await (cached ? pendingRefresh?.completionOrTimeout : pendingRefresh?.completion);
    if (!cached) {
      throw lastError;
    }
    return cached.snapshot;
  }

  startRefresh();
  return { getSnapshot };
}
