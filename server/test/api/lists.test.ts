import { describe, expect, it } from 'vitest';
import { createTestApp } from '../support/createTestApp';
import { createTestDatabase } from '../support/createTestDatabase';
import { insertEvents, insertInfoArticles, insertNewsItems } from '../support/insertContent';

const { pool } = await createTestDatabase();

async function fetchList(path) {
  return (await createTestApp(pool).api.get(path).expect(200)).body;
}

async function fetchIds(path) {
  return (await fetchList(path)).map((record) => record.id);
}

describe('GET /events', () => {
  const event = {
    id: 'e41',
    siteName: 'City Hall Drive',
    address: '1 Main St',
    town: 'Springfield',
    lat: 0,
    lng: 8.54,
    startsAt: '2027-06-12T09:00:00Z',
    endsAt: '2027-06-12T15:00:00Z',
    note: null,
    updatedAt: '2027-01-01T08:00:00Z',
  };

  it('serves a null note and omits the unset optional fields', async () => {
    await insertEvents(pool, [event]);

    expect(await fetchList('/events')).toEqual([event]);
  });

  it('serves the optional fields that are set', async () => {
    const completeEvent = {
      ...event,
      note: 'Bring "photo" ID\n',
      timeZone: 'Europe/Zurich',
      bookingUrl: 'https://example.org/book',
      isLocationApproximate: true,
    };
    await insertEvents(pool, [completeEvent]);

    expect(await fetchList('/events')).toEqual([completeEvent]);
  });

  it('sorts by start', async () => {
    await insertEvents(pool, [
      { id: 'a-later', startsAt: '2027-02-02T09:00:00Z' },
      { id: 'b-earlier', startsAt: '2027-02-01T09:00:00Z' },
    ]);

    expect(await fetchIds('/events')).toEqual(['b-earlier', 'a-later']);
  });

  it('omits events that ended more than 7 days ago', async () => {
    await insertEvents(pool, [
      { id: 'expired', startsAt: '2027-01-01T09:00:00Z', endsAt: '2027-01-01T11:59:59Z' },
      { id: 'recent', startsAt: '2027-01-01T09:00:00Z', endsAt: '2027-01-01T12:00:00Z' },
    ]);

    expect(await fetchIds('/events')).toEqual(['recent']);
  });

  it.each([0, 1000, 1001])('serves all of %i events', async (eventCount) => {
    await insertEvents(pool, Array(eventCount).fill({}));

    expect(await fetchList('/events')).toHaveLength(eventCount);
  });
});

describe('GET /news', () => {
  it('serves the fields of a news item', async () => {
    const item = {
      id: 'n1',
      title: 'Winter appeal',
      summary: 'Stocks are low.',
      bodyHtml: '<p>Please donate.</p>',
      imageUrl: 'https://example.org/appeal.jpg',
      publishedAt: '2027-01-05T10:00:00Z',
    };
    await insertNewsItems(pool, [item]);

    expect(await fetchList('/news')).toEqual([item]);
  });

  it('serves the newest 100 items, newest first', async () => {
    const items = Array.from({ length: 101 }, (_, index) => ({
      publishedAt: new Date(Date.UTC(2027, 0, 1, index)).toISOString(),
    }));
    await insertNewsItems(pool, items);

    const ids = await fetchIds('/news');

    expect([ids.length, ids[0], ids.at(-1)]).toEqual([100, 'news-100', 'news-1']);
  });
});

describe('GET /info', () => {
  it('serves the fields of an article', async () => {
    const article = { id: 'i1', category: 'day', title: 'ID', bodyHtml: '<p>ID</p>', order: 3 };
    await insertInfoArticles(pool, [article]);

    expect(await fetchList('/info')).toEqual([article]);
  });

  it('sorts by category in display order, then by order', async () => {
    await insertInfoArticles(pool, [
      { id: 'after-1', category: 'after', order: 1 },
      { id: 'day-10', category: 'day', order: 10 },
      { id: 'day-2', category: 'day', order: 2 },
    ]);

    expect(await fetchIds('/info')).toEqual(['day-2', 'day-10', 'after-1']);
  });
});

describe('?since=', () => {
  it.each([
    ['events', insertEvents],
    ['news', insertNewsItems],
    ['info', insertInfoArticles],
  ])('serves only the changed records of /%s', async (kind, insertRecords) => {
    await insertRecords(pool, [
      { id: 'a-Zürich-🩸', updatedAt: '2027-01-02T00:00:00Z' },
      { id: 'b-Genève', updatedAt: '2027-01-04T00:00:00Z' },
    ]);

    expect(await fetchIds(`/${kind}?since=2027-01-03T00:00:00Z`)).toEqual(['b-Genève']);
  });

  it('excludes a record when since is its served updatedAt', async () => {
    await insertEvents(pool, [{ updatedAt: '2027-01-02T00:00:00.750Z' }]);

    expect(await fetchIds('/events?since=2027-01-02T00:00:00Z')).toEqual([]);
  });

  it('includes a scheduled news item that was published after since', async () => {
    await insertNewsItems(pool, [
      { id: 'scheduled', updatedAt: '2027-01-02T00:00:00Z', publishedAt: '2027-01-04T00:00:00Z' },
    ]);

    expect(await fetchIds('/news?since=2027-01-03T00:00:00Z')).toEqual(['scheduled']);
  });

  it.each(['%2B01:00', '+01:00'])('reads the offset %s', async (offset) => {
    await insertEvents(pool, [{ id: 'changed', updatedAt: '2027-01-02T11:30:00Z' }]);

    expect(await fetchIds(`/events?since=2027-01-02T12:00:00${offset}`)).toEqual(['changed']);
  });

  it.each(['yesterday', '', '2027-01-02T12:00:00', '2027-02-30T00:00:00Z'])(
    'answers 400 for "%s"',
    async (since) => {
      const response = await createTestApp(pool).api.get('/events').query({ since });

      expect(response.status).toBe(400);
      expect(response.body.error).toMatch(new RegExp(`^Invalid since: .* received "${since}"$`));
    },
  );
});
