import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { dateTimeSchema } from '../../domain/schemas';
import { toDateTime } from '../../domain/time/dateTime';
import { readImageTags } from './readImageTags';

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
