import { memo, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarker } from '../../map';
import { toLatLng } from './googleCamera';

const TRACKING_DURATION_MS = 300;

function GoogleMarker({
  marker: { coordinates, view, size, anchorY, button },
  zIndex,
}: {
  marker: MapMarker;
  zIndex: number;
}) {
  // The SDK copies a tracked view into a bitmap every 40 ms, and once more when tracking ends.
  // Without that last copy, a marker can keep a bitmap from before its children had a layout.
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      coordinate={toLatLng(coordinates)}
      anchor={{ x: 0.5, y: anchorY }}
      tracksViewChanges={isTracking}
      zIndex={zIndex}
      accessibilityLabel={button?.accessibilityLabel}
      onPress={() => button?.onPress()}
    >
      <View collapsable={false} style={size}>
        {view}
      </View>
    </Marker>
  );
}

export const GoogleMarkers = memo(function GoogleMarkersContent({
  markers,
  zIndex,
}: {
  markers: readonly MapMarker[];
  zIndex: number;
}) {
  return markers.map(marker => (
    <GoogleMarker key={marker.key} marker={marker} zIndex={zIndex} />
  ));
});
