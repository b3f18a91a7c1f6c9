import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { PhotoThumbnail } from '../../components/photos/PhotoImage';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Layout';
import { Touchable } from '../../components/ui/Touchable';
import { useFormatContext } from '../../context/PreferencesContext';
import { MAX_PHOTO_COUNT, type Photo } from '../../domain/photos/photo';
import { sizes, spacing } from '../../theme/tokens';

interface ShotBarProps {
  photos: Photo[];
  isCapturing: boolean;
  onDone(): void;
}

/** The last photo, the count and Done. */
export function ShotBar({ photos, isCapturing, onDone }: ShotBarProps) {
  const { t } = useFormatContext();
  const navigation = useNavigation();
  const photoCount = photos.length;
  const lastPhoto = photos.at(-1);
  return (
    <Row gap="gap" style={styles.bar}>
      {lastPhoto && (
        <Touchable
          accessibilityLabel={t('photos.open', { photoNumber: photoCount })}
          disabled={isCapturing}
          onPress={() =>
            navigation.navigate('PhotoViewer', {
              photos,
              initialIndex: photoCount - 1,
            })
          }
          testID="camera-last-photo"
        >
          <PhotoThumbnail photoId={lastPhoto.id} size={sizes.touchTarget} />
        </Touchable>
      )}
      <AppText
        aria-live="polite"
        variant="smallStrong"
        color={photoCount < MAX_PHOTO_COUNT ? 'text' : 'warning'}
        style={styles.count}
        testID="camera-count"
      >
        {t('photos.shotCount', { photoCount, limit: MAX_PHOTO_COUNT })}
      </AppText>
      <Button
        variant={lastPhoto ? 'primary' : 'secondary'}
        label={t('common.done')}
        isDisabled={isCapturing}
        onPress={onDone}
        testID="camera-done"
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.gap, paddingTop: spacing.sm },
  count: { flex: 1 },
});
