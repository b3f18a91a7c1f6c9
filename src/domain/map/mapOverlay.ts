import { z } from 'zod';
import type { Coordinates } from '../location/location';
import { sumBy } from '../numbers';
import { dateTimeSchema, idSchema, requiredTextSchema } from '../schemas';
import { storedFileSchema } from '../storage/storedFile';
import { boundsSchema, type Bounds } from './bounds';

/** Selects the default label where an attribute key is expected. No attribute has this key. */
export const NAME_COLUMN = '';

/** The attribute keys that the user chose. An overlay has no compartment or village until then. */
const overlayColumnsSchema = z.object({
  label: z.string().nullish(),
  compartment: z.string().nullish(),
  village: z.string().nullish(),
});

export const mapOverlaySchema = z.object({
  id: idSchema,
  name: requiredTextSchema,
  isVisible: z.boolean().default(true),
  createdAt: dateTimeSchema,
  columns: overlayColumnsSchema.optional(),
  bounds: boundsSchema,
  vertexCount: z.int().min(1),
  /** The file of its OverlayCollection. */
  geometry: storedFileSchema,
});

export type MapOverlay = z.infer<typeof mapOverlaySchema>;
export type OverlayColumns = z.infer<typeof overlayColumnsSchema>;
export type OverlayPosition = [lng: number, lat: number];

/** An import splits multi-geometries and collections into these three kinds. */
export type OverlayGeometry =
  | { type: 'Point'; coordinates: OverlayPosition }
  | { type: 'LineString'; coordinates: OverlayPosition[] }
  | { type: 'Polygon'; coordinates: OverlayPosition[][] };

export interface OverlayFeature {
  type: 'Feature';
  properties: {
    /** The default label. */
    name?: string;
    /** The file's columns. Only the first part of a split feature has them. */
    attributes?: Record<string, string>;
    /** On the later parts of a split feature: the distance to its first part in the collection. */
    partIndex?: number;
  };
  geometry: OverlayGeometry;
}

export interface OverlayCollection {
  type: 'FeatureCollection';
  features: OverlayFeature[];
}

export type MapOverlayChanges = Partial<
  Pick<MapOverlay, 'name' | 'isVisible' | 'columns'>
>;

export function convertPosition(position: OverlayPosition): Coordinates {
  return { lng: position[0], lat: position[1] };
}

/** A point is one line of one position. */
export function listLines(geometry: OverlayGeometry): OverlayPosition[][] {
  switch (geometry.type) {
    case 'Point':
      return [[geometry.coordinates]];
    case 'LineString':
      return [geometry.coordinates];
    case 'Polygon':
      return geometry.coordinates;
  }
}

/** Extends bounds to lines. Allocates and calls nothing for a vertex, since an overlay can have a million. */
export function calculateLineBounds(
  lines: readonly OverlayPosition[][],
  bounds: Bounds = { west: 180, south: 90, east: -180, north: -90 },
): Bounds {
  let { west, south, east, north } = bounds;
  for (const line of lines) {
    for (let index = 0; index < line.length; index++) {
      const { 0: lng, 1: lat } = line[index]!;
      west = lng < west ? lng : west;
      south = lat < south ? lat : south;
      east = lng > east ? lng : east;
      north = lat > north ? lat : north;
    }
  }
  return { west, south, east, north };
}

export function measureOverlay({
  features,
}: OverlayCollection): Pick<MapOverlay, 'bounds' | 'vertexCount'> {
  const lines = features.flatMap(({ geometry }) => listLines(geometry));
  return {
    bounds: calculateLineBounds(lines),
    vertexCount: sumBy(lines, line => line.length),
  };
}
