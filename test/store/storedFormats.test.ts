import { readBackup } from '@/src/services/backupFile';
import { loadUserData } from '@/src/services/userData';
import backupVersion1 from '@/test/fixtures/backup-v1.json';
import storageVersion1 from '@/test/fixtures/storage-v1.json';
import { createTestRuntime } from '@/test/support/createTestRuntime';

// The fixtures are what released versions wrote. Add a file for a new version and edit none.

it.each(['donations', 'reminders', 'settings'])(
  'loads %s in format version 1 whole',
  async (name) => {
    const runtime = await createTestRuntime();
    const storedValue = storageVersion1[`dropby/${name}`];
    runtime.storage.writeValue(`dropby/${name}`, JSON.stringify(storedValue));

    await loadUserData(runtime);

    expect(runtime[`${name}Store`].getState()).toEqual(storedValue.data);
  },
);

it('reads a backup in format version 1 whole', async () => {
  const file = { byteCount: 1000, readText: async () => JSON.stringify(backupVersion1) };

  expect(await readBackup(file)).toEqual({ backup: backupVersion1 });
});
