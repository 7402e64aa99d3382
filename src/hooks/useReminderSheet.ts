import type { DonationEvent } from '@dropby/feed-schema';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { cancelReminder, type ReminderRefusal, scheduleReminder } from '@/src/services/reminders';
import { showFailure, showLinkFailure, showSaveFailure } from '@/src/utils/failure.utils';
import { triggerHaptic } from '@/src/utils/haptics.utils';
import { useRuntime } from './useRuntime';

interface ReminderSheetState {
  refusal: ReminderRefusal | null;
  selectLeadTime(leadTimeHours: number): void;
  removeReminder(): void;
  /** Turns the Settings toggle on and repeats the refused request. */
  enableNotifications(): void;
  openSystemSettings(): void;
}

export function useReminderSheet(event: DonationEvent, onDone: () => void): ReminderSheetState {
  const runtime = useRuntime();
  const [refused, setRefused] = useState<{
    refusal: ReminderRefusal;
    leadTimeHours: number;
  } | null>(null);

  async function requestReminder(leadTimeHours: number): Promise<void> {
    const result = await scheduleReminder(runtime, event, leadTimeHours);
    if (result === 'scheduled') {
      triggerHaptic('success');
      AccessibilityInfo.announceForAccessibility('Reminder set');
      onDone();
    } else {
      triggerHaptic('warning');
      setRefused({ refusal: result, leadTimeHours });
    }
  }

  function selectLeadTime(leadTimeHours: number): void {
    requestReminder(leadTimeHours).catch(() => showFailure('We couldn’t set the reminder'));
  }

  return {
    refusal: refused?.refusal ?? null,
    selectLeadTime,
    removeReminder() {
      cancelReminder(runtime, event.id).then(onDone, showSaveFailure);
    },
    enableNotifications() {
      runtime.settingsStore
        .saveSettings({ notificationsAllowed: true })
        .then(() => refused && selectLeadTime(refused.leadTimeHours), showSaveFailure);
    },
    openSystemSettings() {
      setRefused(null);
      runtime.links.openSystemSettings().catch(showLinkFailure);
    },
  };
}
