import type { MapOverlay } from '../../domain/map/mapOverlay';
import { toFileNameSegment } from '../../domain/reports/reportFileName';
import type { AppServices } from '../../services/appServices';
import { loadOverlayGeometry } from '../../services/map/overlayStore';
import { serializeOverlayKml } from '../../services/map/serializeOverlayKml';
import { writeTextPieces } from '../../services/map/writeTextPieces';
import { createTemporaryDirectory } from '../../services/storage/directories';

/** Opens the share sheet with overlay as a KML file, which stays until the next launch. */
export async function shareMapOverlay(
  services: AppServices,
  overlay: MapOverlay,
  signal?: AbortSignal,
): Promise<void> {
  const { files, documents } = services.adapters;
  const geoJson = await loadOverlayGeometry(services, overlay);
  const path = `${await createTemporaryDirectory(files)}/${toFileNameSegment(overlay.name) || 'map'}.kml`;
  await writeTextPieces(
    files,
    path,
    serializeOverlayKml(overlay, geoJson),
    signal,
  );
  await documents.shareFiles([
    { path, mimeType: 'application/vnd.google-earth.kml+xml' },
  ]);
}
