import type { SourceRow } from '../import.types';
import { quoteValue } from './invalidRowError';
import type { WallTime } from './timeZones';

export type DateOrder = 'DMY' | 'MDY';

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const WEEKDAY_PREFIX = new RegExp(String.raw`^(${WEEKDAYS.join('|')})[a-z]*\.?,?\s+`, 'i');
const DAY = String.raw`(?<day>\d{1,2})(?:st|nd|rd|th|\.)?`;
const MONTH_NAME = String.raw`(?<month>[a-z]{3,9})\.?`;
const YEAR = String.raw`(?<year>\d{4}|\d{2})(?![\d:])`;
const UNAMBIGUOUS_DATES = [
  /^(?<year>\d{4})[-/.](?<month>\d{1,2})[-/.](?<day>\d{1,2})(?!\d)/,
  /^(?<year>\d{4})(?<month>\d{2})(?<day>\d{2})(?!\d)/,
  new RegExp(`^${DAY}[ /-](?:of )?${MONTH_NAME},?[ /-]${YEAR}`, 'i'),
  // Requires four digits, because "March 1-15" is a range of days.
  new RegExp(String.raw`^${MONTH_NAME}[ -]${DAY}(?:, ?|[ -])(?<year>\d{4})(?!\d)`, 'i'),
];
// Excludes 27-03-01, in which either end may be the year.
const NUMERIC_DATE = new RegExp(
  String.raw`^(?!\d\d-\d\d-\d\d(?!\d))(?<first>\d{1,2})(?:[-/]|\. ?)(?<second>\d{1,2})(?:[-/]|\. ?)${YEAR}`,
);

function createDate({ year = '', month = '', day = '' }): WallTime | undefined {
  const fullYear = Number(year.length === 2 ? `20${year}` : year);
  const monthIndex = /^\d/.test(month)
    ? Number(month) - 1
    : MONTH_NAMES.findIndex((name) => name.startsWith(month.toLowerCase()));
  const date = Date.UTC(fullYear, monthIndex, Number(day));
  const isValid =
    fullYear >= 1970 && fullYear < 3000 && new Date(date).getUTCMonth() === monthIndex;
  return isValid ? date : undefined;
}

export function removeWeekday(text: string): string {
  return text.replace(WEEKDAY_PREFIX, '');
}

/** In "Monday 16 March 2027", which is a Tuesday, either part may be the typing error. */
function hasOtherWeekday(text: string, date: WallTime): boolean {
  const weekday = WEEKDAY_PREFIX.exec(text)?.[1]?.toLowerCase();
  return weekday !== undefined && weekday !== WEEKDAYS[new Date(date).getUTCDay()];
}

/** Parses the date at the start of `text`, and returns it with the text that follows it. */
export function parseLeadingDate(
  text: string,
  dateOrder: DateOrder,
): { date: WallTime; remainder: string } | undefined {
  const dateText = removeWeekday(text);
  const pattern = UNAMBIGUOUS_DATES.find((candidate) => candidate.test(dateText)) ?? NUMERIC_DATE;
  const match = pattern.exec(dateText);
  if (!match?.groups) {
    return undefined;
  }
  const { year, first, second } = match.groups;
  const [day, month] = dateOrder === 'DMY' ? [first, second] : [second, first];
  const date = createDate(pattern === NUMERIC_DATE ? { year, month, day } : match.groups);
  return date === undefined || hasOtherWeekday(text, date)
    ? undefined
    : { date, remainder: dateText.slice(match[0].length) };
}

/** Infers the order of day and month from the numeric dates in `fields`. Throws if ambiguous. */
export function inferDateOrder<Field extends string>(
  rows: SourceRow<Field>[],
  fields: Field[],
): DateOrder {
  const examples: Partial<Record<DateOrder | 'ambiguous', string>> = {};
  for (const { label, values } of rows) {
    for (const field of fields) {
      const match = NUMERIC_DATE.exec(removeWeekday(values[field] ?? ''));
      if (!match) {
        continue;
      }
      const dayFirst = parseLeadingDate(match[0], 'DMY');
      const monthFirst = parseLeadingDate(match[0], 'MDY');
      if (dayFirst?.date !== monthFirst?.date) {
        const validOrder = dayFirst ? 'DMY' : 'MDY';
        examples[dayFirst && monthFirst ? 'ambiguous' : validOrder] ??=
          `${quoteValue(match[0])} (${label}, ${field})`;
      }
    }
  }
  const advice = 'pass --date-order DMY or --date-order MDY';
  if (examples.DMY && examples.MDY) {
    throw new Error(`The dates ${examples.DMY} and ${examples.MDY} differ in order; ${advice}`);
  }
  if (examples.ambiguous && !examples.DMY && !examples.MDY) {
    throw new Error(`Day and month are ambiguous in ${examples.ambiguous}; ${advice}`);
  }
  return examples.MDY ? 'MDY' : 'DMY';
}
