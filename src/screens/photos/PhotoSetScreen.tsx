import { PhotoStrip } from '../../components/photos/PhotoStrip';
import { Heading } from '../../components/ui/AppText';
import { FooterButton } from '../../components/ui/Button';
import { DeleteButton } from '../../components/ui/IconButton';
import { LinkRow } from '../../components/ui/LinkRow';
import { QueryState } from '../../components/ui/QueryState';
import { Screen, ScrollBody } from '../../components/ui/Screen';
import { useFormatContext } from '../../context/PreferencesContext';
import { RECORD_TYPES, type RecordType } from '../../domain/records/record';
import { usePhotoSharing } from '../../hooks/photos/usePhotoSharing';
import { useUndoableAction } from '../../hooks/storage/useUndoableAction';
import { useNotices } from '../../hooks/ui/useNotices';
import { useScreenCloser } from '../../hooks/ui/useScreenCloser';
import { useAction } from '../../hooks/useAction';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import type { RouteProps } from '../../navigation/routes';
import { loadUnfiledPhotos } from '../../repositories/photos/photoSetRepository';
import { RECORD_ICONS } from '../../theme/tokens';
import {
  convertPhotoSetToDraft,
  discardUnfiledPhotos,
} from '../../usecases/photos/unfiledPhotos';

/** Unfiled photos, with the choice of a record type, Share, or Later. */
export function PhotoSetScreen({ route, navigation }: RouteProps<'PhotoSet'>) {
  const { photoSetId } = route.params;
  const { t, girthUnit } = useFormatContext();
  const closeScreen = useScreenCloser();
  const { showError } = useNotices();
  const photosQuery = useDatabaseQuery(
    'unfiledPhotos',
    loadUnfiledPhotos,
    photoSetId,
  );
  const photos = photosQuery.data ?? [];
  const count = photos.length;
  const shareAction = usePhotoSharing();
  const draftAction = useAction(convertPhotoSetToDraft);
  const discardAction = useUndoableAction(
    discardUnfiledPhotos,
    ({ photoIds }) => t('photos.unfiled.discarded', { count: photoIds.length }),
  );

  async function openForm(recordType: RecordType) {
    const recordId = await draftAction
      .mutateAsync({ photoSetId, recordType, girthUnit })
      .catch(showError);
    if (recordId && navigation.isFocused()) {
      navigation.replace('RecordForm', { recordType, recordId });
    }
  }

  function discardPhotos(photoIds: string[]) {
    discardAction.mutate(
      { photoSetId, photoIds },
      {
        onSuccess: () => photoIds.length === count && closeScreen(),
        onError: showError,
      },
    );
  }

  return (
    <Screen
      title={
        count > 0
          ? t('photos.unfiled.title', { count })
          : t('rowNames.photoSet')
      }
      headerAction={
        <DeleteButton
          title={t('photos.unfiled.discardTitle', { count })}
          message={t('photos.removeMessage')}
          color="mutedText"
          accessibilityLabel={t('photos.unfiled.discard')}
          disabled={count === 0}
          onDelete={() => discardPhotos(photos.map(({ id }) => id))}
          testID="photo-discard"
        />
      }
      footer={
        <>
          <FooterButton
            variant="secondary"
            icon="share-social-outline"
            label={t('common.share')}
            isDisabled={count === 0}
            isBusy={shareAction.isPending}
            onPress={() => shareAction.mutate(photos)}
            testID="photo-share"
          />
          <FooterButton
            variant="secondary"
            icon="time-outline"
            label={t('photos.unfiled.later')}
            onPress={navigation.goBack}
            testID="photo-later"
          />
        </>
      }
      testID="photo-set"
    >
      <QueryState query={photosQuery}>
        {() => (
          <ScrollBody>
            <PhotoStrip
              photos={photos}
              onRemove={photoId => discardPhotos([photoId])}
            />
            <Heading>{t('photos.unfiled.question')}</Heading>
            {RECORD_TYPES.map(recordType => (
              <LinkRow
                key={recordType}
                icon={RECORD_ICONS[recordType]}
                iconColor={recordType}
                title={t(`recordNames.${recordType}`)}
                onPress={() => openForm(recordType)}
                testID={`photo-type-${recordType}`}
              />
            ))}
          </ScrollBody>
        )}
      </QueryState>
    </Screen>
  );
}
