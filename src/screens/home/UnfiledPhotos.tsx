import { useNavigation } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { PhotoThumbnail } from '../../components/photos/PhotoImage';
import { GROUPED_ICON_SIZE, LinkRow } from '../../components/ui/LinkRow';
import { useFormatContext } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import { formatPhotoTime } from '../../domain/photos/describePhoto';
import {
  getPhotoSetsQuery,
  INITIAL_PHOTO_SET_COUNT,
} from '../../hooks/home/homeQueries';
import { useFocusedQuery } from '../../hooks/useFocusedQuery';

const PAGE_ROW_COUNT = 10;

/** The photos that are in no record yet: a row for each use of the camera, the newest first. */
export function UnfiledPhotos() {
  const formatContext = useFormatContext();
  const { t } = formatContext;
  const navigation = useNavigation();
  const { database } = useServices();
  const [rowCount, setRowCount] = useState(INITIAL_PHOTO_SET_COUNT);
  const { data: photoSets = [] } = useFocusedQuery({
    ...getPhotoSetsQuery(database, rowCount),
    placeholderData: keepPreviousData,
  });
  return (
    <>
      {photoSets.slice(0, rowCount).map(({ id, photos }) => (
        <LinkRow
          key={id}
          icon={
            <PhotoThumbnail photoId={photos[0].id} size={GROUPED_ICON_SIZE} />
          }
          title={t('photos.unfiled.title', { count: photos.length })}
          subtitle={formatPhotoTime(photos[0], formatContext)}
          onPress={() => navigation.navigate('PhotoSet', { photoSetId: id })}
          testID="unfiled-photos"
        />
      ))}
      {photoSets.length > rowCount && (
        <LinkRow
          icon="images-outline"
          title={t('photos.unfiled.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
          testID="unfiled-photos-more"
        />
      )}
    </>
  );
}
