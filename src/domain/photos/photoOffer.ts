import { millisecondsInHour } from 'date-fns/constants';
import { calculateDistanceM } from '../location/distance';
import { MAX_SAME_SITE_DISTANCE_M, type Location } from '../location/location';
import { getPhotoLocation, hasUntrustedFix, type Photo } from './photo';

/** What a photo knows that its form lacks or contradicts. */
export interface PhotoOffer {
  photo: Photo;
  location: Location | null;
  /** From the form's location to the photo's; null unless both exist. */
  distanceM: number | null;
  dateTime: string | null;
}

interface FormFacts {
  location: Location | null;
  /** Null when the form has no field that could take a photo's time. */
  dateTime: string | null;
}

function createOffer(photo: Photo, form: FormFacts): PhotoOffer | null {
  const location = getPhotoLocation(photo);
  const distanceM =
    location && form.location && calculateDistanceM(form.location, location);
  // A photo taken in the form shows the scene now, which says nothing about the time of the event.
  const hasEventTime =
    photo.source === 'gallery' && photo.timeSource === 'capture';
  const dateTime =
    hasEventTime && form.dateTime !== null ? photo.takenAt : null;
  const toleranceM = Math.max(MAX_SAME_SITE_DISTANCE_M, photo.accuracyM ?? 0);
  if (location && (distanceM ?? Infinity) > toleranceM) {
    return { photo, location, distanceM, dateTime };
  }
  const isOtherTime =
    dateTime &&
    form.dateTime &&
    Math.abs(Date.parse(dateTime) - Date.parse(form.dateTime)) >
      millisecondsInHour;
  return isOtherTime
    ? { photo, location: null, distanceM: null, dateTime }
    : null;
}

/** Prefers a location from a current fix, then any location, then only a time. */
export function findPhotoOffer(
  photos: readonly Photo[],
  form: FormFacts,
): PhotoOffer | undefined {
  const offers = photos.flatMap(photo => createOffer(photo, form) ?? []);
  return (
    offers.find(({ location, photo }) => location && !hasUntrustedFix(photo)) ??
    offers.find(({ location }) => location) ??
    offers[0]
  );
}
