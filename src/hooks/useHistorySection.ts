import { useMemo } from 'react';
import { useStore } from 'zustand';
import { getHistoryEntries, type HistoryEntry } from '@/src/domain/donationHistory';
import { getImpact } from '@/src/domain/impact';
import { confirmDestructiveAction } from '@/src/services/confirmDestructiveAction';
import { showSaveFailure } from '@/src/utils/failure.utils';
import { useAsyncAction } from './useAsyncAction';
import { useRuntime } from './useRuntime';

interface HistorySectionState {
  entries: HistoryEntry[];
  donationCount: number;
  removeEnteredDate(): void;
}

export function useHistorySection(): HistorySectionState {
  const { donationsStore, dialog } = useRuntime();
  const history = useStore(donationsStore);

  async function confirmAndRemove(): Promise<void> {
    const isConfirmed = await confirmDestructiveAction(dialog, {
      title: 'Remove this date?',
      message: 'Your next eligible date may change.',
      confirmLabel: 'Remove',
    });
    if (isConfirmed) {
      await donationsStore.updateState((current) => ({ ...current, enteredDate: null }));
    }
  }

  return {
    entries: useMemo(() => getHistoryEntries(history), [history]),
    donationCount: useMemo(() => getImpact(history).donationCount, [history]),
    removeEnteredDate: useAsyncAction(confirmAndRemove, showSaveFailure).run,
  };
}
