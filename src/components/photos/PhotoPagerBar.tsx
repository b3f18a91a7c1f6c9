import { StyleSheet, View } from 'react-native';
import { useFormatContext } from '../../context/PreferencesContext';
import {
  formatPhotoLocation,
  formatPhotoTime,
} from '../../domain/photos/describePhoto';
import { spacing } from '../../theme/tokens';
import { MutedText, SecondaryText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import type { PagingProps } from './PhotoPager';

/** The time and coordinates of the current photo, between buttons that do what a swipe does. */
export function PhotoPagerBar({ photos, index, onIndexChange }: PagingProps) {
  const formatContext = useFormatContext();
  const { t } = formatContext;
  const photo = photos[index];
  if (!photo) {
    return null;
  }
  return (
    <Row style={styles.bar}>
      {photos.length > 1 && (
        <IconButton
          icon="chevron-back"
          accessibilityLabel={t('photos.previous')}
          disabled={index === 0}
          isRepeatable
          onPress={() => onIndexChange(index - 1)}
          testID="photo-previous"
        />
      )}
      <View style={styles.caption} testID="photo-caption">
        <SecondaryText variant="caption" style={styles.text}>
          {formatPhotoTime(photo, formatContext)}
        </SecondaryText>
        <MutedText variant="caption" style={styles.text}>
          {formatPhotoLocation(photo, formatContext)}
        </MutedText>
      </View>
      {photos.length > 1 && (
        <IconButton
          icon="chevron-forward"
          accessibilityLabel={t('photos.next')}
          disabled={index === photos.length - 1}
          isRepeatable
          onPress={() => onIndexChange(index + 1)}
          testID="photo-next"
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { width: '100%' },
  caption: { flex: 1, paddingVertical: spacing.xs },
  text: { textAlign: 'center' },
});
