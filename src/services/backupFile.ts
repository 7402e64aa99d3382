import { getLocalDate } from '@/src/domain/calendarDate';
import type { PickedFile } from '@/src/types/device.types';
import {
  type Backup,
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  backupHeaderSchema,
  backupSchema,
} from '@/src/validators/backup.schema';
import type { Runtime } from './runtime';

export const MAXIMUM_BACKUP_SIZE_MB = 5;

export type BackupProblem = 'tooLarge' | 'unreadable' | 'notBackup' | 'damaged' | 'newerVersion';
export type BackupReadResult = { backup: Backup } | { problem: BackupProblem };

export async function exportBackup(runtime: Runtime): Promise<void> {
  const now = runtime.clock.getTime();
  const backup = backupSchema.parse({
    format: BACKUP_FORMAT,
    version: BACKUP_FORMAT_VERSION,
    exportedAt: new Date(now).toISOString(),
    history: runtime.donationsStore.getState(),
    settings: runtime.settingsStore.getState(),
  });
  // parseBackup reads an unescaped U+FFFD as an encoding error.
  const content = JSON.stringify(backup, null, 2).replaceAll('\uFFFD', '\\ufffd');
  const fileName = `${BACKUP_FORMAT}-${getLocalDate(now)}.json`;
  await runtime.files.shareJsonFile(fileName, content);
}

function parseBackup(text: string): BackupReadResult {
  let content: unknown;
  try {
    // `trim` also removes the byte order mark that Windows editors add.
    content = JSON.parse(text.trim());
  } catch {
    return { problem: text.includes(BACKUP_FORMAT) ? 'damaged' : 'notBackup' };
  }
  const header = backupHeaderSchema.safeParse(content);
  if (!header.success) {
    return { problem: 'notBackup' };
  }
  if (header.data.version > BACKUP_FORMAT_VERSION) {
    return { problem: 'newerVersion' };
  }
  const backup = backupSchema.safeParse(content);
  // U+FFFD means that the file was saved again in an encoding other than UTF-8.
  return backup.success && !text.includes('\uFFFD')
    ? { backup: backup.data }
    : { problem: 'damaged' };
}

export async function readBackup(file: PickedFile): Promise<BackupReadResult> {
  if (file.byteCount > MAXIMUM_BACKUP_SIZE_MB * 1_000_000) {
    return { problem: 'tooLarge' };
  }
  return file.readText().then(parseBackup, () => ({ problem: 'unreadable' }));
}
