import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { createPool } from '../../src/database/createPool';
import { createTestApp } from '../support/createTestApp';
import { createTestDatabase } from '../support/createTestDatabase';
import { loadGeocoderData } from '../support/geocoderData';

const { url, pool } = await createTestDatabase();

beforeAll(() => loadGeocoderData(pool));

describe('GET /geocode', () => {
  it('returns the match in the default country', async () => {
    const response = await createTestApp(pool, { defaultCountryCode: 'CH' }).api.get(
      '/geocode?q=Baden',
    );

    expect(response.body).toEqual({ lat: 47.47, lng: 8.31, label: 'Baden, Aargau, Switzerland' });
  });

  it('answers 404 without a match', async () => {
    const response = await createTestApp(pool).api.get(`/geocode?q=${'x'.repeat(200)}`);

    expect(response.status).toBe(404);
  });

  it.each([
    ['missing', '', 'expected exactly one value'],
    ['repeated', 'q=Baden&q=Wien', 'expected exactly one value'],
    ['empty', 'q=%20', 'expected a town, postal code or address'],
    ['too long', `q=${'x'.repeat(201)}`, 'expected at most 200 characters'],
    ['not printable', 'q=Baden%00', 'expected no control characters'],
  ])('answers 400 when q is %s', async (_name, query, expectedMessage) => {
    const response = await createTestApp(pool).api.get(`/geocode?${query}`);

    expect(response.status).toBe(400);
    expect(response.body).toEqual({ error: `Invalid q: ${expectedMessage}` });
  });

  it('logs neither q nor the client address', async () => {
    const { api, logLines } = createTestApp(pool, { trustProxy: 1 });

    await api.get('/geocode?q=Winterthur').set('X-Forwarded-For', '203.0.113.7');

    await expect.poll(() => logLines.join()).toContain('"path":"/geocode"');
    expect(logLines.join()).not.toMatch(/winterthur|203\.0\.113\.7|127\.0\.0\.1/i);
  });
});

describe('GET /health', () => {
  it("lists each source's last successful import", async () => {
    await pool.query(`INSERT INTO sources VALUES ('events', 'north', '2027-01-08T06:00:00+01:00')`);

    const response = await createTestApp(pool).api.get('/health');

    expect(response.body).toEqual({
      database: 'ok',
      sources: [{ kind: 'events', name: 'north', lastImportedAt: '2027-01-08T05:00:00Z' }],
    });
  });
});

describe('rate limit', () => {
  const SINCE_PATH = '/events?since=2027-01-01T00:00:00Z';

  async function exhaustRateLimit(path, overrides = {}) {
    const { api } = createTestApp(pool, overrides);
    for (let index = 0; index < 300; index += 1) {
      await api.get(path).set('X-Forwarded-For', '203.0.113.7').expect(200);
    }
    return api;
  }

  it.each(['/geocode?q=Baden', SINCE_PATH])('answers request 301 to %s with 429', async (path) => {
    const api = await exhaustRateLimit(path);

    const response = await api.get(path);

    expect(response.status).toBe(429);
    expect(response.body).toEqual({ error: 'Rate limit of 300 requests a minute exceeded' });
  });

  it('does not apply to whole lists', async () => {
    const api = await exhaustRateLimit(SINCE_PATH);

    expect((await api.get('/events')).status).toBe(200);
  });

  it('counts the clients behind a trusted proxy separately', async () => {
    const api = await exhaustRateLimit(SINCE_PATH, { trustProxy: 1 });

    expect((await api.get(SINCE_PATH).set('X-Forwarded-For', '203.0.113.8')).status).toBe(200);
  });
});

describe('other requests', () => {
  it.each([
    ['get', '/donors', 404],
    ['post', '/events', 405],
  ])('answers %s %s with a JSON error and status %i', async (method, path, expectedStatus) => {
    const response = await createTestApp(pool).api[method](path);

    expect(response.status).toBe(expectedStatus);
    expect(response.body).toEqual({ error: expect.any(String) });
  });

  it('hides the cause of an unexpected error', async () => {
    const failingPool = { query: () => Promise.reject(new Error('internal detail')) };

    const response = await createTestApp(failingPool).api.get('/geocode?q=Baden');

    expect(response.status).toBe(500);
    expect(response.body).toEqual({ error: 'Internal server error' });
  });

  it('lets a page on another origin read a list and its ETag', async () => {
    const response = await createTestApp(pool).api.get('/events');

    expect(response.headers).toMatchObject({
      'access-control-allow-origin': '*',
      'access-control-expose-headers': 'ETag',
      'cross-origin-resource-policy': 'cross-origin',
    });
  });

  it('allows If-None-Match in a preflight request', async () => {
    const response = await createTestApp(pool)
      .api.options('/events')
      .set('Access-Control-Request-Headers', 'if-none-match');

    expect(response.headers['access-control-allow-headers']).toBe('if-none-match');
  });

  it.each(['/events', '/news', '/info', '/health', '/geocode?q=Feldweg+1,+Baden'])(
    'answers %s over a read-only database connection',
    async (path) => {
      const readOnlyUrl = new URL(url);
      readOnlyUrl.searchParams.set('options', '-c default_transaction_read_only=on');
      const readOnlyPool = createPool(readOnlyUrl.toString());
      onTestFinished(() => readOnlyPool.end());

      expect((await createTestApp(readOnlyPool).api.get(path)).status).toBe(200);
    },
  );
});
