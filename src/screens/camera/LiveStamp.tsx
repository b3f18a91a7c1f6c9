import { StyleSheet, Text, View } from 'react-native';
import { rotateSize, type Size } from '../../domain/images/imageSize';
import {
  calculateStampMetrics,
  STAMP_COLORS,
  STAMP_LINE_HEIGHT_RATIO,
  STAMP_MAX_LINE_COUNT,
} from '../../domain/images/stamp';

interface LiveStampProps {
  text: string;
  previewSize: Size;
  rotationDegrees: number;
}

/** Shows the stamp where the saved photo will have it: along the edge that is held lowest. */
export function LiveStamp({
  text,
  previewSize,
  rotationDegrees,
}: LiveStampProps) {
  const uprightSize = rotateSize(previewSize, rotationDegrees);
  const { fontSize, padding } = calculateStampMetrics(uprightSize);
  const placement = {
    ...uprightSize,
    left: (previewSize.width - uprightSize.width) / 2,
    top: (previewSize.height - uprightSize.height) / 2,
    transform: [{ rotate: `${rotationDegrees}deg` }],
  };
  return (
    <View style={[styles.frame, placement]}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
  band: { backgroundColor: STAMP_COLORS.band },
  text: { color: STAMP_COLORS.text, fontWeight: '700' },
});
