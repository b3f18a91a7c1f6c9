import { locationSchema, type Coordinates } from '../../domain/geo/location';
import { readImageTags } from './readImageTags';

/** Returns the coordinates in the EXIF data of bytes, or null when it holds no valid ones. */
export function readExifLocation(bytes: Uint8Array): Coordinates | null {
  const { gps } = readImageTags(bytes, { gps: true });
  const { data } = locationSchema
    .pick({ lat: true, lng: true })
    .safeParse({ lat: gps?.Latitude, lng: gps?.Longitude });
  // Android redacts a location by zeroing its tags, which then read as 0 or NaN.
  return data && (data.lat !== 0 || data.lng !== 0) ? data : null;
}
