import { useMemo } from 'react';
import type { MapGroup } from '../../adapters/map';
import { queryOverlayGeometry } from '../../domain/map/overlayGeometry';
import type { IndexedOverlay } from '../../domain/map/overlayIndex';
import { selectVisibleLabels } from '../../domain/map/overlayLabels';
import { getViewportBounds, type Viewport } from '../../domain/map/viewport';
import { useIndexedOverlays } from '../../hooks/map/useMapOverlays';
import type { ShapeColors } from '../../theme/mapColors';
import { createLabelMarker } from './createLabelMarker';

const STROKE_WIDTH = 2;
/** With more lines in view, strokes of the full width would merge into a blot. */
const MAX_WIDE_LINE_COUNT = 500;

/** Returns the visible overlays in viewport, which must keep its identity between renders. */
export function useOverlayGroup(
  viewport: Viewport,
  colors: ShapeColors,
  maxMarkerCount: number,
): MapGroup & { overlays: IndexedOverlay[] } {
  const overlays = useIndexedOverlays(getViewportBounds(viewport));
  const shapes = useMemo(() => {
    const geometry = queryOverlayGeometry(overlays, viewport);
    const isDense = geometry.lines.length > MAX_WIDE_LINE_COUNT;
    return {
      ...geometry,
      ...colors,
      strokeWidth: isDense ? STROKE_WIDTH / 2 : STROKE_WIDTH,
    };
  }, [overlays, viewport, colors]);
  const markers = useMemo(
    () =>
      selectVisibleLabels(overlays, viewport, maxMarkerCount).map(label =>
        createLabelMarker(label, colors.strokeColor),
      ),
    [overlays, viewport, colors, maxMarkerCount],
  );
  return { key: 'overlays', shapes, markers, overlays };
}
