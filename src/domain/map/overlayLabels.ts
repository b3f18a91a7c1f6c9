import polylabel from 'polylabel';
import type { Coordinates } from '../location/location';
import type { Point, Size } from '../pixels';
import { isInBounds } from './bounds';
import { convertPosition } from './mapOverlay';
import { getSpanDeg, thinShapes } from './overlayGeometry';
import {
  getShapeCenter,
  getShapeLabel,
  type IndexedOverlay,
  type OverlayShape,
} from './overlayIndex';
import { calculateFitZoom, listPathPositions } from './overlayPaths';
import {
  calculatePixelsPerDegree,
  createProjection,
  getViewportBounds,
  type Viewport,
} from './viewport';

/** A shape that is smaller on the screen has room only for a name that is shorter still. */
const MIN_NAMED_SHAPE_PX = 64;
const DOT_SIZE = { width: 12, height: 12 };
const CHARACTER_WIDTH_PX = 7;
const LINE_HEIGHT_PX = 18;
const LINE_LENGTH = 18;
/** Bounds the label searches of one redraw. About this many names fill a screen. */
const MAX_NAMED_SHAPE_COUNT = 60;
/** A label is placed on its shape simplified to the first size that leaves room inside. */
const SEARCH_SIZES_PX = [32, 256, 2048];

/** A point of an overlay, or the name of a line or polygon. */
export interface OverlayLabel {
  hasDot: boolean;
  coordinates: Coordinates;
  name: string;
}

/** Cuts a long name before its last words, which often tell it from its neighbours. */
export function splitLabel(name: string): string[] {
  if (name.length <= LINE_LENGTH) {
    return name ? [name] : [];
  }
  const boundaryPattern = /[ _\-/,.]+(?=.)/g;
  const minOffset = Math.max(name.length - LINE_LENGTH, LINE_LENGTH / 2);
  boundaryPattern.lastIndex = minOffset - 1;
  const offset = boundaryPattern.test(name)
    ? boundaryPattern.lastIndex
    : minOffset + name.slice(minOffset).search(/\P{M}/u);
  return [name.slice(0, offset), name.slice(offset)];
}

/** Returns a point on a line, or inside a polygon. A polygon that is too thin has none. */
function findLabelPoint(shape: OverlayShape): Coordinates | null {
  const spanDeg = getSpanDeg(shape);
  for (const sizePx of SEARCH_SIZES_PX) {
    const zoom = calculateFitZoom(spanDeg, sizePx);
    const paths = shape.paths.map(path => listPathPositions(path, zoom));
    if (shape.type === 'LineString') {
      const line = paths[0]!;
      const start = line[Math.floor((line.length - 1) / 2)]!;
      const end = line[Math.floor(line.length / 2)]!;
      return { lng: (start[0] + end[0]) / 2, lat: (start[1] + end[1]) / 2 };
    }
    // Simplifying moves the outline by at most one pixel.
    const pixelDeg = spanDeg / sizePx;
    const position = polylabel(paths, pixelDeg);
    if (position.distance > pixelDeg) {
      return convertPosition(position);
    }
  }
  return null;
}

function hasOverlap(
  box: Point & Size,
  others: readonly (Point & Size)[],
): boolean {
  return others.some(
    ({ x, y, width, height }) =>
      Math.abs(x - box.x) * 2 < width + box.width &&
      Math.abs(y - box.y) * 2 < height + box.height,
  );
}

function listCandidates(overlays: readonly IndexedOverlay[], view: Viewport) {
  const pixelDeg = 1 / calculatePixelsPerDegree(view.zoom);
  const bounds = getViewportBounds(view);
  return overlays.flatMap(overlay => {
    const shapes = overlay.index.listShapes(bounds).filter(shape => {
      const spanPx = getSpanDeg(shape) / pixelDeg;
      if (spanPx < 2 * LINE_HEIGHT_PX) {
        return shape.type === 'Point';
      }
      const widthPx = getShapeLabel(overlay, shape).length * CHARACTER_WIDTH_PX;
      return widthPx > 0 && spanPx >= Math.min(widthPx, MIN_NAMED_SHAPE_PX);
    });
    return thinShapes(shapes, DOT_SIZE.width * pixelDeg).map(shape => {
      const { lat, lng } = getShapeCenter(shape);
      return {
        shape,
        overlay,
        distanceDeg: Math.hypot(lat - view.center.lat, lng - view.center.lng),
      };
    });
  });
}

/**
 * Returns at most maxCount labels in viewport, nearest to its centre first. A point whose name
 * would overlap another keeps only its dot.
 */
export function selectVisibleLabels(
  overlays: readonly IndexedOverlay[],
  viewport: Viewport,
  maxCount: number,
): OverlayLabel[] {
  const bounds = getViewportBounds(viewport);
  const { toPoint } = createProjection(viewport);
  const candidates = listCandidates(overlays, viewport).sort(
    (first, second) => first.distanceDeg - second.distanceDeg,
  );
  const labels: OverlayLabel[] = [];
  const dotBoxes: (Point & Size)[] = [];
  const nameBoxes: (Point & Size)[] = [];
  let searchCount = 0;
  for (const { shape, overlay } of candidates) {
    if (labels.length >= maxCount) {
      break;
    }
    const hasDot = shape.type === 'Point';
    const coordinates = hasDot
      ? getShapeCenter(shape)
      : searchCount++ < MAX_NAMED_SHAPE_COUNT &&
        (shape.labelPoint ??= findLabelPoint(shape) ?? false);
    if (!coordinates || !isInBounds(coordinates, bounds)) {
      continue;
    }
    const name = getShapeLabel(overlay, shape);
    const dotBox = { ...toPoint(coordinates), ...DOT_SIZE };
    const height = splitLabel(name).length * LINE_HEIGHT_PX;
    const nameBox = {
      x: dotBox.x,
      y: dotBox.y + (hasDot ? (height + DOT_SIZE.height) / 2 : 0),
      width: (Math.min(name.length, LINE_LENGTH) + 2) * CHARACTER_WIDTH_PX,
      height: height + DOT_SIZE.height,
    };
    const hasName = name !== '' && !hasOverlap(nameBox, nameBoxes);
    if (hasDot ? !hasOverlap(dotBox, dotBoxes) : hasName) {
      labels.push({ hasDot, coordinates, name: hasName ? name : '' });
      dotBoxes.push(...(hasDot ? [dotBox] : []));
      nameBoxes.push(...(hasName ? [nameBox] : []));
    }
  }
  return labels;
}
