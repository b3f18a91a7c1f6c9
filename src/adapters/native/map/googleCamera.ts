import type { Camera, LatLng, Region } from 'react-native-maps';
import type { Coordinates } from '../../../domain/location/location';
import {
  calculateOffset,
  measureBounds,
  type MapCamera,
} from '../../../domain/map/viewport';

/** The rounding error of a region that is measured in whole device pixels. */
const CENTER_TOLERANCE_PX = 1;
const ZOOM_TOLERANCE = 0.01;

export function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function fromLatLng({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}

/** Android throws when initialCamera lacks pitch or heading. */
export function toGoogleCamera({ center, zoom }: MapCamera): Camera {
  return { center: toLatLng(center), zoom, heading: 0, pitch: 0 };
}

/** A region's latitude is the mean of its edges, which Web Mercator does not draw at the centre. */
export function convertRegionToCamera(
  { latitude, longitude, latitudeDelta, longitudeDelta }: Region,
  viewWidth: number,
): MapCamera {
  // Android reports a negative delta across the antimeridian.
  const spanDeg = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  const { center, width } = measureBounds(
    {
      west: -spanDeg / 2,
      east: spanDeg / 2,
      south: latitude - latitudeDelta / 2,
      north: latitude + latitudeDelta / 2,
    },
    0,
  );
  return {
    center: { lat: center.lat, lng: longitude },
    zoom: Math.log2(viewWidth / width),
  };
}

export function isSameCamera(first: MapCamera, second: MapCamera): boolean {
  const { x, y } = calculateOffset(first, second.center);
  return (
    Math.hypot(x, y) < CENTER_TOLERANCE_PX &&
    Math.abs(first.zoom - second.zoom) < ZOOM_TOLERANCE
  );
}
