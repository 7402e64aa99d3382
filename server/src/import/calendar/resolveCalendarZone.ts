import ICAL from 'ical.js';
import { WINDOWS_TO_IANA_MAP } from 'windows-iana';
import { normalizeName } from '../values/text';
import { parseClockTime } from '../values/times';
import { findIanaName, getIanaZone, type TimeZone, UTC_ZONE } from '../values/timeZones';

const UTC_NAME = /^(Etc\/)?(UTC|GMT|Z)$/i;
// Such as "(UTC+01:00) Amsterdam, Berlin" or "(UTC-05:00) Eastern Time (US & Canada)".
const WINDOWS_DISPLAY_NAME = /^\((?:UTC|GMT)(?<offset>[+-][\d:]+)?\) (?<description>.+)$/;

function findWindowsZone(windowsName: string): string | undefined {
  const defaultTerritory = '001';
  return WINDOWS_TO_IANA_MAP.find(
    (entry) => entry.windowsName === windowsName && entry.territory === defaultTerritory,
  )?.iana[0];
}

function findCityZone(city: string): string | undefined {
  return Intl.supportedValuesOf('timeZone').find(
    (name) => normalizeName(name.slice(name.lastIndexOf('/'))) === normalizeName(city),
  );
}

function getStandardOffset(ianaName: string): number {
  const year = new Date().getUTCFullYear();
  const wallTimes = [Date.UTC(year, 0, 1), Date.UTC(year, 6, 1)];
  return Math.min(...wallTimes.map((time) => time - getIanaZone(ianaName).getTimestamp(time)));
}

/** Accepts a region or city of a display name only if it has the offset that the name states. */
function findDisplayNameZone(displayName: string): string | undefined {
  const { offset = 'Z', description } = WINDOWS_DISPLAY_NAME.exec(displayName)?.groups ?? {};
  if (!description) {
    return undefined;
  }
  const statedOffset = parseClockTime(`00:00${offset}`)?.offset;
  const candidates = [
    findWindowsZone(description.replace(/( Time)?( \(.*\))?$/, ' Standard Time')),
    ...description.split(/[,:]/).map(findCityZone),
  ];
  return candidates.find((name) => name && getStandardOffset(name) === statedOffset);
}

function createDefinedZone(definition: ICAL.Timezone): TimeZone {
  return {
    getTimestamp: (wallTime) =>
      wallTime - definition.utcOffset(ICAL.Time.fromJSDate(new Date(wallTime), true)) * 1000,
  };
}

/** Resolves a TZID by its IANA or Windows name, or else by the calendar's own VTIMEZONE. */
export function resolveCalendarZone(
  zoneId: string,
  calendar: ICAL.Component,
): TimeZone | undefined {
  if (UTC_NAME.test(zoneId)) {
    return UTC_ZONE;
  }
  const ianaName = findIanaName(zoneId) ?? findWindowsZone(zoneId) ?? findDisplayNameZone(zoneId);
  if (ianaName) {
    return getIanaZone(ianaName);
  }
  const definition = calendar.getTimeZoneByID(zoneId);
  return definition ? createDefinedZone(definition) : undefined;
}
