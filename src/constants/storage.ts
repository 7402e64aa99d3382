export const STORAGE_KEYS = {
  donations: 'dropby/donations',
  reminders: 'dropby/reminders',
  settings: 'dropby/settings',
  /** Followed by `<feed>/manifest` or `<feed>/chunks/<generation>/<index>`. */
  feedCachePrefix: 'dropby/cache/',
} as const;

/** Version of the donations, reminders and settings values. */
export const PERSONAL_DATA_FORMAT_VERSION = 1;
export const FEED_CACHE_FORMAT_VERSION = 1;

// Android cannot read an AsyncStorage row larger than 2 MB. A UTF-16 code unit takes at most
// 3 bytes in UTF-8, so a chunk takes at most 900 kB.
export const CACHE_CHUNK_LENGTH = 300_000;

// In UTF-16 code units. Two generations of all feeds take at most 168 MB, which leaves personal
// data the rest of the 256 MB that plugins/withAsyncStorageSize.js configures.
export const MAXIMUM_CACHED_FEED_LENGTHS = {
  events: 20_000_000,
  news: 4_000_000,
  info: 4_000_000,
} as const;
