import { createFeedCache } from '@/src/store/feedCache';
import { createFakeStorage } from '@/test/fakes/createFakeStorage';

const createSnapshot = (text, syncedAt = 1) => ({
  body: JSON.stringify([text]),
  items: [text],
  syncedAt,
});

let storage;
let cache;

const readAfterRelaunch = () => createFeedCache(storage).readSnapshot('events');

beforeEach(() => {
  storage = createFakeStorage();
  cache = createFeedCache(storage);
});

it.each([
  ['3-byte characters beyond the row limit', '献'.repeat(1_000_000)],
  ['surrogate pairs across chunk boundaries', `a${'🩸'.repeat(400_000)}`],
])('reads back %s', async (_description, text) => {
  await cache.writeSnapshot('events', createSnapshot(text));

  expect((await readAfterRelaunch()).items[0] === text).toBe(true);
});

it('keeps the previous snapshot when a write stops halfway', async () => {
  await cache.writeSnapshot('events', createSnapshot('old'));
  storage.shouldFailWrite = (key) => key.endsWith('/chunks/2/1');

  await expect(
    cache.writeSnapshot('events', createSnapshot('n'.repeat(700_000))),
  ).rejects.toThrow();

  expect(await readAfterRelaunch()).toEqual(createSnapshot('old'));
});

it('discards a snapshot with a missing chunk', async () => {
  await cache.writeSnapshot('events', createSnapshot('n'.repeat(700_000)));

  await storage.removeItem('dropby/cache/events/chunks/1/1');

  expect(await readAfterRelaunch()).toBeNull();
});

it('removes the chunks of the previous snapshot', async () => {
  await cache.writeSnapshot('events', createSnapshot('n'.repeat(700_000)));

  await cache.writeSnapshot('events', createSnapshot('new'));

  expect(await storage.getAllKeys()).toEqual([
    'dropby/cache/events/manifest',
    'dropby/cache/events/chunks/2/0',
  ]);
});

it('writes only the sync time for an unchanged body', async () => {
  await cache.writeSnapshot('events', createSnapshot('same', 1));
  storage.shouldFailWrite = (key) => key.includes('/chunks/');

  await cache.writeSnapshot('events', createSnapshot('same', 2));

  expect((await readAfterRelaunch()).syncedAt).toBe(2);
});

it('does not store a feed above its size limit', async () => {
  await cache.writeSnapshot('news', createSnapshot('n'.repeat(4_000_000)));

  expect(storage.getByteCount()).toBe(0);
});
