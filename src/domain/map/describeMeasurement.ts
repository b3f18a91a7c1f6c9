import type { TFunction } from 'i18next';
import { groupItems } from '../collections';
import type { FormatContext } from '../formatContext';
import {
  describeLocationSource,
  formatDistance,
} from '../location/describeLocation';
import { formatCoordinates } from '../location/formatCoordinates';
import { isMoreAccurate } from '../location/gpsLocation';
import { convertPosition } from './mapOverlay';
import { createMeasuredGeometry, type Measurement } from './measurement';
import { calculateAreaM2, calculateLengthM, formatArea } from './shapeSize';

/** Returns the area, length or coordinates, or null while measurement is incomplete. */
export function formatMeasuredValue(
  measurement: Measurement,
  { t, coordinateFormat }: FormatContext,
): string | null {
  const geometry = createMeasuredGeometry(measurement);
  switch (geometry?.type) {
    case 'Point':
      return formatCoordinates(
        convertPosition(geometry.coordinates),
        coordinateFormat,
      );
    case 'LineString':
      return formatDistance(calculateLengthM(measurement.points), t);
    case 'Polygon':
      return formatArea(
        calculateAreaM2(geometry.coordinates.flat().map(convertPosition)),
        t,
      );
    default:
      return null;
  }
}

/** Returns where the points came from. Those from GPS are described by the worst of them. */
export function describeMeasuredSource(
  { points }: Measurement,
  t: TFunction,
): string {
  const isMocked = points.some(point => point.isMocked);
  return groupItems(points, ({ source }) => source)
    .map(group => {
      const worstPoint = group.reduce((worst, point) =>
        isMoreAccurate(worst, point) ? point : worst,
      );
      return describeLocationSource(
        { ...worstPoint, isMocked: isMocked && worstPoint.source === 'gps' },
        t,
      );
    })
    .join(', ');
}
