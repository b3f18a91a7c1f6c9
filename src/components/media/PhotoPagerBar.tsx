import { StyleSheet, View } from 'react-native';
import { useFormatContext } from '../../context/PreferencesContext';
import { formatCoordinates } from '../../domain/geo/formatCoordinates';
import { formatDateTime } from '../../domain/time/formatDate';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import type { PagingProps } from './PhotoPager';

/** The time and coordinates of the current photo, between buttons that do what a swipe does. */
export function PhotoPagerBar({ photos, index, onIndexChange }: PagingProps) {
  const { t, language, coordinateFormat } = useFormatContext();
  const photo = photos[index];
  if (!photo) {
    return null;
  }
  const { lat, lng, takenAt } = photo;
  return (
    <View style={styles.bar}>
      {photos.length > 1 && (
        <IconButton
          icon="chevron-back"
          accessibilityLabel={t('photos.previous')}
          disabled={index === 0}
          onPress={() => onIndexChange(index - 1)}
          testID="photo-previous"
        />
      )}
      <View style={styles.caption} testID="photo-caption">
        <AppText variant="caption" color="secondaryText" style={styles.text}>
          {formatDateTime(takenAt, language)}
        </AppText>
        <AppText variant="caption" color="mutedText" style={styles.text}>
          {lat === null || lng === null
            ? t('photos.noCoordinates')
            : formatCoordinates({ lat, lng }, coordinateFormat)}
        </AppText>
      </View>
      {photos.length > 1 && (
        <IconButton
          icon="chevron-forward"
          accessibilityLabel={t('photos.next')}
          disabled={index === photos.length - 1}
          onPress={() => onIndexChange(index + 1)}
          testID="photo-next"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { width: '100%', flexDirection: 'row', alignItems: 'center' },
  caption: { flex: 1, paddingVertical: spacing.xs },
  text: { textAlign: 'center' },
});
