import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PhotoPager } from '../../components/photos/PhotoPager';
import { PhotoPagerBar } from '../../components/photos/PhotoPagerBar';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { useFormatContext } from '../../context/PreferencesContext';
import { formatPhotoPosition } from '../../domain/photos/describePhoto';
import { usePhotoSharing } from '../../hooks/photos/usePhotoSharing';
import type { RouteProps } from '../../navigation/routes';
import { mediaColors } from '../../theme/tokens';
import { DarkScreenFrame } from './DarkScreenFrame';
import { ZoomablePhoto } from './ZoomablePhoto';

export function PhotoViewerScreen({ route }: RouteProps<'PhotoViewer'>) {
  const { photos, initialIndex } = route.params;
  const { t } = useFormatContext();
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const shareAction = usePhotoSharing();
  const currentPhoto = photos[index];

  function showPhoto(newIndex: number) {
    setIndex(newIndex);
    setIsZoomed(false);
  }

  const pagingProps = { photos, index, onIndexChange: showPhoto };
  return (
    <DarkScreenFrame>
      <Screen
        title={formatPhotoPosition(photos, index, t)}
        headerAction={
          <IconButton
            icon="share-social-outline"
            accessibilityLabel={t('common.share')}
            disabled={shareAction.isPending}
            onPress={() => currentPhoto && shareAction.mutate([currentPhoto])}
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
                accessibilityLabel={formatPhotoPosition(photos, photoIndex, t)}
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
