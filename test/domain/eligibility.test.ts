import fc from 'fast-check';
import { getEligibility, getNextEligibleDate } from '@/src/domain/eligibility';

const FOUR_DATES = ['2026-04-01', '2026-06-01', '2026-08-01', '2026-10-01'];

describe('getNextEligibleDate', () => {
  it('returns null without donations', () => {
    expect(getNextEligibleDate([], 'female')).toBeNull();
  });

  it('adds 56 days to the latest date, in any input order', () => {
    expect(getNextEligibleDate(['2026-12-29', '2026-03-01'], 'male')).toBe('2027-02-23');
  });

  it('returns the oldest date plus 365 days when the annual cap is reached', () => {
    expect(getNextEligibleDate(FOUR_DATES, 'female')).toBe('2027-04-01');
  });

  it('uses the fourth newest date when a woman has more donations than the cap', () => {
    expect(getNextEligibleDate(['2026-02-01', ...FOUR_DATES], 'female')).toBe('2027-04-01');
  });

  it.each(['male', 'unstated'])('allows a fifth donation in a year for %s', (sex) => {
    expect(getNextEligibleDate(FOUR_DATES, sex)).toBe('2026-11-26');
  });

  it.each(['male', 'unstated'])('applies the cap after five donations for %s', (sex) => {
    expect(getNextEligibleDate(['2026-02-01', ...FOUR_DATES], sex)).toBe('2027-02-01');
  });

  it('counts a duplicate date once', () => {
    const dates = ['2026-06-01', '2026-08-01', '2026-10-01', '2026-10-01'];

    expect(getNextEligibleDate(dates, 'female')).toBe('2026-11-26');
  });

  it.each(['Pacific/Auckland', 'America/Los_Angeles', 'Europe/Zurich', 'America/Santiago'])(
    'agrees with a day-by-day simulation of both limits in %s',
    (timeZone) => {
      setTimeZone(timeZone);
      const formatDay = (day) => new Date(Date.UTC(2027, 0, 1 + day)).toISOString().slice(0, 10);

      function simulateNextDay(days, limit) {
        const isAllowed = (candidate) =>
          days.every((day) => candidate - day >= 56) &&
          days.filter((day) => candidate - day < 365).length < limit;
        let candidate = Math.max(...days);
        while (!isAllowed(candidate)) {
          candidate += 1;
        }
        return candidate;
      }

      const property = fc.property(
        fc.array(fc.nat(600), { minLength: 1, maxLength: 10 }),
        fc.constantFrom(['female', 4], ['male', 5], ['unstated', 5]),
        (days, [sex, limit]) => {
          const expectedDate = formatDay(simulateNextDay([...new Set(days)], limit));
          expect(getNextEligibleDate(days.map(formatDay), sex)).toBe(expectedDate);
        },
      );
      fc.assert(property, { seed: 56365, numRuns: 1000 });
    },
  );
});

describe('getEligibility', () => {
  it('lets the donor give on the next eligible date itself', () => {
    const dates = ['2026-01-08', '2026-04-01', '2026-07-01', '2026-10-01'];

    expect(getEligibility(dates, 'female', '2027-01-07').deferralEndDate).toBe('2027-01-08');
    expect(getEligibility(dates, 'female', '2027-01-08').deferralEndDate).toBeNull();
  });

  it('reports the annual limit when it determines the date', () => {
    expect(getEligibility(FOUR_DATES, 'female', '2027-01-08').reachedAnnualLimit).toBe(4);
  });

  it('reports no annual limit when the interval determines the date', () => {
    expect(getEligibility(['2027-01-01'], 'female', '2027-01-08').reachedAnnualLimit).toBeNull();
  });

  it('flags the female limit for an unstated sex with 4 donations in the window', () => {
    expect(getEligibility(FOUR_DATES, 'unstated', '2027-01-08')).toMatchObject({
      deferralEndDate: null,
      isFemaleLimitRelevant: true,
    });
  });
});
