import { z } from 'zod';
import { roundNumber } from '../numbers';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const locationSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
  accuracyM: z.number().min(0).nullable().default(null),
  source: z.enum(['gps', 'map', 'manual']),
  /** Present only when a mock location provider supplied the position. */
  isMocked: z.boolean().optional(),
});

export const coordinatesSchema = locationSchema.pick({ lat: true, lng: true });
/** Only an imported row has null. A blank input is undefined, which this refuses. */
export const requiredLocationSchema = locationSchema.nullable();

export type Location = z.infer<typeof locationSchema>;
export type Coordinates = z.infer<typeof coordinatesSchema>;

/** The state of one location field in a form. Drafts store it as JSON. */
export interface LocationInput {
  /** From GPS, the map, a photo or the saved record. Ignored while typedText is not blank. */
  location: Location | null;
  typedText: string;
  /** True when the form took location from GPS or from its first photo without a tap. */
  isAutomatic: boolean;
  /** True after the user accepted an accuracy worse than POOR_ACCURACY_M. */
  isAccuracyAccepted: boolean;
}

const POOR_ACCURACY_M = 50;
/** Two points that are further apart are different sites, not two measurements of one. */
export const MAX_SAME_SITE_DISTANCE_M = 200;

export function createLocationInput(location: Location | null): LocationInput {
  return {
    location,
    typedText: '',
    isAutomatic: false,
    isAccuracyAccepted: false,
  };
}

/** Rounds to about 1 cm. Adding 0 turns -0 into 0. */
export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: roundNumber(lat, 7) + 0, lng: roundNumber(lng, 7) + 0 };
}

export function createMapLocation(point: Coordinates): Location {
  return { ...roundCoordinates(point), accuracyM: null, source: 'map' };
}

export function isPoorAccuracy(accuracyM: number | null): boolean {
  return accuracyM !== null && accuracyM > POOR_ACCURACY_M;
}

export function isUnreliableLocation(location: Location): boolean {
  return Boolean(location.isMocked) || isPoorAccuracy(location.accuracyM);
}

export function isInGujarat({ lat, lng }: Coordinates): boolean {
  return lat >= 20 && lat <= 24.8 && lng >= 68 && lng <= 74.6;
}

/** Returns the point with lat and lng exchanged when that lies in Gujarat, and otherwise null. */
export function swapIntoGujarat({ lat, lng }: Coordinates): Coordinates | null {
  const swappedPoint = { lat: lng, lng: lat };
  return isInGujarat(swappedPoint) ? swappedPoint : null;
}
