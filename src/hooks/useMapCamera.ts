import { useState } from 'react';
import type { MapRegion } from '@/src/domain/mapRegion';

export interface MapCamera {
  /** The region that the app last moved the map to. */
  camera: MapRegion;
  /** Differs from `camera` once the user has panned or zoomed. */
  visibleRegion: MapRegion;
  moveCamera(region: MapRegion): void;
  setVisibleRegion(region: MapRegion): void;
}

/** Moves to `getOverview()` at first and whenever `overviewKey` changes, and at no other time. */
export function useMapCamera(overviewKey: string, getOverview: () => MapRegion): MapCamera {
  const [camera, setCamera] = useState(getOverview);
  const [visibleRegion, setVisibleRegion] = useState(camera);
  const [appliedKey, setAppliedKey] = useState(overviewKey);

  function moveCamera(region: MapRegion): void {
    setCamera(region);
    setVisibleRegion(region);
  }

  if (overviewKey !== appliedKey) {
    setAppliedKey(overviewKey);
    moveCamera(getOverview());
  }

  return { camera, visibleRegion, moveCamera, setVisibleRegion };
}
