import type { DonationEvent } from '@dropby/feed-schema';
import { Temporal } from 'temporal-polyfill';
import { SAMPLE_SITES, SAMPLE_TIME_ZONE } from './sites.mts';

const EVENTS_PER_SITE = 4;
const DAYS_BETWEEN_VISITS = 16;
/** Relative to today. They cover every marker colour and the suggestions in "Add donation". */
const FIRST_VISIT_DAYS = [0, 1, 3, 9, -2, 33, 6];
const NOTES = [
  'Walk-ins are welcome. Please bring photo ID.',
  null,
  'Step-free entrance on the left. Free parking for donors.',
  'First time? Allow a little longer and we’ll talk you through everything.',
];

function getSchedule(
  siteIndex: number,
  visitIndex: number,
): { days: number; startHour: number; duration: Temporal.DurationLike } {
  // The first site is open all day on consecutive days, so one event is always in progress.
  if (siteIndex === 0) {
    return { days: visitIndex, startHour: 0, duration: { days: 1 } };
  }
  const firstVisitDay = FIRST_VISIT_DAYS[siteIndex % FIRST_VISIT_DAYS.length]!;
  return {
    days: firstVisitDay + visitIndex * DAYS_BETWEEN_VISITS,
    startHour: 9 + (siteIndex % 3) * 2,
    duration: { hours: 6 },
  };
}

export function createSampleEvents(now: Date): DonationEvent[] {
  const today = Temporal.Instant.from(now.toISOString())
    .toZonedDateTimeISO(SAMPLE_TIME_ZONE)
    .startOfDay();
  return SAMPLE_SITES.flatMap(([siteName, address, town, lat, lng], siteIndex) =>
    Array.from({ length: EVENTS_PER_SITE }, (_, visitIndex) => {
      const { days, startHour, duration } = getSchedule(siteIndex, visitIndex);
      const start = today.add({ days }).with({ hour: startHour });
      return {
        id: `site-${siteIndex}-visit-${visitIndex}`,
        siteName,
        address,
        town,
        lat,
        lng,
        startsAt: start.toInstant().toString(),
        endsAt: start.add(duration).toInstant().toString(),
        note: NOTES[siteIndex % NOTES.length],
        updatedAt: now.toISOString(),
        timeZone: SAMPLE_TIME_ZONE,
        bookingUrl: siteIndex % 2 === 1 ? `https://example.org/book/${siteIndex}` : null,
        isLocationApproximate: siteIndex % 7 === 3,
      };
    }),
  );
}
