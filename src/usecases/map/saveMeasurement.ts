import { v4 as createUuid } from 'uuid';
import type { FormatContext } from '../../domain/formatContext';
import {
  describeMeasuredSource,
  formatMeasuredValue,
} from '../../domain/map/describeMeasurement';
import { mapOverlaySchema, type MapOverlay } from '../../domain/map/mapOverlay';
import {
  createMeasuredGeometry,
  type Measurement,
} from '../../domain/map/measurement';
import { toDateTime } from '../../domain/time/dateTime';
import { formatDateTime } from '../../domain/time/formatDate';
import type { AppServices } from '../../services/appServices';
import { addMapOverlay } from '../../services/map/overlayStore';

/** Stores measurement as an overlay whose attributes say how and when it was measured. */
export async function saveMeasurement(
  services: AppServices,
  measurement: Measurement,
  context: FormatContext,
): Promise<MapOverlay> {
  const { t, language } = context;
  const geometry = createMeasuredGeometry(measurement);
  if (!geometry) {
    throw new Error(
      `${measurement.points.length} points form no ${measurement.kind}`,
    );
  }
  const name = mapOverlaySchema.shape.name.parse(measurement.name.trim());
  const createdAt = toDateTime(new Date());
  const attributes = {
    [t('mapTools.measurement')]:
      `${formatMeasuredValue(measurement, context)} (${describeMeasuredSource(measurement, t)})`,
    [t('common.date')]: formatDateTime(createdAt, language),
  };
  return addMapOverlay(services, {
    id: createUuid(),
    name,
    isVisible: true,
    createdAt,
    geoJson: {
      type: 'FeatureCollection',
      features: [
        { type: 'Feature', properties: { name, attributes }, geometry },
      ],
    },
  });
}
