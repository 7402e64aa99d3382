import { LOCATION_DENIED_TEXT } from '@/src/constants/permissionTexts';
import { selectDeviceOrigin } from '@/src/services/location';
import { offerSystemSettings } from '@/src/services/systemSettings';
import { showFailure } from '@/src/utils/failure.utils';
import { type AsyncAction, useAsyncAction } from './useAsyncAction';
import { useRuntime } from './useRuntime';

function showLocationFailure(): void {
  showFailure('We couldn’t find your location', 'Check that location is on, or search for a town.');
}

/** The "My location" action. */
export function useLocateDevice(): AsyncAction {
  const runtime = useRuntime();

  async function locateDevice(): Promise<void> {
    if ((await runtime.locationProvider.requestPermission()) !== 'granted') {
      await offerSystemSettings(runtime, LOCATION_DENIED_TEXT);
    } else if (!(await selectDeviceOrigin(runtime))) {
      showLocationFailure();
    }
  }

  return useAsyncAction(locateDevice, showLocationFailure);
}
