import { useCallback, useEffect, useRef, useState } from 'react';
import { Animated, Image, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { PhotoImage } from '../../components/photos/PhotoImage';
import { calculateContainedRect } from '../../domain/photos/imageSize';
import {
  clampTranslation,
  INITIAL_ZOOM,
  scaleZoom,
  type Zoom,
} from '../../domain/photos/zoom';
import type { Size } from '../../domain/pixels';
import { usePhotoUri } from '../../hooks/photos/usePhotoUri';
import { spacing } from '../../theme/tokens';

const DOUBLE_TAP_SCALE = 3;

interface ZoomablePhotoProps {
  photoId: string;
  accessibilityLabel: string;
  viewSize: Size;
  /** Changing it to false resets the zoom. */
  isZoomed: boolean;
  onZoomedChange(isZoomed: boolean): void;
}

/** Zooms with a pinch or a double tap, and pans while zoomed. */
export function ZoomablePhoto({
  photoId,
  accessibilityLabel,
  viewSize,
  isZoomed,
  onZoomedChange,
}: ZoomablePhotoProps) {
  const { uri } = usePhotoUri(photoId, 'original');
  const [imageSize, setImageSize] = useState(viewSize);
  const zoomRef = useRef(INITIAL_ZOOM);
  const [scale] = useState(() => new Animated.Value(INITIAL_ZOOM.scale));
  const [translation] = useState(() => new Animated.ValueXY());

  useEffect(() => {
    if (uri) {
      // PhotoImage shows the placeholder when decoding fails.
      Image.getSize(
        uri,
        (width, height) => setImageSize({ width, height }),
        () => undefined,
      );
    }
  }, [uri]);

  const showZoom = useCallback(
    (zoom: Zoom) => {
      zoomRef.current = zoom;
      scale.setValue(zoom.scale);
      translation.setValue(zoom);
    },
    [scale, translation],
  );
  useEffect(() => {
    if (!isZoomed) {
      showZoom(INITIAL_ZOOM);
    }
  }, [isZoomed, showZoom]);

  function changeZoom(zoom: Zoom) {
    showZoom(
      clampTranslation(
        zoom,
        calculateContainedRect(imageSize, viewSize),
        viewSize,
      ),
    );
    onZoomedChange(zoom.scale > 1);
  }

  const gesture = useSimultaneousGestures(
    usePinchGesture({
      onUpdate: ({ scaleChange, focalX: x, focalY: y }) =>
        changeZoom(scaleZoom(zoomRef.current, scaleChange, { x, y }, viewSize)),
    }),
    usePanGesture({
      enabled: isZoomed,
      averageTouches: true,
      onUpdate: ({ changeX, changeY }) => {
        const zoom = zoomRef.current;
        changeZoom({ ...zoom, x: zoom.x + changeX, y: zoom.y + changeY });
      },
    }),
    useTapGesture({
      numberOfTaps: 2,
      maxDistance: spacing.xl,
      onActivate: point =>
        changeZoom(
          isZoomed
            ? INITIAL_ZOOM
            : scaleZoom(INITIAL_ZOOM, DOUBLE_TAP_SCALE, point, viewSize),
        ),
    }),
  );

  const transform = [...translation.getTranslateTransform(), { scale }];
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={viewSize}>
        <Animated.View
          style={[StyleSheet.absoluteFill, { transform }]}
          testID="photo-zoom"
        >
          <PhotoImage
            photoId={photoId}
            variant="original"
            accessibilityLabel={accessibilityLabel}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
