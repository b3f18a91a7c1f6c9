import { memo } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarker } from '../../map';
import { toLatLng } from './googleCamera';

export const GoogleMarkers = memo(function GoogleMarkersContent({
  markers,
  zIndex,
}: {
  markers: readonly MapMarker[];
  zIndex: number;
}) {
  return markers.map(({ key, coordinates, view, size, anchorY, button }) => (
    <Marker
      key={key}
      coordinate={toLatLng(coordinates)}
      anchor={{ x: 0.5, y: anchorY }}
      tracksViewChanges={false}
      zIndex={zIndex}
      accessibilityLabel={button?.accessibilityLabel}
      onPress={() => button?.onPress()}
    >
      <View collapsable={false} style={size}>
        {view}
      </View>
    </Marker>
  ));
});
