import type { Coordinates } from '@dropby/feed-schema';
import type { ReactNode } from 'react';
import type { MapRegion } from '@/src/domain/mapRegion';

export interface MapPin extends Coordinates {
  /** Must change whenever `icon` looks different, because Android rasterizes the icon once. */
  key: string;
  label: string;
  icon: ReactNode;
  /** The point of `icon` that lies on the position. */
  anchor: 'bottom' | 'center';
  onPress?(): void;
}

export interface MapCanvasProps {
  /** The map moves to this region whenever the object's identity changes. */
  camera: MapRegion;
  pins: MapPin[];
  isInteractive: boolean;
  onRegionChange?(region: MapRegion): void;
  onLoaded?(): void;
  onBackgroundPress?(): void;
}
