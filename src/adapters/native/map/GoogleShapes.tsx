import { memo } from 'react';
import { Polygon, Polyline } from 'react-native-maps';
import type { MapShapes } from '../../map';
import { toLatLng } from './googleCamera';

// Each shape is a native view. A denser view loses its fills, and then its simplest lines.
const MAX_POLYGON_COUNT = 200;
const MAX_LINE_COUNT = 1500;

function selectLongestLines(lines: MapShapes['lines']): MapShapes['lines'] {
  return [...lines]
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_LINE_COUNT);
}

export const GoogleShapes = memo(function GoogleShapesContent({
  shapes: { polygons, lines, strokeColor, strokeWidth, fillColor },
  zIndex,
}: {
  shapes: MapShapes;
  zIndex: number;
}) {
  const filledPolygons = polygons.length <= MAX_POLYGON_COUNT ? polygons : [];
  return (
    <>
      {filledPolygons.map(([outerRing = [], ...holes], index) => (
        <Polygon
          // iOS compares holes only by their lengths, so other holes need a new view.
          key={index + JSON.stringify(holes.map(hole => hole[0]))}
          coordinates={outerRing.map(toLatLng)}
          holes={holes.map(hole => hole.map(toLatLng))}
          fillColor={fillColor}
          strokeColor="transparent"
          zIndex={zIndex}
        />
      ))}
      {selectLongestLines(lines).map((line, index) => (
        <Polyline
          key={index}
          coordinates={line.map(toLatLng)}
          strokeColor={strokeColor}
          strokeWidth={strokeWidth}
          zIndex={zIndex}
        />
      ))}
    </>
  );
});
