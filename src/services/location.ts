import type { GeocodeResult } from '@dropby/feed-schema';
import { shallow } from 'zustand/vanilla/shallow';
import type { DevicePosition } from '@/src/types/device.types';
import type { Runtime } from './runtime';

const POSITION_TIMEOUT_MS = 15_000;

/** Resolves with null when the request fails or exceeds `POSITION_TIMEOUT_MS`. */
function getPositionOrNull(
  { locationProvider }: Runtime,
  isUserInitiated: boolean,
): Promise<DevicePosition | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    locationProvider
      .getPosition({ isUserInitiated })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

/** Never prompts: on Android the prompt backgrounds the app, so a prompt on resume would loop. */
export async function refreshDevicePosition(runtime: Runtime): Promise<void> {
  const { locationProvider, locationStore } = runtime;
  if ((await locationProvider.getPermission()) !== 'granted') {
    locationStore.setState({ devicePosition: null });
    return;
  }
  const devicePosition = await getPositionOrNull(runtime, false);
  const previousPosition = locationStore.getState().devicePosition;
  if (devicePosition && !shallow(devicePosition, previousPosition)) {
    locationStore.setState({ devicePosition });
  }
}

/** Requires a granted permission. Resolves with false when no position is available. */
export async function selectDeviceOrigin(runtime: Runtime): Promise<boolean> {
  const { locationStore } = runtime;
  const { originRevision } = locationStore.getState();
  const devicePosition =
    (await getPositionOrNull(runtime, true)) ?? locationStore.getState().devicePosition;
  if (!devicePosition) {
    return false;
  }
  locationStore.setState((state) =>
    // A town that the user searched during the request stays the origin.
    state.originRevision === originRevision
      ? { devicePosition, searchedOrigin: null, originRevision: originRevision + 1 }
      : { devicePosition },
  );
  return true;
}

export async function selectSearchedOrigin(runtime: Runtime, origin: GeocodeResult): Promise<void> {
  runtime.locationStore.setState(({ originRevision }) => ({
    searchedOrigin: origin,
    originRevision: originRevision + 1,
  }));
  await runtime.settingsStore.saveSettings({ origin });
}
