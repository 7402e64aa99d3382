import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirmDestructiveAction } from '@/src/services/confirmDestructiveAction';
import { useAppNavigation } from './useAppNavigation';
import { useRuntime } from './useRuntime';

/** Asks before the user leaves unsaved changes. Call the returned function once they are saved. */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const { dialog } = useRuntime();
  const navigation = useAppNavigation();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const mayLeave =
      isDisabledRef.current ||
      (await confirmDestructiveAction(dialog, {
        title: 'Discard your changes?',
        message: 'What you entered hasn’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
      }));
    if (mayLeave) {
      navigation.dispatch(data.action);
    }
  });

  return function disableGuard() {
    isDisabledRef.current = true;
  };
}
