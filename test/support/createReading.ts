const METRES_PER_LATITUDE_DEG = 110719;

/** Returns a reading northM metres north of a point in Gir. */
export function createReading(northM: number, accuracyM: number) {
  return {
    lat: 21.1243 + northM / METRES_PER_LATITUDE_DEG,
    lng: 70.8242,
    accuracyM,
  };
}
