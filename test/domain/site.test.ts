import { getFullAddress, getSiteKey } from '@/src/domain/site';

it('gives one site key regardless of case, accents, punctuation and spacing', () => {
  expect(getSiteKey({ siteName: ' CENTRO  DE SALUD, (SALA 1)', town: 'VALÈNCIA' })).toBe(
    'centro de salud sala 1|valencia',
  );
});

it.each([
  ['1 Main St', '1 Main St, Leeds'],
  ['12 Leeds Road', '12 Leeds Road, Leeds'],
  ['1 Main St, LEEDS', '1 Main St, LEEDS'],
  ['Main St 1, 12345 Leeds', 'Main St 1, 12345 Leeds'],
])('formats the address "%s" as "%s"', (address, expectedAddress) => {
  expect(getFullAddress({ address, town: 'Leeds' })).toBe(expectedAddress);
});
