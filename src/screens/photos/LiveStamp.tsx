import { StyleSheet, Text, View } from 'react-native';
import {
  calculateStampMetrics,
  STAMP_COLORS,
  STAMP_LINE_HEIGHT_RATIO,
  STAMP_MAX_LINE_COUNT,
} from '../../domain/photos/stamp';
import type { Size } from '../../domain/pixels';
import { useGps } from '../../hooks/location/useGps';
import { useStampFactory } from '../../hooks/photos/usePhotoCapture';
import { useCurrentTimeMs } from '../../hooks/ui/useCurrentTimeMs';

const CLOCK_INTERVAL_MS = 1000;

/** The stamp in the proportions that the saved photo will have, whatever the phone's font size. */
export function LiveStamp({
  caption,
  previewSize,
}: {
  caption: string;
  previewSize: Size;
}) {
  const { text } = useStampFactory(caption)();
  // Renders again for each fix, and each second without one.
  useGps();
  useCurrentTimeMs(CLOCK_INTERVAL_MS);
  const { fontSize, padding } = calculateStampMetrics(previewSize);
  return (
    <View style={[styles.band, { padding }]} testID="camera-stamp">
      <Text
        allowFontScaling={false}
        numberOfLines={STAMP_MAX_LINE_COUNT}
        style={[
          styles.text,
          { fontSize, lineHeight: fontSize * STAMP_LINE_HEIGHT_RATIO },
        ]}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    backgroundColor: STAMP_COLORS.band,
    pointerEvents: 'none',
  },
  text: { color: STAMP_COLORS.text, fontWeight: '700' },
});
