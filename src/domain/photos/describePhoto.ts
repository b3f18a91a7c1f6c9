import { joinDetails } from '../collections';
import type { FormatContext } from '../formatContext';
import { formatAccuracy } from '../location/describeLocation';
import { formatCoordinates } from '../location/formatCoordinates';
import { formatDateTime } from '../time/formatDate';
import { getPhotoLocation, type PhotoOrigin } from './photo';

export function formatPhotoPosition(
  { length: photoCount }: readonly PhotoOrigin[],
  index: number,
  t: FormatContext['t'],
): string {
  return t('photos.position', { photoNumber: index + 1, photoCount });
}

/** Never presents an import time as the capture time. */
export function formatPhotoTime(
  { takenAt, timeSource }: PhotoOrigin,
  { t, language }: FormatContext,
): string {
  const dateTime = formatDateTime(takenAt, language);
  return timeSource === 'import' ? t('photos.addedOn', { dateTime }) : dateTime;
}

/** Returns the coordinates of photo, with all that limits their reliability. */
export function formatPhotoLocation(
  photo: PhotoOrigin,
  { t, coordinateFormat }: FormatContext,
): string {
  const location = getPhotoLocation(photo);
  if (!location) {
    return t('photos.noCoordinates');
  }
  return joinDetails([
    formatCoordinates(location, coordinateFormat),
    location.accuracyM && formatAccuracy(location.accuracyM, t),
    location.isMocked && t('location.mockSource'),
    photo.fixAgeS && t('photos.fixAge', { fixAgeS: photo.fixAgeS }),
  ]);
}
