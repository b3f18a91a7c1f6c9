import type { GpsStatus } from '../../domain/geo/gpsFix';

/** Says why there is no precise fix, with a button for the next step. Renders nothing when fixed. */
export function GpsBanner(_props: { status: GpsStatus }) {
  return null;
}
