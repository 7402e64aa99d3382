import { type Coordinates, coordinatesSchema } from '@dropby/feed-schema';
import { parseDecimal } from '../../numberText';
import type { DateOrder } from '../values/dates';
import { InvalidRowError, rejectField } from '../values/invalidRowError';
import { isHttpUrl, parseBoolean, resolveUrl } from '../values/scalars';
import { findIanaName, getIanaZone, type TimeZone } from '../values/timeZones';
import type { EventDraft, EventRow } from './event.types';
import { parsePeriods } from './parsePeriods';
import { parseStatus } from './parseStatus';

// Such as #N/A, #REF! and #NAME?, or #NV and #¡VALOR! in other languages.
const FORMULA_ERROR = /^#(N\/?[ABDV]|[¡¿]?[A-Z/0]{3,}[!?])$/;

function rejectFormulaErrors({ values }: EventRow): void {
  for (const [field, text] of Object.entries(values)) {
    if (text && FORMULA_ERROR.test(text)) {
      rejectField(field, "a value instead of a formula's error", text);
    }
  }
}

function parseCoordinate(field: keyof Coordinates, text: string | undefined): number {
  const schema = coordinatesSchema.shape[field];
  return (
    schema.safeParse(parseDecimal(text ?? '')).data ??
    rejectField(field, `a number from ${schema.minValue} to ${schema.maxValue}`, text)
  );
}

function parseCoordinates({ values }: EventRow): Coordinates | undefined {
  if (values.lat === undefined && values.lng === undefined) {
    return undefined;
  }
  const lat = parseCoordinate('lat', values.lat);
  const lng = parseCoordinate('lng', values.lng);
  // Lookup formulas and database exports write unknown coordinates as 0, 0.
  return lat === 0 && lng === 0 ? undefined : { lat, lng };
}

function parseBookingUrl(text: string | undefined): string | undefined {
  if (text === undefined) {
    return undefined;
  }
  const url = resolveUrl(text.replace(/^www\./i, 'https://$&'));
  return isHttpUrl(url) && !text.includes(' ')
    ? url
    : rejectField('bookingUrl', 'an http or https URL', text);
}

function parseTimeZone(name: string | undefined): TimeZone | undefined {
  if (name === undefined) {
    return undefined;
  }
  return getIanaZone(
    findIanaName(name) ?? rejectField('timeZone', 'an IANA name such as Europe/London', name),
  );
}

/** Throws an InvalidRowError that names the first invalid field of `row` and its value. */
export function validateEventRow(
  row: EventRow,
  dateOrder: DateOrder,
  defaultTimeZone: string | undefined,
): EventDraft {
  if (row.problem) {
    throw new InvalidRowError(row.problem);
  }
  rejectFormulaErrors(row);
  const { values } = row;
  const zone = parseTimeZone(values.timeZone ?? defaultTimeZone);
  const periods = parsePeriods(values, dateOrder, zone);
  const coordinates = parseCoordinates(row);
  if (!coordinates && !values.town && !values.postalCode && !values.address) {
    rejectField('town', 'a town, postcode, address or coordinates');
  }
  return {
    row,
    isCancelled: parseStatus(row) === 'cancelled',
    periods,
    town: values.town,
    coordinates,
    isLocationApproximate: parseBoolean('isLocationApproximate', values.isLocationApproximate),
    timeZone: zone?.ianaName,
    bookingUrl: parseBookingUrl(values.bookingUrl),
  };
}
