import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, type LatLng } from 'react-native-maps';

import type { ZoneMapProps } from '@/adapters/checkIn';
import { usePalette } from '@/theme';
import { getMetresPerDegree } from '@/utils/geography';

const ZONE_FILL_ALPHA = '26';

export const NativeZoneMap = ({ viewport, zone, position, onPress }: ZoneMapProps) => {
  const { isDark, tones } = usePalette();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const { lat, lng, radiusM } = viewport;
  const region = useMemo(() => {
    const metresPerDegree = getMetresPerDegree(lat);
    return {
      latitude: lat,
      longitude: lng,
      latitudeDelta: (2 * radiusM) / metresPerDegree.lat,
      longitudeDelta: (2 * radiusM) / metresPerDegree.lng,
    };
  }, [lat, lng, radiusM]);

  useEffect(() => {
    if (isReady) mapRef.current?.animateToRegion(region);
  }, [isReady, region]);

  const handlePress = ({ nativeEvent }: { nativeEvent: { coordinate: LatLng } }) =>
    onPress?.({ lat: nativeEvent.coordinate.latitude, lng: nativeEvent.coordinate.longitude });

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      showsUserLocation={!!position}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      scrollEnabled={!!onPress}
      zoomEnabled={!!onPress}
      onMapReady={() => setIsReady(true)}
      onPress={handlePress}
      onPoiClick={handlePress}
    >
      {zone && (
        <Circle
          center={{ latitude: zone.lat, longitude: zone.lng }}
          radius={zone.radiusM}
          strokeWidth={2}
          strokeColor={tones.blue.foreground}
          fillColor={tones.blue.foreground + ZONE_FILL_ALPHA}
        />
      )}
    </MapView>
  );
};
