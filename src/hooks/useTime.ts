import { useStore } from 'zustand';
import { type CalendarDate, getLocalDate } from '@/src/domain/calendarDate';
import { useRuntime } from './useRuntime';

/** Renders the caller again each minute. Lists use `useToday` instead. */
export function useNow(): number {
  return useStore(useRuntime().deviceStore, ({ now }) => now);
}

export function useToday(): CalendarDate {
  return useStore(useRuntime().deviceStore, ({ now }) => getLocalDate(now));
}
