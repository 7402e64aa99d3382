import { expect, it } from 'vitest';
import { readContent, readProblems, readRecords } from './support/sources';

const EVENT = {
  id: 'e41',
  siteName: 'City Hall',
  address: '1 Main St',
  town: 'Springfield',
  lat: 0,
  lng: -89.65,
  startsAt: '2027-06-12T14:00:00Z',
  endsAt: '2027-06-12T20:00:00Z',
  note: 'Bring ID.\nParking is free.',
  timeZone: 'America/Chicago',
  bookingUrl: 'https://blood.example/book?drive=41',
  isLocationApproximate: true,
};
const NEWS_ITEM = {
  id: 'n1',
  title: 'Q&A: Hb<limit',
  summary: 'Stocks are low.',
  bodyHtml: '<p>Please donate.</p>',
  imageUrl: 'https://blood.example/appeal.jpg',
  publishedAt: '2027-01-05T09:00:00Z',
};
const INFO_ARTICLE = { id: 'i1', category: 'who', title: 'Age', bodyHtml: '<p>18</p>', order: 2 };

it.each([
  ['events', EVENT, 'test.e41'],
  ['news', NEWS_ITEM, 'test.n1'],
  ['info', INFO_ARTICLE, 'test.i1'],
])('keeps every field of %s and prefixes the id', async (kind, record, expectedId) => {
  expect(await readRecords(JSON.stringify([record]), { kind })).toEqual([
    { ...record, id: expectedId },
  ]);
});

it.each([
  ['events', null, 'Invalid row: expected an object, received "null"'],
  ['events', { ...EVENT, town: [1] }, 'Invalid town: expected text or a number, received "[1]"'],
  ['events', { ...EVENT, endsAt: '2027-06-12T00:00:00Z' }, 'expected an end after the start'],
  ['news', { ...NEWS_ITEM, title: ' ' }, 'Invalid title'],
  ['news', { ...NEWS_ITEM, publishedAt: 'yesterday' }, 'Invalid publishedAt'],
  ['news', { ...NEWS_ITEM, imageUrl: 'javascript:void(0)' }, 'Invalid imageUrl'],
  ['info', { ...INFO_ARTICLE, category: 'other' }, 'Invalid category'],
  ['info', { ...INFO_ARTICLE, order: 2 ** 31 }, 'Invalid order'],
])('skips the invalid %s record %#', async (kind, record, expectedProblem) => {
  expect(await readProblems(JSON.stringify([record]), { kind })).toEqual([
    expect.stringContaining(expectedProblem),
  ]);
});

it('refuses an object instead of an array', async () => {
  await expect(readContent('{"error":"Unauthorized"}')).rejects.toThrow('expected an array');
});
