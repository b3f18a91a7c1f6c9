import { StyleSheet, Text, View } from 'react-native';
import type { Size } from '../../domain/images/imageSize';
import {
  calculateStampMetrics,
  STAMP_COLORS,
  STAMP_LINE_HEIGHT_RATIO,
  STAMP_MAX_LINE_COUNT,
} from '../../domain/images/stamp';

/** The stamp in the proportions that the saved photo will have, whatever the phone's font size. */
export function LiveStamp({
  text,
  previewSize,
}: {
  text: string;
  previewSize: Size;
}) {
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
