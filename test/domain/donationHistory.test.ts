import {
  findConflictingDate,
  getDonationDates,
  removeDonation,
  replaceEnteredDate,
  upsertDonation,
} from '@/src/domain/donationHistory';
import { getNextEligibleDate } from '@/src/domain/eligibility';
import { createDonation, createHistory } from '@/test/support/fixtures';

function enterDates(dates) {
  return dates.reduce(
    (history, date) =>
      replaceEnteredDate(history, date, { id: date, createdAt: '2027-01-08T09:00:00.000Z' }),
    createHistory(),
  );
}

describe('the last donation date', () => {
  const history = createHistory(['2026-12-01'], { enteredDate: '2026-09-01' });

  it('is a Donation that is later than the entered date', () => {
    expect(getDonationDates(history)[0]).toBe('2026-12-01');
  });

  it('follows an edit of that Donation', () => {
    const editedDonation = createDonation('2026-11-20', { id: 'donation-2026-12-01' });

    expect(getDonationDates(upsertDonation(history, editedDonation))[0]).toBe('2026-11-20');
  });

  it('returns to the entered date when that Donation is deleted', () => {
    expect(getDonationDates(removeDonation(history, 'donation-2026-12-01'))[0]).toBe('2026-09-01');
  });
});

describe('the entered date', () => {
  it('counts toward the annual cap', () => {
    const history = createHistory(['2026-06-01', '2026-08-01', '2026-10-01'], {
      enteredDate: '2026-04-01',
    });

    expect(getNextEligibleDate(getDonationDates(history), 'female')).toBe('2027-04-01');
  });

  it('reaches the cap when four dates are entered in turn', () => {
    const history = enterDates(['2026-04-01', '2026-06-01', '2026-08-01', '2026-10-01']);

    expect(getNextEligibleDate(getDonationDates(history), 'female')).toBe('2027-04-01');
  });

  it('reaches the cap when four dates are entered newest first', () => {
    const history = enterDates(['2026-10-01', '2026-08-01', '2026-06-01', '2026-04-01']);

    expect(getNextEligibleDate(getDonationDates(history), 'female')).toBe('2027-04-01');
  });

  it('is kept when the new date is 56 days later', () => {
    expect(getDonationDates(enterDates(['2026-04-01', '2026-05-27']))).toEqual([
      '2026-05-27',
      '2026-04-01',
    ]);
  });

  it.each(['2025-11-01', '2026-05-20'])(
    'is kept when %s replaces the newer Donation that was shown',
    (date) => {
      const history = createHistory(['2026-11-01'], { enteredDate: '2026-05-01' });

      expect(getDonationDates(replaceEnteredDate(history, date, { id: 'kept' }))).toContain(
        '2026-05-01',
      );
    },
  );

  it.each(['2026-05-26', '2026-02-05'])('is corrected from 2026-04-01 to %s', (date) => {
    expect(getDonationDates(enterDates(['2026-04-01', date]))).toEqual([date]);
  });
});

describe('findConflictingDate', () => {
  const history = createHistory(['2026-10-01']);

  it.each([
    ['55 days later', '2026-11-25', '2026-10-01'],
    ['56 days later', '2026-11-26', null],
    ['55 days earlier', '2026-08-07', '2026-10-01'],
    ['56 days earlier', '2026-08-06', null],
  ])('for a donation %s (%s) returns %s', (_description, date, expectedDate) => {
    expect(findConflictingDate(history, date)).toBe(expectedDate);
  });
});
