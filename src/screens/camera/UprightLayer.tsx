import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { rotateSize, type Size } from '../../domain/images/imageSize';

interface UprightLayerProps {
  parentSize: Size;
  rotationDegrees: number;
}

/** Covers its parent, turned so that children are upright as the phone is held. */
export function UprightLayer({
  parentSize,
  rotationDegrees,
  children,
}: PropsWithChildren<UprightLayerProps>) {
  const size = rotateSize(parentSize, rotationDegrees);
  const placement = {
    ...size,
    left: (parentSize.width - size.width) / 2,
    top: (parentSize.height - size.height) / 2,
    transform: [{ rotate: `${rotationDegrees}deg` }],
  };
  return <View style={[styles.layer, placement]}>{children}</View>;
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
