import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import type { Photo } from '../../domain/photos/photo';
import type { Size } from '../../domain/pixels';
import { useIsMotionReduced } from '../../hooks/ui/useIsMotionReduced';
import { useLayoutSize } from '../../hooks/ui/useLayoutSize';

/** A drag that first moves this far vertically belongs to the scroll view around the pager. */
const DIRECTION_THRESHOLD_PX = 16;
const PAGE_CHANGE_WIDTH_RATIO = 0.25;
/** A flick counts as if it continued for this long. */
const FLICK_DURATION_S = 0.15;

export interface PagingProps {
  photos: Photo[];
  index: number;
  onIndexChange(index: number): void;
}

interface PhotoPagerProps extends PagingProps {
  isSwipeEnabled?: boolean;
  renderPhoto(photo: Photo, photoIndex: number, pageSize: Size): ReactNode;
}

/** Fills its parent with one photo at a time. Only that photo and its neighbours are mounted. */
export function PhotoPager({
  photos,
  index,
  onIndexChange,
  isSwipeEnabled = true,
  renderPhoto,
}: PhotoPagerProps) {
  const [pageSize, handleLayout] = useLayoutSize();
  const width = pageSize?.width ?? 1;
  const isMotionReduced = useIsMotionReduced();
  const [position] = useState(() => new Animated.Value(index));

  function animateToPage(pageIndex: number) {
    Animated.timing(position, {
      toValue: pageIndex,
      duration: isMotionReduced ? 0 : 200,
      useNativeDriver: false,
    }).start();
  }
  const showPage = useEffectEvent(animateToPage);
  useEffect(() => showPage(index), [index]);

  const swipeGesture = usePanGesture({
    enabled: isSwipeEnabled && photos.length > 1,
    maxPointers: 1,
    activeOffsetX: [-DIRECTION_THRESHOLD_PX, DIRECTION_THRESHOLD_PX],
    failOffsetY: [-DIRECTION_THRESHOLD_PX, DIRECTION_THRESHOLD_PX],
    onUpdate: ({ translationX }) =>
      position.setValue(index - translationX / width),
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      const distance = translationX + velocityX * FLICK_DURATION_S;
      const nextIndex = index - Math.sign(distance);
      const exceedsThreshold =
        Math.abs(distance) > width * PAGE_CHANGE_WIDTH_RATIO;
      if (!canceled && exceedsThreshold && photos[nextIndex]) {
        onIndexChange(nextIndex);
      } else {
        animateToPage(index);
      }
    },
  });

  function getPageTransform(pageIndex: number) {
    const translateX = position.interpolate({
      inputRange: [pageIndex, pageIndex + 1],
      outputRange: [0, -width],
    });
    return { transform: [{ translateX }] };
  }

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View
        onLayout={handleLayout}
        style={styles.viewport}
        testID="photo-pager"
      >
        {photos.map((photo, pageIndex) =>
          pageSize && Math.abs(pageIndex - index) <= 1 ? (
            <Animated.View
              key={photo.id}
              aria-hidden={pageIndex !== index}
              style={[
                StyleSheet.absoluteFill,
                styles.viewport,
                getPageTransform(pageIndex),
              ]}
            >
              {renderPhoto(photo, pageIndex, pageSize)}
            </Animated.View>
          ) : null,
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
