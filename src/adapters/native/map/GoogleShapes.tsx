import { memo } from 'react';
import { Polygon } from 'react-native-maps';
import type { MapShapes } from '../../map';
import { toLatLng } from './googleCamera';
import { GoogleLines } from './GoogleLines';

/** Each shape is a native view, so a denser view has only outlines. */
const MAX_POLYGON_COUNT = 200;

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
      <GoogleLines
        lines={lines}
        strokeColor={strokeColor}
        strokeWidth={strokeWidth}
        zIndex={zIndex}
      />
    </>
  );
});
