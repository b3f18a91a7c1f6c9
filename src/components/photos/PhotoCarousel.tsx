import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { useFormatContext } from '../../context/PreferencesContext';
import { formatPhotoPosition } from '../../domain/photos/describePhoto';
import type { Photo } from '../../domain/photos/photo';
import {
  mediaColors,
  mediaSizes,
  radius,
  sizes,
  spacing,
} from '../../theme/tokens';
import { createStyleHook, PaletteNameContext } from '../../theme/usePalette';
import { AppText } from '../ui/AppText';
import { OverlayButton } from './OverlayButton';
import { PhotoImage } from './PhotoImage';
import { PhotoPager } from './PhotoPager';
import { PhotoPagerBar } from './PhotoPagerBar';

export function PhotoCarousel({ photos }: { photos: Photo[] }) {
  const styles = useStyles();
  const { t } = useFormatContext();
  const navigation = useNavigation();
  const [selectedIndex, setSelectedIndex] = useState(0);
  // An edit can remove the selected photo.
  const index = Math.min(selectedIndex, photos.length - 1);
  const pagingProps = { photos, index, onIndexChange: setSelectedIndex };
  const openViewer = () =>
    navigation.navigate('PhotoViewer', { photos, initialIndex: index });
  const tapGesture = useTapGesture({
    maxDistance: spacing.sm,
    onActivate: openViewer,
  });

  return (
    <View style={styles.card} testID="photo-carousel">
      <GestureDetector gesture={tapGesture} touchAction="pan-y">
        <View style={styles.frame}>
          <PhotoPager
            {...pagingProps}
            renderPhoto={({ id }, photoIndex) => (
              <View style={StyleSheet.absoluteFill} testID="photo-thumbnail">
                <PhotoImage
                  photoId={id}
                  variant="original"
                  accessibilityLabel={formatPhotoPosition(
                    photos,
                    photoIndex,
                    t,
                  )}
                />
              </View>
            )}
          />
        </View>
      </GestureDetector>
      <PhotoPagerBar {...pagingProps} />
      {photos.length > 1 && (
        <PaletteNameContext value="dark">
          <AppText
            aria-live="polite"
            variant="caption"
            style={styles.position}
            testID="photo-position"
          >
            {formatPhotoPosition(photos, index, t)}
          </AppText>
        </PaletteNameContext>
      )}
      <OverlayButton
        icon="expand-outline"
        accessibilityLabel={t('photos.open', { photoNumber: index + 1 })}
        onPress={openViewer}
        style={styles.openButton}
        testID="photo-open"
      />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: sizes.border,
    borderColor: colors.cardBorder,
    backgroundColor: colors.surface,
  },
  frame: {
    height: mediaSizes.carouselHeight,
    backgroundColor: colors.secondSurface,
  },
  position: {
    position: 'absolute',
    top: spacing.gap,
    left: spacing.sm,
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
    backgroundColor: mediaColors.control,
  },
  openButton: { position: 'absolute', top: 0, right: 0 },
}));
