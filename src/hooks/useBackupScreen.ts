import { useState } from 'react';
import { type BackupProblem, exportBackup, readBackup } from '@/src/services/backupFile';
import { previewRestore, restoreBackup, type RestorePreview } from '@/src/services/backupRestore';
import { showSaveFailure, showShareFailure } from '@/src/utils/failure.utils';
import { triggerHaptic } from '@/src/utils/haptics.utils';
import type { Backup } from '@/src/validators/backup.schema';
import { useAsyncAction } from './useAsyncAction';
import { useDisclosure } from './useDisclosure';
import { useRuntime } from './useRuntime';

export type RestoreOutcome = BackupProblem | 'restored';

interface BackupScreenState {
  preview: RestorePreview | null;
  outcome: RestoreOutcome | null;
  exportFile(): void;
  chooseFile(): void;
  confirmRestore(backup: Backup): void;
  cancelRestore(): void;
}

export function useBackupScreen(): BackupScreenState {
  const runtime = useRuntime();
  const previewSheet = useDisclosure();
  const [preview, setPreview] = useState<RestorePreview | null>(null);
  const [outcome, setOutcome] = useState<RestoreOutcome | null>(null);

  async function chooseFile(): Promise<void> {
    setOutcome(null);
    const file = await runtime.files.pickFile();
    if (!file) {
      return;
    }
    const result = await readBackup(file);
    if ('problem' in result) {
      triggerHaptic('error');
      setOutcome(result.problem);
    } else {
      setPreview(previewRestore(runtime, result.backup));
      previewSheet.open();
    }
  }

  async function confirmRestore(backup: Backup): Promise<void> {
    await restoreBackup(runtime, backup);
    triggerHaptic('success');
    previewSheet.close();
    setOutcome('restored');
  }

  return {
    preview: previewSheet.isOpen ? preview : null,
    outcome,
    exportFile: useAsyncAction(() => exportBackup(runtime), showShareFailure).run,
    chooseFile: useAsyncAction(chooseFile, () => setOutcome('unreadable')).run,
    confirmRestore: useAsyncAction(confirmRestore, showSaveFailure).run,
    cancelRestore: previewSheet.close,
  };
}
