import { userInfo } from 'node:os';
import { expect, it } from 'vitest';
import { loadConfig } from '../../src/config';

const DATABASE_URL = 'postgres://dropby@localhost/dropby';

it('uses the defaults for unset and empty variables', () => {
  expect(loadConfig({ DATABASE_URL, PORT: '' })).toEqual({
    databaseUrl: DATABASE_URL,
    port: 3000,
    host: '0.0.0.0',
    defaultCountryCode: null,
    trustProxy: 0,
  });
});

it.each([
  ['PORT', '8080', { port: 8080 }],
  ['HOST', '::1', { host: '::1' }],
  ['DEFAULT_COUNTRY_CODE', 'ch', { defaultCountryCode: 'CH' }],
  ['TRUST_PROXY', '2', { trustProxy: 2 }],
  ['TRUST_PROXY', 'loopback, 10.0.0.0/8', { trustProxy: ['loopback', '10.0.0.0/8'] }],
])('reads %s=%s', (name, value, expected) => {
  expect(loadConfig({ DATABASE_URL, [name]: value })).toMatchObject(expected);
});

it.each([
  ['PORT', '70000'],
  ['HOST', 'http://localhost'],
  ['DEFAULT_COUNTRY_CODE', 'UK'],
  ['TRUST_PROXY', 'true'],
])('names the variable and value of the invalid %s=%s', (name, value) => {
  expect(() => loadConfig({ DATABASE_URL, [name]: value })).toThrow(
    new RegExp(`^Invalid ${name}: expected .*, received "${value}"$`),
  );
});

it.each([undefined, 'mysql://dropby:secret@localhost/dropby'])(
  'refuses DATABASE_URL %s without printing it',
  (value) => {
    expect(() => loadConfig({ DATABASE_URL: value })).toThrow(
      /^Invalid DATABASE_URL: (?!.*secret)/,
    );
  },
);

it("connects as the operating system's user when DATABASE_URL names none", () => {
  const { databaseUrl } = loadConfig({ DATABASE_URL: 'postgres://localhost/dropby' });

  expect(new URL(databaseUrl).searchParams.get('user')).toBe(userInfo().username);
});
