import { beforeEach, describe, expect, it } from 'vitest';
import { createTestApp } from '../support/createTestApp';
import { createTestDatabase } from '../support/createTestDatabase';
import { insertEvents, insertNewsItems } from '../support/insertContent';

const { pool, deleteRows } = await createTestDatabase();

beforeEach(() => insertEvents(pool, [{ id: 'first' }]));

describe('encodings', () => {
  it.each([
    ['gzip, br', 'gzip'],
    ['identity', undefined],
    ['gzip;q=0', undefined],
    ['', undefined],
  ])('answers Accept-Encoding "%s" with Content-Encoding %s', async (acceptEncoding, expected) => {
    const response = await createTestApp(pool)
      .api.get('/events')
      .set('Accept-Encoding', acceptEncoding);

    expect(response.headers['content-encoding']).toBe(expected);
    expect(response.body).toMatchObject([{ id: 'first' }]);
  });

  it('answers HEAD with the headers of GET', async () => {
    const { api } = createTestApp(pool);
    const { headers } = await api.get('/events');

    const response = await api.head('/events').set('Accept-Encoding', 'gzip');

    expect(response.headers).toMatchObject({
      etag: headers.etag,
      'content-length': headers['content-length'],
    });
  });
});

describe('revalidation', () => {
  it('tells caches to revalidate each encoding', async () => {
    const response = await createTestApp(pool).api.get('/events');

    expect(response.headers).toMatchObject({
      'cache-control': 'no-cache',
      vary: 'Accept-Encoding',
    });
  });

  it('answers a matching ETag with 304, also with Cache-Control: no-cache', async () => {
    const { api } = createTestApp(pool);
    const { etag } = (await api.get('/events')).headers;

    const response = await api
      .get('/events')
      .set({ 'If-None-Match': etag, 'Cache-Control': 'no-cache' });

    expect(response.status).toBe(304);
  });

  it('serves a new revision a second later', async () => {
    const { api, advanceTime } = createTestApp(pool);
    const { etag } = (await api.get('/events')).headers;
    await insertEvents(pool, [{ id: 'second' }]);
    advanceTime(1000);

    const response = await api.get('/events').set('If-None-Match', etag);

    expect(response.body).toMatchObject([{ id: 'first' }, { id: 'second' }]);
  });

  it('keeps the ETag when a new revision has the same content', async () => {
    const { api, advanceTime } = createTestApp(pool);
    const { etag } = (await api.get('/events')).headers;
    await insertEvents(pool, []);
    advanceTime(1000);

    expect((await api.get('/events')).headers.etag).toBe(etag);
  });

  it('does not read the list again while its revision is unchanged', async () => {
    const { api, advanceTime } = createTestApp(pool);
    await api.get('/events');
    await deleteRows('events');
    advanceTime(59_000);

    expect((await api.get('/events')).body).toMatchObject([{ id: 'first' }]);
  });

  it('serves a scheduled news item only once it is due', async () => {
    await insertNewsItems(pool, [{ id: 'scheduled', publishedAt: '2027-01-08T12:00:30Z' }]);
    const { api, advanceTime } = createTestApp(pool);
    expect((await api.get('/news')).body).toEqual([]);

    advanceTime(60_000);

    expect((await api.get('/news')).body).toMatchObject([{ id: 'scheduled' }]);
  });
});
