import type { FieldValues } from '../import.types';
import { convertHtmlToText } from '../values/html';
import type { CalendarContext, CalendarEntry } from './calendar.types';
import { getText } from './calendarProperties';
import { removeMeetingDetails } from './removeMeetingDetails';

const DEFAULT_PROPERTY_NAMES = {
  id: 'uid',
  siteName: 'summary',
  address: 'location',
  note: 'description',
  bookingUrl: 'url',
  status: 'status',
};
const PERSONAL_PROPERTY_NAMES = ['attendee', 'organizer'];
// Google Calendar writes HTML into DESCRIPTION. Plain text may contain "<name@example.org>".
const HTML_TAG = /<\/?(a|b|br|div|em|html-blob|i|li|p|span|strong|u)(\s[^<>]*)?\/?>/i;

/** Applies the --column options in `customHeaders`, whose values are property names. */
export function mapProperties(
  customHeaders: Record<string, string>,
  entries: CalendarEntry[],
): CalendarContext['propertyNames'] {
  const propertyNames: Record<string, string> = { ...DEFAULT_PROPERTY_NAMES };
  for (const [field, header] of Object.entries(customHeaders)) {
    const name = header.toLowerCase();
    if (PERSONAL_PROPERTY_NAMES.includes(name)) {
      throw new Error(`Invalid --column ${field}: ${header} addresses are never published`);
    }
    if (entries.length > 0 && entries.every((entry) => getText(entry, name) === undefined)) {
      throw new Error(`Invalid --column ${field}: no event has the property "${header}"`);
    }
    propertyNames[field] = name;
  }
  return propertyNames;
}

/** Returns the fields of `entry` other than its times. Absent properties give no key. */
export function readEntryValues(
  entry: CalendarEntry,
  context: CalendarContext,
): FieldValues<string> {
  const values: FieldValues<string> = {};
  for (const [field, propertyName] of Object.entries(context.propertyNames)) {
    const text = getText(entry, propertyName);
    if (text !== undefined) {
      values[field] = removeMeetingDetails(HTML_TAG.test(text) ? convertHtmlToText(text) : text);
    }
  }
  const position = getText(entry, 'geo');
  if (position) {
    const [lat, lng] = position.split(',');
    values.lat ??= lat;
    values.lng ??= lng;
  }
  // RFC 5545 treats an unknown CLASS as PRIVATE.
  if (!/^(PUBLIC)?$/i.test(getText(entry, 'class') ?? '')) {
    values.isPrivate = 'true';
  }
  // Unlike `status`, the overrides of a series cannot reset this.
  if (getText(entry, 'status')?.toUpperCase() === 'CANCELLED') {
    values.isCancelled = 'true';
  }
  return values;
}
