import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../durations';
import { memoize } from '../memoize';

export interface ClockTime {
  /** Milliseconds since midnight. */
  timeOfDay: number;
  /** Without am or pm, an hour from 1 to 12 is `unmarked`, and from 01 to 09 `zero-padded`. */
  notation: '24-hour' | '12-hour' | 'unmarked' | 'zero-padded';
  /** Milliseconds ahead of UTC, when the text states it. */
  offset?: number;
}

interface TimeRange {
  start: ClockTime;
  end: ClockTime;
}

const NOON_MS = 12 * HOUR_MS;
const EARLIEST_PLAUSIBLE_START_MS = 6 * HOUR_MS;
const EARLIEST_USUAL_START_MS = 7 * HOUR_MS;
const LATEST_USUAL_END_MS = 22 * HOUR_MS;
const MAX_HOURS_LENGTH = 200;

const TIME_SUFFIX = String.raw`[ap]\.? ?m\.?|hrs|uhr|h`;
const ZONE_ABBREVIATION = 'UTC|[A-Z]{1,4}T';
// Such as 9, 09:30, 9.30 pm, 9h30, 093000Z or 09:30:00.000+01:00.
const CLOCK_TIME = new RegExp(
  String.raw`^(?<hour>\d{1,2})(?:(?<separator>[:.]| ?h ?|)(?<minute>[0-5]\d)(?:\k<separator>(?<second>[0-5]\d(?:\.\d+)?))?)?(?!\d) ?(?<suffix>(?:${TIME_SUFFIX})(?![a-z]))? ?(?<zone>.*)$`,
  'i',
);
const UTC_OFFSET = /^(?:UTC|GMT)?([+-])(0?\d|1[0-4])(?::?([0-5]\d))?$/;
const IGNORED_ZONE = new RegExp(`^(${ZONE_ABBREVIATION})?$`);

// Only delimits a time within a range. CLOCK_TIME validates it.
const TIME_TOKEN = String.raw`(?:12 ?)?(?:noon|midnight)|\d(?:[\d:.]| ?h ?(?=\d\d(?![\d:.h])))*(?: ?(?:${TIME_SUFFIX}))?`;
const TIME_RANGE = new RegExp(
  String.raw`(${TIME_TOKEN}) ?(?:[\p{Pd}\u2212~]|to|until|till|a|à|bis) ?(${TIME_TOKEN})`,
  'giu',
);
const RANGE_SEPARATORS = /[ ,;/&+|]|\b(and|from|y|et|und)\b/gi;

function getHourNotation(hour: string): ClockTime['notation'] {
  if (/^0[1-9]$/.test(hour)) {
    return 'zero-padded';
  }
  return /^([1-9]|1[0-2])$/.test(hour) ? 'unmarked' : '24-hour';
}

function mayLackPm({ notation }: ClockTime): boolean {
  return notation === 'unmarked' || notation === 'zero-padded';
}

/** The second range of `10-13, 7-9` or `09:00-12:00, 01:00-05:00` probably lacks its "pm". */
function isEarlyRangeOutOfOrder({ start, end }: TimeRange, previousRange?: TimeRange): boolean {
  return (
    start.timeOfDay < (previousRange?.start.timeOfDay ?? 0) &&
    mayLackPm(end) &&
    end.timeOfDay + NOON_MS <= LATEST_USUAL_END_MS
  );
}

/** Parses a time with an optional zone. A zone abbreviation other than UTC gives no offset. */
export const parseClockTime = memoize((text: string): ClockTime | undefined => {
  const numericText = text.replace(/^(12 ?)?noon/i, '12pm').replace(/^(12 ?)?midnight/i, '12am');
  const groups = CLOCK_TIME.exec(numericText)?.groups ?? {};
  const { hour, minute = 0, second = 0, suffix = '', zone = '' } = groups;
  if (hour === undefined) {
    return undefined;
  }
  const time: ClockTime = {
    timeOfDay:
      Number(hour) * HOUR_MS + Number(minute) * MINUTE_MS + Math.round(Number(second) * 1000),
    notation: getHourNotation(hour),
  };
  // In "14:00 pm" the suffix is redundant.
  if (/^[ap]/i.test(suffix) && Number(hour) <= 12) {
    time.timeOfDay = (time.timeOfDay % NOON_MS) + (/^p/i.test(suffix) ? NOON_MS : 0);
    time.notation = '12-hour';
  } else if (/^a/i.test(suffix) || time.timeOfDay > DAY_MS) {
    return undefined;
  }

  const [, sign, offsetHours, offsetMinutes = 0] = UTC_OFFSET.exec(zone) ?? [];
  if (sign) {
    const offset = Number(offsetHours) * HOUR_MS + Number(offsetMinutes) * MINUTE_MS;
    return { ...time, offset: sign === '-' ? -offset : offset };
  }
  if (/^(Z|UTC)$/i.test(zone)) {
    return { ...time, offset: 0 };
  }
  return IGNORED_ZONE.test(zone) ? time : undefined;
});

/** Parses hours such as `9-12, 14:00-18:30`. Returns undefined unless all of `text` is read. */
export const parseTimeRanges = memoize((text: string): TimeRange[] | undefined => {
  if (text.length > MAX_HOURS_LENGTH) {
    return undefined;
  }
  const zone = text.replace(TIME_RANGE, ' ').replace(RANGE_SEPARATORS, '');
  if (!IGNORED_ZONE.test(zone)) {
    return undefined;
  }
  const ranges: TimeRange[] = [];
  for (const [, startText, endText] of text.matchAll(TIME_RANGE)) {
    const start = parseClockTime(`${startText} ${zone}`.trim());
    const end = parseClockTime(`${endText} ${zone}`.trim());
    if (!start || !end || isEarlyRangeOutOfOrder({ start, end }, ranges.at(-1))) {
      return undefined;
    }
    ranges.push({ start, end });
  }
  return ranges.length > 0 ? ranges : undefined;
});

/**
 * Returns the start of a range, taking the afternoon from the end in `2-6pm` and `02:00-06:00 PM`.
 * Returns undefined for `2:00-6:00`, which is more likely an afternoon without "pm" than a night.
 */
export function resolveStartTime({ start, end }: TimeRange): ClockTime | undefined {
  if (!mayLackPm(start)) {
    return start;
  }
  const afternoonTime = (start.timeOfDay % NOON_MS) + NOON_MS;
  const fitsAfternoon = afternoonTime < (end.timeOfDay || DAY_MS);
  if (end.notation === '12-hour' && fitsAfternoon) {
    // "8-9pm" may last one hour or thirteen, and "06:00-8pm" two or fourteen.
    const earliestMorning =
      start.notation === 'zero-padded' ? EARLIEST_PLAUSIBLE_START_MS : EARLIEST_USUAL_START_MS;
    const fitsMorning = start.timeOfDay >= earliestMorning && start.timeOfDay < NOON_MS;
    return fitsMorning ? undefined : { ...start, timeOfDay: afternoonTime };
  }
  const endMayLackPm = end.notation === 'unmarked' && end.timeOfDay < NOON_MS;
  const isImplausiblyEarly =
    (endMayLackPm && start.timeOfDay < EARLIEST_USUAL_START_MS) ||
    (fitsAfternoon && start.timeOfDay < EARLIEST_PLAUSIBLE_START_MS);
  return start.notation === 'unmarked' && isImplausiblyEarly ? undefined : start;
}
