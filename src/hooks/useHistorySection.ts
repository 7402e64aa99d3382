import { useMemo } from 'react';
import { useStore } from 'zustand';
import { getHistoryEntries, type HistoryEntry } from '@/src/domain/donationHistory';
import { getImpact } from '@/src/domain/impact';
import { confirmDestructiveAction } from '@/src/services/confirmDestructiveAction';
import { overwriteEnteredDate } from '@/src/services/donations';
import { showSaveFailure } from '@/src/utils/failure.utils';
import { useAsyncAction } from './useAsyncAction';
import { useRuntime } from './useRuntime';

interface HistorySectionState {
  entries: HistoryEntry[];
  donationCount: number;
  removeEnteredDate(): void;
}

export function useHistorySection(): HistorySectionState {
  const runtime = useRuntime();
  const history = useStore(runtime.donationsStore);

  async function confirmAndRemove(): Promise<void> {
    const isConfirmed = await confirmDestructiveAction(runtime.dialog, {
      title: 'Remove this date?',
      message: 'Your next eligible date may change.',
      confirmLabel: 'Remove',
    });
    if (isConfirmed) {
      await overwriteEnteredDate(runtime, null);
    }
  }

  return {
    entries: useMemo(() => getHistoryEntries(history), [history]),
    donationCount: useMemo(() => getImpact(history).donationCount, [history]),
    removeEnteredDate: useAsyncAction(confirmAndRemove, showSaveFailure).run,
  };
}
