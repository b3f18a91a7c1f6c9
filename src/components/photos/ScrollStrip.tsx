import { useRef, useState, type PropsWithChildren } from 'react';
import { Animated, ScrollView, View } from 'react-native';
import { runAfterNativeMount } from '../../hooks/ui/runAfterNativeMount';
import { useLayoutSize } from '../../hooks/ui/useLayoutSize';
import { radius, sizes, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';

const SCROLL_EVENT_INTERVAL_MS = 16;

/**
 * One line that scrolls to initialOffset when its content changes. While it overflows it has a
 * permanent scrollbar; the system's own is visible only during a scroll.
 */
export function ScrollStrip({
  initialOffset,
  children,
}: PropsWithChildren<{ initialOffset: number }>) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const [viewSize, handleLayout] = useLayoutSize();
  const [contentWidth, setContentWidth] = useState(0);
  const [offset] = useState(() => new Animated.Value(0));
  const viewWidth = viewSize?.width ?? contentWidth;
  const visibleFraction = viewWidth / contentWidth;
  return (
    <View onLayout={handleLayout}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={({ nativeEvent }) =>
          offset.setValue(nativeEvent.contentOffset.x)
        }
        onContentSizeChange={width => {
          setContentWidth(width);
          runAfterNativeMount(() =>
            scrollRef.current?.scrollTo({ x: initialOffset, animated: false }),
          );
        }}
      >
        {children}
      </ScrollView>
      {contentWidth > viewWidth + sizes.border && (
        <View style={styles.track} testID="photo-scrollbar">
          <Animated.View
            style={[
              styles.thumb,
              {
                width: viewWidth * visibleFraction,
                transform: [
                  { translateX: Animated.multiply(offset, visibleFraction) },
                ],
              },
            ]}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  content: { flexGrow: 1, gap: spacing.sm },
  // The scrollbar lies in the gap below the strip, so that it adds no height to a form.
  track: {
    position: 'absolute',
    top: '100%',
    left: 0,
    right: 0,
    marginTop: spacing.xs / 2,
    overflow: 'hidden',
    borderRadius: radius.xs,
    backgroundColor: colors.cardBorder,
  },
  thumb: {
    height: spacing.xs,
    borderRadius: radius.xs,
    backgroundColor: colors.inputBorder,
  },
}));
