import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import {
  load as loadTags,
  type ExpandedTags,
  type IncludeTagsOptions,
} from 'exifreader';
import {
  coordinatesSchema,
  type Coordinates,
} from '../../domain/location/location';
import { dateTimeSchema } from '../../domain/schemas';
import { toDateTime } from '../../domain/time/dateTime';

/** Never throws: an image with unreadable metadata may still decode. bytes may be a file's start. */
function readImageTags(
  bytes: Uint8Array,
  includeTags: IncludeTagsOptions,
): ExpandedTags {
  try {
    return loadTags(bytes, { expanded: true, includeTags });
  } catch {
    return {};
  }
}

/** Returns width times height without decoding the image, or null when bytes does not give them. */
export function readPixelCount(bytes: Uint8Array): number | null {
  const { file, png, gif, riff, exif } = readImageTags(bytes, {
    file: true,
    png: ['Image Width', 'Image Height'],
    gif: true,
    riff: true,
    exif: ['PixelXDimension', 'PixelYDimension'],
  });
  const header = [file, png, gif].find(group => group?.['Image Width']);
  const width =
    header?.['Image Width'] ?? riff?.ImageWidth ?? exif?.PixelXDimension;
  const height =
    header?.['Image Height'] ?? riff?.ImageHeight ?? exif?.PixelYDimension;
  return Number(width?.value) * Number(height?.value) || null;
}

/** Returns the coordinates in the EXIF data of bytes, or null when it holds no valid ones. */
export function readExifLocation(bytes: Uint8Array): Coordinates | null {
  const { gps = {} } = readImageTags(bytes, { gps: true });
  const point = { lat: gps.Latitude, lng: gps.Longitude };
  const { data } = coordinatesSchema.safeParse(point);
  // Android redacts a location by zeroing its tags, which then read as 0 or NaN.
  return data && (data.lat !== 0 || data.lng !== 0) ? data : null;
}

const EXIF_DATE_TIME_PATTERN = /^(\d{4})\D(\d\d)\D(\d\d)\D(\d\d:\d\d:\d\d)/;

/** Returns when the image was taken, in the phone's zone when the camera recorded no offset. */
export function readExifTime(bytes: Uint8Array): string | null {
  const { exif } = readImageTags(bytes, {
    exif: ['DateTimeOriginal', 'OffsetTimeOriginal'],
  });
  const match = EXIF_DATE_TIME_PATTERN.exec(
    exif?.DateTimeOriginal?.description ?? '',
  );
  const localDateTime = match
    ? `${match.slice(1, 4).join('-')}T${match[4]}`
    : '';
  const dateInPhoneZone = parseISO(localDateTime);
  if (!isValid(dateInPhoneZone)) {
    return null;
  }
  const offset = exif?.OffsetTimeOriginal?.description ?? '';
  return (
    dateTimeSchema.safeParse(localDateTime + offset).data ??
    dateTimeSchema.safeParse(toDateTime(dateInPhoneZone)).data ??
    null
  );
}
