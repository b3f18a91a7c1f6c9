import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDialog } from '../../context/DialogContext';
import type { Photo } from '../../domain/photo';
import { mediaSizes } from '../../theme/mediaTokens';
import { radius, sizes, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { OverlayButton } from './OverlayButton';
import { PhotoThumbnail } from './PhotoThumbnail';

interface PhotoStripProps {
  photos: Photo[];
  onRemove(photoId: string): void;
}

export function PhotoStrip({ photos, onRemove }: PhotoStripProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showDialog = useDialog();
  const scrollRef = useRef<ScrollView>(null);

  async function confirmRemoval(photoId: string) {
    const answer = await showDialog({
      title: t('photos.removeTitle'),
      message: t('photos.removeMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (answer === 'confirm') {
      onRemove(photoId);
    }
  }

  if (photos.length === 0) {
    return (
      <View style={styles.emptyBox}>
        <Icon name="images-outline" color="mutedText" />
        <AppText variant="small" color="mutedText" style={styles.emptyText}>
          {t('photos.empty')}
        </AppText>
      </View>
    );
  }
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.strip}
      onContentSizeChange={() =>
        scrollRef.current?.scrollToEnd({ animated: false })
      }
    >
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
            <PhotoThumbnail photoId={id} size={mediaSizes.photoTile} />
          </Touchable>
          <OverlayButton
            icon="trash-outline"
            iconSize={sizes.iconSmall}
            accessibilityLabel={t('photos.remove', { photoNumber: index + 1 })}
            onPress={() => confirmRemoval(id)}
            style={styles.removeButton}
            testID="photo-remove"
          />
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    emptyBox: {
      alignItems: 'center',
      gap: spacing.xs,
      padding: spacing.gap,
      borderRadius: radius.tile,
      borderWidth: sizes.border,
      borderStyle: 'dashed',
      borderColor: colors.inputBorder,
    },
    emptyText: { textAlign: 'center' },
    strip: { gap: spacing.sm },
    removeButton: { position: 'absolute', top: 0, right: 0 },
  }),
);
