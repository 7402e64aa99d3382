import { gzipSync } from 'node:zlib';
import { expect, it } from 'vitest';
import { downloadSource } from '../../src/import/source/downloadSource';
import { readSource } from '../../src/import/source/readSource';
import { startSourceServer } from './support/startSourceServer';

it('follows a redirect', async () => {
  const origin = await startSourceServer((request, response) =>
    request.url === '/' ? response.writeHead(302, { Location: '/new' }).end() : response.end('[]'),
  );

  expect(await readSource(origin)).toEqual({ format: 'JSON', text: '[]', origin });
});

it('decodes with the charset of the Content-Type header', async () => {
  const origin = await startSourceServer((_, response) =>
    response.setHeader('Content-Type', 'text/csv; charset=ISO-8859-1').end('Köln', 'latin1'),
  );

  expect(await readSource(origin)).toMatchObject({ text: 'Köln' });
});

it('sends the credentials of a URL as basic authentication', async () => {
  const origin = await startSourceServer((request, response) =>
    response.end(request.headers.authorization),
  );

  expect(await readSource(origin.replace('//', '//user:p%40ss@'))).toMatchObject({
    text: 'Basic dXNlcjpwQHNz',
  });
});

it('times out when the body never ends', async () => {
  const origin = await startSourceServer((_, response) => response.write('BEGIN:VCALENDAR'));

  await expect(downloadSource(origin, 100)).rejects.toThrow('exceeded the timeout of 0.1 s');
});

it('fails without showing the URL when the connection closes early', async () => {
  const origin = await startSourceServer((_, response) =>
    response.setHeader('Content-Length', 1000).write('Venue,Town', () => response.destroy()),
  );

  await expect(downloadSource(`${origin}/secret`)).rejects.toThrow(/^The download failed: \w+$/);
});

it('fails without showing a URL that lacks its scheme', async () => {
  await expect(readSource('calendar.example/secret/basic.ics')).rejects.toThrow(
    /^The location is neither a readable file \(ENOENT\) nor a URL$/,
  );
});

it('refuses a declared size above 50 MB without waiting for the body', async () => {
  const origin = await startSourceServer((_, response) =>
    response.setHeader('Content-Length', 50_000_001).flushHeaders(),
  );

  await expect(downloadSource(origin)).rejects.toThrow('limit of 50 MB');
});

it('refuses a body that decompresses to more than 50 MB', async () => {
  const body = gzipSync(Buffer.alloc(50_000_001), { level: 1 });
  const origin = await startSourceServer((_, response) =>
    response.setHeader('Content-Encoding', 'gzip').end(body),
  );

  await expect(downloadSource(origin)).rejects.toThrow('limit of 50 MB');
});
