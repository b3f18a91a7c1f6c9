import { memo, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { MapGroup, MapMarker, MapShapes } from '../../adapters/map';
import {
  createShapePaths,
  PATH_UNITS_PER_PX,
} from '../../domain/map/shapePaths';
import { createProjection, type Viewport } from '../../domain/map/viewport';
import type { Point } from '../../domain/pixels';
import { Touchable } from '../ui/Touchable';

interface ShapeLayerProps {
  shapes: MapShapes | undefined;
  viewport: Viewport;
  name: string;
}

const ShapeLayer = memo(function ShapeLayerContent({
  shapes,
  viewport,
  name,
}: ShapeLayerProps) {
  const paths =
    shapes && createShapePaths(shapes, viewport, shapes.strokeWidth);
  if (!paths) {
    return null;
  }
  // Android draws an Svg into a bitmap of its size, so it covers only the shapes.
  const { left, top, width, height } = paths.frame;
  return (
    <View
      aria-hidden
      style={[styles.layer, paths.frame]}
      testID={`map-shapes-${name}`}
    >
      <Svg
        width={width}
        height={height}
        viewBox={[left, top, width, height]
          .map(value => value * PATH_UNITS_PER_PX)
          .join(' ')}
      >
        <Path d={paths.fillPath} fill={shapes.fillColor} />
        <Path
          d={paths.strokePath}
          fill="none"
          stroke={shapes.strokeColor}
          strokeWidth={shapes.strokeWidth * PATH_UNITS_PER_PX}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});

/** Returns the rectangle of a marker whose coordinates lie at the given point. */
export function getMarkerFrame({ size, anchorY }: MapMarker, { x, y }: Point) {
  return { ...size, left: x - size.width / 2, top: y - size.height * anchorY };
}

interface MarkerLayerProps {
  markers: readonly MapMarker[];
  viewport: Viewport;
  /** Presses are ignored while it is true. */
  isDraggingRef?: RefObject<boolean>;
}

const MarkerLayer = memo(function MarkerLayerContent({
  markers,
  viewport,
  isDraggingRef,
}: MarkerLayerProps) {
  const { toPoint } = createProjection(viewport);
  return markers.map(marker => {
    const { key, coordinates, view, button } = marker;
    const frame = getMarkerFrame(marker, toPoint(coordinates));
    return button ? (
      <Touchable
        key={key}
        {...button}
        onPress={() => isDraggingRef?.current || button.onPress()}
        style={[styles.marker, frame]}
      >
        {view}
      </Touchable>
    ) : (
      <View key={key} style={[styles.marker, styles.passive, frame]}>
        {view}
      </View>
    );
  });
});

interface GroupLayersProps extends Omit<MarkerLayerProps, 'markers'> {
  groups: readonly MapGroup[];
}

/** Draws the shapes of all groups, and their markers above them. */
export function GroupLayers({
  groups,
  viewport,
  isDraggingRef,
}: GroupLayersProps) {
  return (
    <>
      {groups.map(({ key, shapes }) => (
        <ShapeLayer key={key} name={key} shapes={shapes} viewport={viewport} />
      ))}
      {groups.map(({ key, markers }) => (
        <MarkerLayer
          key={key}
          markers={markers}
          viewport={viewport}
          isDraggingRef={isDraggingRef}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
  marker: { position: 'absolute' },
  passive: { pointerEvents: 'none' },
});
