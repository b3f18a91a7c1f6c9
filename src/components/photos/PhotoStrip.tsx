import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatContext } from '../../context/PreferencesContext';
import type { Photo } from '../../domain/photos/photo';
import { useDeleteQuestion } from '../../hooks/ui/useDestructiveQuestions';
import { mediaSizes, spacing } from '../../theme/tokens';
import { WrapRow } from '../ui/Chip';
import { Touchable } from '../ui/Touchable';
import { OverlayButton } from './OverlayButton';
import { PhotoThumbnail } from './PhotoImage';
import { ScrollStrip } from './ScrollStrip';

const TILE_PITCH = mediaSizes.photoTileWidth + spacing.sm;

interface PhotoStripProps {
  photos: Photo[];
  onRemove(photoId: string): void;
}

/** One scrolling line of photos, followed by children. */
export function PhotoStrip({
  photos,
  onRemove,
  children,
}: PropsWithChildren<PhotoStripProps>) {
  const { t } = useFormatContext();
  const navigation = useNavigation();
  const confirmAndDelete = useDeleteQuestion();

  // Shows the last two photos and the first child.
  const scrollOffset = Math.max(
    0,
    (photos.length - 2) * TILE_PITCH - spacing.lg,
  );

  const confirmRemoval = (photoId: string) =>
    confirmAndDelete({
      title: t('photos.removeTitle'),
      message: t('photos.removeMessage'),
      onDelete: () => onRemove(photoId),
    });

  if (photos.length === 0) {
    return <WrapRow>{children}</WrapRow>;
  }
  return (
    <ScrollStrip initialOffset={children ? scrollOffset : 0}>
      {photos.map(({ id }, index) => (
        <View key={id}>
          <Touchable
            accessibilityLabel={t('photos.open', { photoNumber: index + 1 })}
            onPress={() =>
              navigation.navigate('PhotoViewer', {
                photos,
                initialIndex: index,
              })
            }
          >
            <PhotoThumbnail
              photoId={id}
              size={mediaSizes.photoTileWidth}
              height={mediaSizes.photoTileHeight}
            />
          </Touchable>
          <OverlayButton
            icon="trash-outline"
            accessibilityLabel={t('photos.remove', { photoNumber: index + 1 })}
            onPress={() => confirmRemoval(id)}
            style={styles.removeButton}
            testID="photo-remove"
          />
        </View>
      ))}
      {children}
    </ScrollStrip>
  );
}

const styles = StyleSheet.create({
  removeButton: { position: 'absolute', top: -spacing.xs, right: -spacing.xs },
});
