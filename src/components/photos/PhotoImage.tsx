import { Image, StyleSheet, View } from 'react-native';
import { useFormatContext } from '../../context/PreferencesContext';
import { usePhotoUri, type PhotoVariant } from '../../hooks/photos/usePhotoUri';
import { radius } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';

const PLACEHOLDER_ICON = 'alert-circle-outline';

interface PhotoImageProps {
  photoId: string;
  /** A thumbnail covers its parent. An original is shown whole, so that its stamp is not cut off. */
  variant: PhotoVariant;
  /** Without a label the image is decorative. */
  accessibilityLabel?: string;
}

/** Fills its parent with a stored photo, or with a placeholder when that is missing or damaged. */
export function PhotoImage({
  photoId,
  variant,
  accessibilityLabel,
}: PhotoImageProps) {
  const { t } = useFormatContext();
  const { uri, handleDecodeError } = usePhotoUri(photoId, variant);
  if (uri === undefined) {
    return null;
  }
  if (uri === null) {
    return (
      <View
        accessible
        role="img"
        aria-label={t('errors.photoDamaged')}
        style={[StyleSheet.absoluteFill, styles.placeholder]}
        testID="photo-placeholder"
      >
        {variant === 'thumbnail' ? (
          <Icon name={PLACEHOLDER_ICON} color="mutedText" />
        ) : (
          <EmptyState
            icon={PLACEHOLDER_ICON}
            message={t('errors.photoDamaged')}
          />
        )}
      </View>
    );
  }
  return (
    <Image
      // A reused native view keeps the previous photo until the next one is decoded.
      key={uri}
      source={{ uri }}
      resizeMode={variant === 'thumbnail' ? 'cover' : 'contain'}
      // Android's default decodes a local file at the view's size, which blurs when zoomed.
      resizeMethod={variant === 'thumbnail' ? 'resize' : 'scale'}
      fadeDuration={0}
      accessible={Boolean(accessibilityLabel)}
      accessibilityLabel={accessibilityLabel}
      onError={handleDecodeError}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});

export function PhotoThumbnail({
  photoId,
  size,
  height = size,
}: {
  photoId: string;
  size: number;
  height?: number;
}) {
  return (
    <View
      style={[useStyles().tile, { width: size, height }]}
      testID="photo-thumbnail"
    >
      <PhotoImage photoId={photoId} variant="thumbnail" />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  tile: {
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: colors.secondSurface,
  },
}));
