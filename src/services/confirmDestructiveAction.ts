import type { ConfirmationDialog, ConfirmationRequest } from '@/src/types/device.types';
import { triggerHaptic } from '@/src/utils/haptics.utils';

export function confirmDestructiveAction(
  dialog: ConfirmationDialog,
  request: Omit<ConfirmationRequest, 'isDestructive'>,
): Promise<boolean> {
  triggerHaptic('heavy');
  return dialog.requestConfirmation({ ...request, isDestructive: true });
}
