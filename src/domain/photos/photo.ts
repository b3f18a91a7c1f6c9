import { z } from 'zod';
import { createGpsLocation } from '../location/gpsLocation';
import {
  latitudeSchema,
  longitudeSchema,
  type Location,
} from '../location/location';
import { dateTimeSchema, idSchema } from '../schemas';
import { storedFileSchema, type StoredFile } from '../storage/storedFile';

export const MAX_PHOTO_COUNT = 6;

export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const STORED_JPEG_OPTIONS = { maxEdgePx: 1600, quality: 85 };
/** Covers a 100 dp tile with a 9:16 photo at a pixel ratio of 2. */
export const THUMBNAIL_JPEG_OPTIONS = { maxEdgePx: 360, quality: 75 };

export const MAX_IMPORT_MEGABYTES = 50;
export const MAX_IMPORT_MEGAPIXELS = 110;
/** Holds one frame and its stamped copy, and leaves room to save the record. */
export const MIN_FREE_MEGABYTES = 20;

/** Each record or draft that holds the file stores this as JSON, so a new field must be optional. */
export const photoSchema = storedFileSchema.extend({
  lat: latitudeSchema.nullable().default(null),
  lng: longitudeSchema.nullable().default(null),
  accuracyM: z.number().min(0).nullish(),
  isMocked: z.boolean().optional(),
  /** Present when the coordinates are of a fix that was no longer current at the shutter. */
  fixAgeS: z.number().min(0).optional(),
  /** True when the caption on the stamp holds coordinates or a link. */
  hasCaptionLocation: z.boolean().optional(),
  takenAt: dateTimeSchema,
  /** What takenAt is the time of. Version 1 stored neither this nor source. */
  timeSource: z.enum(['capture', 'import']).optional(),
  source: z.enum(['camera', 'gallery']).optional(),
});

/** The unfiled photos of one use of the camera. They become the photos of one record. */
export const photoSetSchema = z.object({
  id: idSchema,
  photos: z.tuple([photoSchema], photoSchema),
});

export type Photo = z.infer<typeof photoSchema>;
export type PhotoOrigin = Omit<Photo, keyof StoredFile>;
export type PhotoSet = z.infer<typeof photoSetSchema>;

/** Returns where photo was taken, with the accuracy and mock flag of its fix. */
export function getPhotoLocation({
  lat,
  lng,
  accuracyM = null,
  isMocked,
}: PhotoOrigin): Location | null {
  return lat === null || lng === null
    ? null
    : createGpsLocation({ lat, lng, accuracyM, isMocked });
}

/** True for an aged or a mock fix, which a form only offers and never takes by itself. */
export function hasUntrustedFix({ fixAgeS, isMocked }: PhotoOrigin): boolean {
  return Boolean(fixAgeS || isMocked);
}
