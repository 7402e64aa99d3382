import { parseEventLink } from '@/src/utils/url.utils';

it.each([
  ['dropby://events/e41', 'e41'],
  ['dropby:///events/e41/', 'e41'],
  ['dropby://events/north%3Aa%2Fb%40c?campaign=1', 'north:a/b@c'],
  ['dropby://events/', null],
  ['dropby://events/%E0', null],
  ['dropby://news/1', null],
  ['https://example.org/events/e41', null],
])('parses %s as %s', (url, expectedId) => {
  expect(parseEventLink(url)).toBe(expectedId);
});
