import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Origin } from '@/src/domain/distance';
import { useRuntime } from './useRuntime';
import { useSettings } from './useSettings';

/** Returns the town searched since launch, else the device position, else the stored town. */
export function useOrigin(): Origin | null {
  const { searchedOrigin, devicePosition } = useStore(useRuntime().locationStore);
  const { origin: storedOrigin } = useSettings();
  const deviceOrigin = useMemo(
    () => devicePosition && { ...devicePosition, label: null },
    [devicePosition],
  );
  return searchedOrigin ?? deviceOrigin ?? storedOrigin;
}
