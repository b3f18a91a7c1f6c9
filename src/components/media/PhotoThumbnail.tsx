import { StyleSheet, View } from 'react-native';
import { radius } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { PhotoImage } from './PhotoImage';

export function PhotoThumbnail({
  photoId,
  size,
}: {
  photoId: string;
  size: number;
}) {
  return (
    <View
      style={[useStyles().tile, { width: size, height: size }]}
      testID="photo-thumbnail"
    >
      <PhotoImage photoId={photoId} variant="thumbnail" />
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    tile: {
      overflow: 'hidden',
      borderRadius: radius.tile,
      backgroundColor: colors.secondSurface,
    },
  }),
);
