import { Alert } from 'react-native';
import type { ConfirmationDialog } from '@/src/types/device.types';

export const dialog: ConfirmationDialog = {
  requestConfirmation: ({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          {
            text: confirmLabel,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
};
