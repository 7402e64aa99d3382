import type { Runtime } from './runtime';

/** Rejects when a stored value is unreadable. The history loads first, so it can still be exported. */
export async function loadUserData(runtime: Runtime): Promise<void> {
  await runtime.donationsStore.loadState();
  await runtime.settingsStore.loadState();
  await runtime.remindersStore.loadState();
}

async function deleteStoredData(runtime: Runtime): Promise<void> {
  await runtime.notifier.cancelAll();
  await runtime.remindersStore.clearState();
  await runtime.donationsStore.clearState();
  runtime.locationStore.setState({ searchedOrigin: null });
  // Last, because it shows onboarding, which tells the user that the deletion is complete.
  await runtime.settingsStore.clearState();
}

/** Holds `notificationMutex`, so a reconciliation runs wholly before it or finds no reminders. */
export function deleteUserData(runtime: Runtime): Promise<void> {
  return runtime.notificationMutex.runExclusive(async () => {
    try {
      await runtime.files.deleteTemporaryFiles();
    } finally {
      await deleteStoredData(runtime);
    }
  });
}
