import type { Location } from '../../domain/geo/location';

/** A saved location on Detail: its coordinates, accuracy and source, with a copy button. */
export function LocationDetails(_props: { label: string; location: Location }) {
  return null;
}
