import { useEffect, useRef, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  PressGuardContext,
  type PagePoint,
  type PressGuard,
} from '../../hooks/ui/usePressGuard';

/** More than a thumb drifts between two taps, and less than the distance between two touch targets. */
const SHIELD_RADIUS = 32;

/**
 * 400 ms, which is above Android's double-tap timeout of 300 ms. The time is counted in ticks, so
 * that a blocked JavaScript thread uses up at most one of them.
 */
const TICK_COUNT = 8;
const TICK_DURATION_MS = 50;

/**
 * Covers the point of each press with an invisible view for a moment. That shield takes the second
 * half of a double tap from whatever appears there, including native inputs and maps.
 */
export function PressGuardProvider({ children }: PropsWithChildren) {
  const rootRef = useRef<View>(null);
  const [origin, setOrigin] = useState<PagePoint>({ pageX: 0, pageY: 0 });
  const [center, setCenter] = useState<PagePoint | null>(null);
  // A touch that a phone queued before the shield was drawn still arrives at its old target.
  const centerRef = useRef(center);
  const [guard] = useState<PressGuard>(() => ({
    isShielded: ({ pageX, pageY }) =>
      centerRef.current !== null &&
      Math.abs(pageX - centerRef.current.pageX) < SHIELD_RADIUS &&
      Math.abs(pageY - centerRef.current.pageY) < SHIELD_RADIUS,
    showShield(point) {
      centerRef.current = point;
      setCenter(point);
    },
  }));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    // Not setInterval: a phone queues its calls while the thread is blocked.
    function countDown(tickCount: number) {
      if (tickCount > 0) {
        timer = setTimeout(() => countDown(tickCount - 1), TICK_DURATION_MS);
      } else if (centerRef.current === center) {
        centerRef.current = null;
        setCenter(null);
      }
    }
    if (center) {
      countDown(TICK_COUNT);
      return () => clearTimeout(timer);
    }
  }, [center]);

  function measureOrigin() {
    rootRef.current?.measure((_x, _y, _width, _height, pageX, pageY) =>
      setOrigin({ pageX, pageY }),
    );
  }

  return (
    <View ref={rootRef} onLayout={measureOrigin} style={styles.root}>
      <PressGuardContext value={guard}>{children}</PressGuardContext>
      {center && (
        <View
          style={[
            styles.shield,
            {
              left: center.pageX - origin.pageX - SHIELD_RADIUS,
              top: center.pageY - origin.pageY - SHIELD_RADIUS,
            },
          ]}
          testID="press-shield"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  shield: {
    position: 'absolute',
    width: 2 * SHIELD_RADIUS,
    height: 2 * SHIELD_RADIUS,
    // On Android, gesture handlers reach through a view with no background, and `transparent` sets none.
    backgroundColor: '#80808001',
    userSelect: 'none',
  },
});
