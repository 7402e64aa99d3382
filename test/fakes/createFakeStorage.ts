const ANDROID_ROW_LIMIT_BYTES = 2_000_000;
/** The value that plugins/withAsyncStorageSize.js configures. */
const ANDROID_TOTAL_LIMIT_BYTES = 256_000_000;

/** Stores UTF-8 in memory and enforces the limits of AsyncStorage on Android. */
export function createFakeStorage() {
  const rows = new Map();

  const storage = {
    shouldFailRead: () => false,
    shouldFailWrite: () => false,

    readValue: (key) => rows.get(key)?.toString() ?? null,
    writeValue: (key, value) => rows.set(key, Buffer.from(value)),
    getByteCount: () => [...rows.values()].reduce((total, row) => total + row.length, 0),

    async getItem(key) {
      if (storage.shouldFailRead(key) || rows.get(key)?.length > ANDROID_ROW_LIMIT_BYTES) {
        throw new Error(`Cannot read ${key}`);
      }
      return storage.readValue(key);
    },
    async setItem(key, value) {
      const addedBytes = Buffer.byteLength(value) - (rows.get(key)?.length ?? 0);
      if (
        storage.shouldFailWrite(key) ||
        storage.getByteCount() + addedBytes > ANDROID_TOTAL_LIMIT_BYTES
      ) {
        throw new Error(`Cannot write ${key}`);
      }
      storage.writeValue(key, value);
    },
    async removeItem(key) {
      rows.delete(key);
    },
    getAllKeys: async () => [...rows.keys()],
  };
  return storage;
}
