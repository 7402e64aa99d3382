import type { Settings, Sex, ThemePreference } from '@/src/types/settings.types';

export interface Option<Value> {
  value: Value;
  label: string;
}

export const DISTANCE_OPTIONS: Option<number | null>[] = [
  { value: 5, label: '5 km' },
  { value: 10, label: '10 km' },
  { value: 25, label: '25 km' },
  { value: 50, label: '50 km' },
  { value: null, label: 'Any distance' },
];

export const DATE_RANGE_OPTIONS: Option<number | null>[] = [
  { value: 0, label: 'Today' },
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: null, label: 'Any date' },
];

export const SORT_OPTIONS: Option<Settings['sortBy']>[] = [
  { value: 'date', label: 'By date' },
  { value: 'distance', label: 'By distance' },
];

export const SEX_OPTIONS: Option<Sex>[] = [
  { value: 'female', label: 'Female' },
  { value: 'male', label: 'Male' },
  { value: 'unstated', label: 'Not stated' },
];

export const THEME_OPTIONS: Option<ThemePreference>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

/** Values are hours before the event's start. */
export const LEAD_TIME_OPTIONS: Option<number>[] = [
  { value: 24, label: '1 day before' },
  { value: 3, label: '3 hours before' },
  { value: 1, label: '1 hour before' },
];
