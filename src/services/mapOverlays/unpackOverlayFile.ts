import { unzipSync } from 'fflate';
import { AppError } from '../../domain/errors';
import { assertOverlaySize } from './overlayLimits';

const ZIP_SIGNATURE = [0x50, 0x4b];
// macOS adds a metadata entry named `._<name>` for each file that it compresses.
const MAP_ENTRY_PATTERN = /(^|\/)(?!\._)[^/]*\.(kml|gpx|geojson)$/i;

/** Returns the map documents inside a KMZ or zip archive, or else bytes itself. */
export function unpackOverlayFile(bytes: Uint8Array): Uint8Array[] {
  assertOverlaySize(bytes.length);
  if (!ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
    return [bytes];
  }
  let unpackedBytes = 0;
  const documents = Object.values(
    unzipSync(bytes, {
      filter({ name, size, originalSize }) {
        if (!MAP_ENTRY_PATTERN.test(name)) {
          return false;
        }
        // fflate copies size bytes of a stored entry, and inflates at most originalSize.
        unpackedBytes += Math.max(size, originalSize);
        assertOverlaySize(unpackedBytes);
        return true;
      },
    }),
  );
  if (documents.length === 0) {
    throw new AppError(
      'overlayUnsupported',
      'The archive has no KML, GPX or GeoJSON entry',
    );
  }
  return documents;
}
