import { fitCamera } from '../../src/domain/map/camera';
import { MAX_MARKER_COUNT } from '../../src/domain/map/clusters';
import { queryOverlayGeometry } from '../../src/domain/map/overlayGeometry';
import type { IndexedOverlay } from '../../src/domain/map/overlayIndex';
import { selectVisibleLabels } from '../../src/domain/map/overlayLabels';
import { createShapePaths } from '../../src/domain/map/shapePaths';
import { expandViewport } from '../../src/domain/map/viewport';

const MAP_SIZE = { width: 360, height: 720 };

/** Does the work of one redraw that shows all of overlay. Returns the number of lines. */
export function drawOverlay(overlay: IndexedOverlay): number {
  const viewport = expandViewport({
    ...MAP_SIZE,
    ...fitCamera(overlay.bounds, MAP_SIZE),
  });
  const geometry = queryOverlayGeometry([overlay], viewport);
  selectVisibleLabels([overlay], viewport, MAX_MARKER_COUNT);
  createShapePaths(geometry, viewport, 0);
  return geometry.lines.length;
}
