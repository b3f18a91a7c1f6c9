import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from './geo/location';
import { dateTimeSchema, idSchema } from './schemas';

export const MAX_PHOTO_COUNT = 6;

/** A stored photo, apart from the record or draft that holds it. Its file is `photos/<id>.jpg`. */
export const photoSchema = z.object({
  id: idSchema,
  lat: latitudeSchema.nullable().default(null),
  lng: longitudeSchema.nullable().default(null),
  takenAt: dateTimeSchema,
  sizeBytes: z.int().min(0),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
});

export type Photo = z.infer<typeof photoSchema>;
export type PhotoOrigin = Pick<Photo, 'lat' | 'lng' | 'takenAt'>;
