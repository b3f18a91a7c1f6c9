import { useMemo } from 'react';
import type { MapGroup } from '../../adapters/map';
import { queryOverlayGeometry } from '../../domain/map/overlayIndex';
import { selectVisibleLabels } from '../../domain/map/overlayLabels';
import { getViewportBounds, type Viewport } from '../../domain/map/viewport';
import { useOverlayIndexes } from '../../hooks/map/useMapOverlays';
import type { ShapeColors } from '../../theme/mapColors';
import { createLabelMarker } from './createLabelMarker';

const STROKE_WIDTH = 2;

/** Returns the visible overlays in viewport, which must keep its identity between renders. */
export function useOverlayGroup(
  viewport: Viewport,
  colors: ShapeColors,
  {
    maxMarkerCount,
    maxVertexCount = Infinity,
  }: { maxMarkerCount: number; maxVertexCount?: number },
): MapGroup {
  const indexes = useOverlayIndexes(
    getViewportBounds(viewport),
    maxVertexCount,
  );
  const shapes = useMemo(
    () => ({
      ...queryOverlayGeometry(indexes, viewport),
      ...colors,
      strokeWidth: STROKE_WIDTH,
    }),
    [indexes, viewport, colors],
  );
  const markers = useMemo(
    () =>
      selectVisibleLabels(
        indexes.flatMap(({ labels }) => labels),
        viewport,
        maxMarkerCount,
      ).map(label => createLabelMarker(label, colors.strokeColor)),
    [indexes, viewport, colors, maxMarkerCount],
  );
  return { key: 'overlays', shapes, markers };
}
