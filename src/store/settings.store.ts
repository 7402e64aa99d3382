import { DEFAULT_SETTINGS } from '@/src/constants/defaultSettings';
import { STORAGE_KEYS } from '@/src/constants/storage';
import type { Settings, StoredSettings } from '@/src/types/settings.types';
import type { KeyValueStorage } from '@/src/types/storage.types';
import { storedSettingsSchema } from '@/src/validators/settings.schema';
import { createPersistentStore, type PersistentStore } from './createPersistentStore';

export interface SettingsStore extends PersistentStore<StoredSettings> {
  getSettings(): Settings;
  saveSettings(changes: StoredSettings): Promise<void>;
}

export function applyDefaultSettings(storedSettings: StoredSettings): Settings {
  return { ...DEFAULT_SETTINGS, ...storedSettings };
}

export function createSettingsStore(storage: KeyValueStorage): SettingsStore {
  const store = createPersistentStore<StoredSettings>({
    storage,
    key: STORAGE_KEYS.settings,
    schema: storedSettingsSchema,
    initialState: {},
  });
  return {
    ...store,
    getSettings: () => applyDefaultSettings(store.getState()),
    saveSettings: (changes) => store.updateState((settings) => ({ ...settings, ...changes })),
  };
}
