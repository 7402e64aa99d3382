import { Mutex } from 'async-mutex';
import { z } from 'zod';
import {
  CACHE_CHUNK_LENGTH,
  FEED_CACHE_FORMAT_VERSION,
  MAXIMUM_CACHED_FEED_LENGTHS,
  STORAGE_KEYS,
} from '@/src/constants/storage';
import type { FeedName, FeedSnapshot } from '@/src/types/feed.types';
import type { KeyValueStorage } from '@/src/types/storage.types';
import { splitText } from '@/src/utils/text.utils';

const manifestSchema = z.object({
  version: z.literal(FEED_CACHE_FORMAT_VERSION),
  generation: z.int(),
  chunkCount: z.int(),
  bodyLength: z.int(),
  syncedAt: z.number(),
});

type Manifest = z.infer<typeof manifestSchema>;

export interface FeedCache {
  /** Resolves with null when the cache is absent, incomplete or unreadable. */
  readSnapshot<Name extends FeedName>(name: Name): Promise<FeedSnapshot<Name> | null>;
  /** An interrupted or failed write leaves the previous snapshot readable. */
  writeSnapshot<Name extends FeedName>(name: Name, snapshot: FeedSnapshot<Name>): Promise<void>;
}

const getFeedPrefix = (name: FeedName): string => `${STORAGE_KEYS.feedCachePrefix}${name}/`;
const getManifestKey = (name: FeedName): string => `${getFeedPrefix(name)}manifest`;

function getChunkKeys(name: FeedName, { generation, chunkCount }: Manifest): string[] {
  const prefix = `${getFeedPrefix(name)}chunks/${generation}/`;
  return Array.from({ length: chunkCount }, (_, chunkIndex) => `${prefix}${chunkIndex}`);
}

/** Stores each response body as chunks, followed by a manifest that commits them. */
export function createFeedCache(storage: KeyValueStorage): FeedCache {
  const mutex = new Mutex();
  const storedFeeds = new Map<FeedName, { manifest: Manifest; body: string }>();

  async function removeUnusedKeys(name: FeedName): Promise<void> {
    const manifest = storedFeeds.get(name)?.manifest;
    const usedKeys = manifest ? [getManifestKey(name), ...getChunkKeys(name, manifest)] : [];
    for (const key of await storage.getAllKeys()) {
      if (key.startsWith(getFeedPrefix(name)) && !usedKeys.includes(key)) {
        await storage.removeItem(key);
      }
    }
  }

  async function writeChunks(name: FeedName, body: string, syncedAt: number): Promise<Manifest> {
    await removeUnusedKeys(name);
    const chunks = splitText(body, CACHE_CHUNK_LENGTH);
    const manifest: Manifest = {
      version: FEED_CACHE_FORMAT_VERSION,
      generation: (storedFeeds.get(name)?.manifest.generation ?? 0) + 1,
      chunkCount: chunks.length,
      bodyLength: body.length,
      syncedAt,
    };
    // One write at a time, so that a donation write waits for one chunk at most.
    for (const [chunkIndex, key] of getChunkKeys(name, manifest).entries()) {
      await storage.setItem(key, chunks[chunkIndex]!);
    }
    return manifest;
  }

  return {
    async readSnapshot(name) {
      try {
        const manifestText = await storage.getItem(getManifestKey(name));
        if (manifestText === null) {
          return null;
        }
        const manifest = manifestSchema.parse(JSON.parse(manifestText));
        const chunkKeys = getChunkKeys(name, manifest);
        const body = (await Promise.all(chunkKeys.map((key) => storage.getItem(key)))).join('');
        if (body.length !== manifest.bodyLength) {
          return null;
        }
        // The items were validated when the response arrived.
        const items = JSON.parse(body);
        storedFeeds.set(name, { manifest, body });
        return { body, items, syncedAt: manifest.syncedAt };
      } catch {
        return null;
      }
    },

    writeSnapshot: (name, { body, syncedAt }) =>
      mutex.runExclusive(async () => {
        if (body.length > MAXIMUM_CACHED_FEED_LENGTHS[name]) {
          return;
        }
        const storedFeed = storedFeeds.get(name);
        const manifest =
          storedFeed?.body === body
            ? { ...storedFeed.manifest, syncedAt }
            : await writeChunks(name, body, syncedAt);
        await storage.setItem(getManifestKey(name), JSON.stringify(manifest));
        storedFeeds.set(name, { manifest, body });
        await removeUnusedKeys(name);
      }),
  };
}
