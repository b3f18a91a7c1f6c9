import type { Location } from '../../domain/geo/location';
import type { RecordType } from '../../domain/records/record';

/** An offline map of one location that opens the Map screen, with a "Go to" button. */
export function MiniMap(_props: {
  location: Location;
  recordType: RecordType;
}) {
  return null;
}
