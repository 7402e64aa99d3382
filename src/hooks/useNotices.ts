import { useStore } from 'zustand';
import { dismissNotice } from '@/src/services/reminders';
import type { Notice } from '@/src/types/reminder.types';
import { showSaveFailure } from '@/src/utils/failure.utils';
import { useRuntime } from './useRuntime';

export function useNotices(): { notices: Notice[]; dismissEventNotice(eventId: string): void } {
  const runtime = useRuntime();
  return {
    notices: useStore(runtime.remindersStore, (data) => data.notices),
    dismissEventNotice(eventId) {
      dismissNotice(runtime, eventId).catch(showSaveFailure);
    },
  };
}
