import { useStore } from 'zustand';
import { applyDefaultSettings } from '@/src/store/settings.store';
import type { Settings, StoredSettings } from '@/src/types/settings.types';
import { showSaveFailure } from '@/src/utils/failure.utils';
import { memoizeByIdentity } from '@/src/utils/memoize.utils';
import { useRuntime } from './useRuntime';

const getSettings = memoizeByIdentity(applyDefaultSettings);

export function useSettings(): Settings {
  return useStore(useRuntime().settingsStore, getSettings);
}

/** Returns a function that stores `changes` and shows an error when the write fails. */
export function useSaveSettings(): (changes: StoredSettings) => void {
  const { settingsStore } = useRuntime();
  return (changes) => {
    settingsStore.saveSettings(changes).catch(showSaveFailure);
  };
}
