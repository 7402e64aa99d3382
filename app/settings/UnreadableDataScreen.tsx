import type { ReactElement } from 'react';
import { Button } from '@/src/components/ui/Button';
import { MessageView } from '@/src/components/ui/MessageView';
import { ScreenContainer } from '@/src/components/ui/ScreenContainer';
import { APP_NAME } from '@/src/constants/brand';
import { useAsyncAction } from '@/src/hooks/useAsyncAction';
import { useDeleteUserData } from '@/src/hooks/useDeleteUserData';
import { useRuntime } from '@/src/hooks/useRuntime';
import { exportBackup } from '@/src/services/backupFile';
import { showShareFailure } from '@/src/utils/failure.utils';

interface UnreadableDataScreenProps {
  isNewerFormat: boolean;
  onReload(): void;
}

export function UnreadableDataScreen({
  isNewerFormat,
  onReload,
}: UnreadableDataScreenProps): ReactElement {
  const deleteUserData = useDeleteUserData(onReload);
  const runtime = useRuntime();
  const exportFile = useAsyncAction(() => exportBackup(runtime), showShareFailure);
  return (
    <ScreenContainer>
      <MessageView
        icon="lock-closed-outline"
        title="We couldn’t read your saved data"
        message={
          isNewerFormat
            ? `It was saved by a newer version of ${APP_NAME}. Update the app to open it. Nothing has been changed.`
            : 'Nothing has been changed. Try again, or restart your phone. If that doesn’t help, you can delete it and start over.'
        }
      >
        <Button label="Retry" icon="refresh" onPress={onReload} />
        {runtime.donationsStore.isLoaded() && (
          <Button variant="secondary" label="Export my donations" onPress={exportFile.run} />
        )}
        <Button variant="destructive" label="Delete all my data" onPress={deleteUserData.run} />
      </MessageView>
    </ScreenContainer>
  );
}
