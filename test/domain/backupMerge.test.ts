import fc from 'fast-check';
import { mergeHistories, mergeSettings } from '@/src/domain/backupMerge';
import { addDays } from '@/src/domain/calendarDate';
import { getDonationDates } from '@/src/domain/donationHistory';
import { getNextEligibleDate } from '@/src/domain/eligibility';
import { createDonation, createHistory } from '@/test/support/fixtures';

const IDENTITY = { id: 'generated', createdAt: '2027-01-08T09:00:00.000Z' };
const PROPERTY_OPTIONS = { seed: 2027, numRuns: 500 };

const dateArbitrary = fc.nat(20).map((step) => addDays('2026-01-01', step * 20));
const historyArbitrary = fc.record({
  donations: fc.uniqueArray(
    fc.record({ id: fc.constantFrom(...'abcdefgh'), date: dateArbitrary }),
    { selector: ({ id }) => id },
  ),
  enteredDate: fc.option(dateArbitrary),
  earlierDonationCount: fc.option(fc.nat(50)),
});
const settingsArbitrary = fc.constantFrom({}, { sex: 'female' }, { sex: 'male' });

describe('mergeHistories', () => {
  const current = createHistory(['2026-10-01']);

  it('keeps the version on the phone of a donation with the same id', () => {
    const backup = createHistory([], {
      donations: [createDonation('2026-09-30', { id: 'donation-2026-10-01' })],
    });

    expect(mergeHistories(current, backup, IDENTITY)).toEqual(current);
  });

  it('does not add a second donation on the same date', () => {
    const backup = createHistory([], {
      donations: [createDonation('2026-10-01', { id: 'other' })],
    });

    expect(mergeHistories(current, backup, IDENTITY)).toEqual(current);
  });

  it('keeps a differing entered date of the backup as a Donation', () => {
    const merged = mergeHistories(
      createHistory([], { enteredDate: '2026-10-01' }),
      createHistory([], { enteredDate: '2026-06-01' }),
      IDENTITY,
    );

    expect(merged).toMatchObject({
      enteredDate: '2026-10-01',
      donations: [{ date: '2026-06-01' }],
    });
  });

  it('adds nothing when repeated', () => {
    const property = fc.property(historyArbitrary, historyArbitrary, (history, backup) => {
      const merged = mergeHistories(history, backup, IDENTITY);
      expect(mergeHistories(merged, backup, { ...IDENTITY, id: 'second' })).toEqual(merged);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('never makes the next eligible date earlier', () => {
    const getNextDate = (history, { sex = 'unstated' }) =>
      getNextEligibleDate(getDonationDates(history), sex) ?? '';
    const property = fc.property(
      historyArbitrary,
      historyArbitrary,
      settingsArbitrary,
      settingsArbitrary,
      (history, backup, settings, backupSettings) => {
        const mergedDate = getNextDate(
          mergeHistories(history, backup, IDENTITY),
          mergeSettings(settings, backupSettings),
        );
        expect(mergedDate >= getNextDate(history, settings)).toBe(true);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('mergeSettings', () => {
  it('keeps values set on the phone, even default ones, and fills the others', () => {
    const merged = mergeSettings({ filterDays: null }, { filterDays: 7, theme: 'dark' });

    expect(merged).toEqual({ filterDays: null, theme: 'dark' });
  });

  it('combines favourite sites', () => {
    const merged = mergeSettings(
      { favouriteSiteKeys: ['a', 'b'] },
      { favouriteSiteKeys: ['b', 'c'] },
    );

    expect(merged.favouriteSiteKeys).toEqual(['a', 'b', 'c']);
  });
});
