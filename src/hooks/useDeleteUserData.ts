import { confirmDestructiveAction } from '@/src/services/confirmDestructiveAction';
import { deleteUserData } from '@/src/services/userData';
import { showFailure } from '@/src/utils/failure.utils';
import { type AsyncAction, useAsyncAction } from './useAsyncAction';
import { useRuntime } from './useRuntime';

export function useDeleteUserData(onDeleted?: () => void): AsyncAction {
  const runtime = useRuntime();

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirmDestructiveAction(runtime.dialog, {
      title: 'Delete all my data?',
      message:
        'This removes your donations, reminders, favourites and settings from this phone. It can’t be undone.',
      confirmLabel: 'Delete',
    });
    if (isConfirmed) {
      await deleteUserData(runtime);
      onDeleted?.();
    }
  }

  return useAsyncAction(confirmAndDelete, () => showFailure('We couldn’t delete everything'));
}
