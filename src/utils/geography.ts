export interface Coordinates {
  lat: number;
  lng: number;
}

export interface MapArea extends Coordinates {
  radiusM: number;
}

const EARTH_RADIUS_M = 6_371_000;
const VIEWPORT_MARGIN = 1.4;
const STREET_VIEW_RADIUS_M = 250;
const THAILAND: MapArea = { lat: 13.75, lng: 100.5, radiusM: 600_000 };

const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

export const getMetresPerDegree = (lat: number) => ({
  lat: toRadians(EARTH_RADIUS_M),
  lng: toRadians(EARTH_RADIUS_M) * Math.cos(toRadians(lat)),
});

/** Great-circle distance by the haversine formula, as the server measures it. */
export const measureDistanceM = (origin: Coordinates, target: Coordinates) => {
  const latTerm = Math.sin(toRadians(target.lat - origin.lat) / 2) ** 2;
  const lngTerm = Math.sin(toRadians(target.lng - origin.lng) / 2) ** 2;
  const haversine =
    latTerm + Math.cos(toRadians(origin.lat)) * Math.cos(toRadians(target.lat)) * lngTerm;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
};

/** The area that shows both `zone` and `position`. */
export const fitViewport = (zone: MapArea | null, position: Coordinates | null): MapArea => {
  if (!zone) return position ? { ...position, radiusM: STREET_VIEW_RADIUS_M } : THAILAND;
  const distanceM = position ? measureDistanceM(zone, position) : 0;
  return { ...zone, radiusM: Math.max(zone.radiusM, distanceM) * VIEWPORT_MARGIN };
};
