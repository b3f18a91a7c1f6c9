import { calculateResolution, type MapCamera } from './viewport';

const MAX_WIDTH_PX = 110;

/** Returns the longest round distance that fits the scale bar at the centre of camera. */
export function calculateScaleBar({ center, zoom }: MapCamera) {
  const metersPerPixel =
    calculateResolution(zoom) * Math.cos((center.lat * Math.PI) / 180);
  const maxDistanceM = MAX_WIDTH_PX * metersPerPixel;
  const magnitude = 10 ** Math.floor(Math.log10(maxDistanceM));
  const distanceM =
    magnitude *
    ([5, 2].find(factor => factor * magnitude <= maxDistanceM) ?? 1);
  return { distanceM, widthPx: distanceM / metersPerPixel };
}
