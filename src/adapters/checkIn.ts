import type { ComponentType } from 'react';

import type { Coordinates, MapArea } from '@/utils/geography';

export interface LocationFix extends Coordinates {
  accuracyM: number;
}

/** `approximate` is a permission that was granted without precise location. */
export type LocationAccess = 'granted' | 'undetermined' | 'denied' | 'approximate' | 'servicesOff';

export interface ZoneMapProps {
  /** The circle to fit in the view. */
  viewport: MapArea;
  zone: MapArea | null;
  position: LocationFix | null;
  /** Without it, the map ignores touches. */
  onPress?: (coordinates: Coordinates) => void;
}

export interface CheckInAdapters {
  locationProvider: {
    getAccess(): Promise<LocationAccess>;
    /** Shows the system's permission prompt when the system still allows one. */
    requestAccess(): Promise<LocationAccess>;
    /** Rejects when no fix arrives within `FIX_TIMEOUT_MS`. */
    getFix(): Promise<LocationFix>;
    watchFixes(listener: (fix: LocationFix) => void): () => void;
  };
  /** Fills its parent. */
  ZoneMap: ComponentType<ZoneMapProps>;
}

export const FIX_TIMEOUT_MS = 15_000;
