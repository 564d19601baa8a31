from math import asin, cos, radians, sin, sqrt

from rabiang.check_in.schemas import GeoPoint

EARTH_RADIUS_M = 6_371_000


def measure_distance_m(origin: GeoPoint, target: GeoPoint) -> float:
    """Great-circle distance by the haversine formula."""
    lat_term = sin(radians(target.lat - origin.lat) / 2) ** 2
    lng_term = sin(radians(target.lng - origin.lng) / 2) ** 2
    haversine = lat_term + cos(radians(origin.lat)) * cos(radians(target.lat)) * lng_term
    return 2 * EARTH_RADIUS_M * asin(min(1, sqrt(haversine)))
