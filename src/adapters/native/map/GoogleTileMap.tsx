import { Fragment, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type Region } from 'react-native-maps';
import { MAX_ZOOM, MIN_ZOOM } from '../../../domain/map/camera';
import type { MapCamera } from '../../../domain/map/viewport';
import type { TileMapProps } from '../../map';
import {
  convertRegionToCamera,
  fromLatLng,
  isSameCamera,
  toGoogleCamera,
} from './googleCamera';
import { GoogleMarkers } from './GoogleMarkers';
import { GoogleShapes } from './GoogleShapes';

// Hybrid is satellite imagery with the names of villages and roads.
const MAP_TYPES = { road: 'standard', satellite: 'hybrid' } as const;

export function GoogleTileMap({
  viewport,
  groups,
  layer,
  colorScheme,
  onCameraMove,
  onCameraIdle,
  onPress,
  onLongPress,
  onReady,
  onTilesLoaded,
}: TileMapProps) {
  const { center, zoom, width } = viewport;
  const mapRef = useRef<MapView>(null);
  const [initialCamera] = useState(() => toGoogleCamera(viewport));
  const [readyCount, setReadyCount] = useState(0);
  const isReady = readyCount > 0;
  const nativeCameraRef = useRef<MapCamera>({ center, zoom });
  // The SDK also reports its first layout and each setCamera call, which move nothing.
  const isMovingRef = useRef(false);

  useEffect(() => {
    const nativeCamera = nativeCameraRef.current;
    // The SDK drops a camera that is set before it is ready.
    if (
      isReady &&
      (center !== nativeCamera.center || zoom !== nativeCamera.zoom)
    ) {
      nativeCameraRef.current = { center, zoom };
      isMovingRef.current = false;
      mapRef.current?.setCamera(toGoogleCamera({ center, zoom }));
    }
  }, [isReady, center, zoom]);

  function reportMove(region: Region) {
    // A map without a layout has an empty region.
    if (!isReady || region.longitudeDelta === 0) {
      return;
    }
    const camera = convertRegionToCamera(region, width);
    isMovingRef.current ||= !isSameCamera(camera, nativeCameraRef.current);
    if (isMovingRef.current) {
      onCameraMove(camera);
    }
  }

  async function reportIdle(region: Region) {
    reportMove(region);
    if (!isMovingRef.current) {
      return;
    }
    isMovingRef.current = false;
    const regionCamera = convertRegionToCamera(region, width);
    nativeCameraRef.current = regionCamera;
    // The region is rounded to whole pixels, so it serves only when getCamera fails.
    const camera = await mapRef.current?.getCamera().catch(() => undefined);
    if (nativeCameraRef.current === regionCamera) {
      nativeCameraRef.current = camera?.zoom
        ? { center: fromLatLng(camera.center), zoom: camera.zoom }
        : regionCamera;
      onCameraIdle(nativeCameraRef.current);
    }
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      mapType={MAP_TYPES[layer]}
      userInterfaceStyle={colorScheme}
      initialCamera={initialCamera}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      onMapReady={() => {
        setReadyCount(count => count + 1);
        onReady();
      }}
      onMapLoaded={() => onTilesLoaded()}
      onRegionChange={reportMove}
      onRegionChangeComplete={reportIdle}
      onPress={({ nativeEvent }) =>
        nativeEvent.action === 'marker-press' ||
        onPress(fromLatLng(nativeEvent.coordinate))
      }
      // The SDK gives a tap on a name to its marker or point of interest, and not to the map.
      onMarkerPress={({ nativeEvent }) =>
        onPress(fromLatLng(nativeEvent.coordinate))
      }
      onPoiClick={({ nativeEvent }) =>
        onPress(fromLatLng(nativeEvent.coordinate))
      }
      onLongPress={({ nativeEvent }) =>
        onLongPress(fromLatLng(nativeEvent.coordinate))
      }
    >
      {isReady &&
        groups.map(({ key, shapes, markers }, index) => (
          // When its screen returns, Android creates the map again and gives each shape its first coordinates.
          <Fragment key={`${readyCount}/${key}`}>
            {shapes && <GoogleShapes shapes={shapes} zIndex={index} />}
            <GoogleMarkers markers={markers} zIndex={index} />
          </Fragment>
        ))}
    </MapView>
  );
}
