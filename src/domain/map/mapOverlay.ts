import { z } from 'zod';
import {
  latitudeSchema,
  longitudeSchema,
  type Coordinates,
} from '../geo/location';
import { dateTimeSchema, idSchema, requiredTextSchema } from '../schemas';
import type { Bounds } from './bounds';

const positionSchema = z.tuple([longitudeSchema, latitudeSchema]);

/** An import splits multi-geometries and collections into these three kinds. */
const overlayGeometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: positionSchema }),
  z.object({
    type: z.literal('LineString'),
    coordinates: z.array(positionSchema).min(2),
  }),
  z.object({
    type: z.literal('Polygon'),
    coordinates: z.array(z.array(positionSchema).min(4)).min(1),
  }),
]);

export const mapOverlaySchema = z.object({
  id: idSchema,
  name: requiredTextSchema,
  isVisible: z.boolean().default(true),
  createdAt: dateTimeSchema,
  geoJson: z.object({
    type: z.literal('FeatureCollection'),
    features: z
      .array(
        z.object({
          type: z.literal('Feature'),
          properties: z.object({ name: z.string().optional() }),
          geometry: overlayGeometrySchema,
        }),
      )
      .min(1),
  }),
});

export type MapOverlay = z.infer<typeof mapOverlaySchema>;
export type OverlayCollection = MapOverlay['geoJson'];
export type OverlayFeature = OverlayCollection['features'][number];
export type OverlayGeometry = OverlayFeature['geometry'];
export type OverlayPosition = z.infer<typeof positionSchema>;

export interface MapOverlaySummary extends Omit<MapOverlay, 'geoJson'> {
  bounds: Bounds;
  vertexCount: number;
}

export type MapOverlayChanges = Partial<Pick<MapOverlay, 'name' | 'isVisible'>>;

function listPositions(geometry: OverlayGeometry): OverlayPosition[] {
  switch (geometry.type) {
    case 'Point':
      return [geometry.coordinates];
    case 'LineString':
      return geometry.coordinates;
    case 'Polygon':
      return geometry.coordinates.flat();
  }
}

export function convertPosition(position: OverlayPosition): Coordinates {
  return { lng: position[0], lat: position[1] };
}

export function listVertices({ features }: OverlayCollection): Coordinates[] {
  return features
    .flatMap(({ geometry }) => listPositions(geometry))
    .map(convertPosition);
}
