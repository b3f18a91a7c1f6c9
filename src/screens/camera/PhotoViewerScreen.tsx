import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PhotoPager } from '../../components/media/PhotoPager';
import { PhotoPagerBar } from '../../components/media/PhotoPagerBar';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { useServices } from '../../context/ServicesContext';
import type { Photo } from '../../domain/photo';
import { useNotices } from '../../hooks/useNotices';
import type { RouteProps } from '../../navigation/routes';
import { mediaColors } from '../../theme/mediaTokens';
import { sharePhoto } from '../../usecases/sharePhoto';
import { DarkScreenFrame } from './DarkScreenFrame';
import { ZoomablePhoto } from './ZoomablePhoto';

export function PhotoViewerScreen({ route }: RouteProps<'PhotoViewer'>) {
  const { photos, initialIndex } = route.params;
  const { t } = useTranslation();
  const services = useServices();
  const { showError } = useNotices();
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const shareAction = useMutation({
    mutationFn: (photo: Photo) => sharePhoto(services, photo),
    onError: showError,
  });
  const currentPhoto = photos[index];
  const formatPosition = (photoIndex: number) =>
    t('photos.position', {
      photoNumber: photoIndex + 1,
      photoCount: photos.length,
    });

  function showPhoto(newIndex: number) {
    setIndex(newIndex);
    setIsZoomed(false);
  }

  const pagingProps = { photos, index, onIndexChange: showPhoto };
  return (
    <DarkScreenFrame>
      <Screen
        title={formatPosition(index)}
        headerAction={
          <IconButton
            icon="share-social-outline"
            accessibilityLabel={t('common.share')}
            disabled={shareAction.isPending}
            onPress={() => currentPhoto && shareAction.mutate(currentPhoto)}
            testID="photo-share"
          />
        }
        footer={<PhotoPagerBar {...pagingProps} />}
        testID="photo-viewer"
      >
        <View style={styles.backdrop}>
          <PhotoPager
            {...pagingProps}
            isSwipeEnabled={!isZoomed}
            renderPhoto={({ id }, photoIndex, pageSize) => (
              <ZoomablePhoto
                photoId={id}
                accessibilityLabel={formatPosition(photoIndex)}
                viewSize={pageSize}
                isZoomed={isZoomed && photoIndex === index}
                onZoomedChange={setIsZoomed}
              />
            )}
          />
        </View>
      </Screen>
    </DarkScreenFrame>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: mediaColors.backdrop },
});
