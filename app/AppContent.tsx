import type { ReactElement } from 'react';
import { ErrorBoundary } from '@/src/components/ui/ErrorBoundary';
import { useAppStartup } from '@/src/hooks/useAppStartup';
import { useDeviceUpdates } from '@/src/hooks/useDeviceUpdates';
import { useFeedSync } from '@/src/hooks/useFeedSync';
import { useNotificationSync } from '@/src/hooks/useNotificationSync';
import { RootNavigator } from './navigation/RootNavigator';
import { UnreadableDataScreen } from './settings/UnreadableDataScreen';

/** A separate component, so that its subscriptions do not render the navigator again. */
function BackgroundSync(): null {
  useDeviceUpdates();
  useNotificationSync();
  useFeedSync('events');
  useFeedSync('news');
  useFeedSync('info');
  return null;
}

export function AppContent(): ReactElement | null {
  const { status, loadStoredData } = useAppStartup();
  if (status === 'loading') {
    return null;
  }
  if (status !== 'ready') {
    return (
      <UnreadableDataScreen
        isNewerFormat={status === 'newerDataFormat'}
        onReload={loadStoredData}
      />
    );
  }
  return (
    <ErrorBoundary>
      <BackgroundSync />
      <RootNavigator />
    </ErrorBoundary>
  );
}
