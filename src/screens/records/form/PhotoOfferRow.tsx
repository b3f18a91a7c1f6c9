import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { AppText, MutedText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { parseLocationInput } from '../../../domain/fields/locationCodec';
import { formatDistance } from '../../../domain/location/describeLocation';
import {
  createLocationInput,
  type LocationInput,
} from '../../../domain/location/location';
import {
  formatPhotoLocation,
  formatPhotoTime,
} from '../../../domain/photos/describePhoto';
import { findPhotoOffer } from '../../../domain/photos/photoOffer';
import type {
  FieldName,
  FormValues,
  InputField,
} from '../../../domain/records/definition';
import type { RecordFormState } from '../../../hooks/forms/useRecordForm';
import { sizes, spacing } from '../../../theme/tokens';
import { createStyleHook } from '../../../theme/usePalette';

interface PhotoOfferRowProps {
  form: RecordFormState;
  timeFields: readonly InputField[];
  locationName: FieldName;
}

/** Offers the location and time of a photo to the form's time and location lines. */
export function PhotoOfferRow({
  form,
  timeFields,
  locationName,
}: PhotoOfferRowProps) {
  const styles = useStyles();
  const { formatContext } = form;
  const { t } = formatContext;
  const { draft, savedRecord } = form.source;
  const timeName = timeFields.find(
    ({ codec }) => codec.control.type === 'dateTime',
  )?.name;
  // Saving a record answered the offers of its photos.
  const [answeredPhotos, setAnsweredPhotos] = useState(
    savedRecord ? draft.photos : [],
  );
  const facts = useWatch({
    control: form.control,
    compute(values: FormValues) {
      const result = parseLocationInput(values[locationName] as LocationInput);
      return {
        location: (result.ok && result.value) || null,
        dateTime: timeName ? String(values[timeName]) : null,
        // An offer must not appear above the coordinates box while its text is incomplete.
        isReadable: result.ok,
      };
    },
  });
  const offer = findPhotoOffer(
    form.photos.filter(
      photo => !answeredPhotos.some(({ id }) => id === photo.id),
    ),
    facts,
  );
  if (!offer || !facts.isReadable) {
    return null;
  }
  const { photo, location, distanceM, dateTime } = offer;
  const photoNumber = form.photos.indexOf(photo) + 1;
  const locationLabelKey = dateTime
    ? 'photos.useLocationAndTime'
    : 'photos.useLocation';

  function acceptOffer() {
    setAnsweredPhotos(form.photos);
    form.changeFields({
      ...(location && { [locationName]: createLocationInput(location) }),
      ...(dateTime && timeName && { [timeName]: dateTime }),
    });
  }

  return (
    <View style={styles.card} testID="photo-offer">
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText aria-live="polite" variant="smallStrong">
            {distanceM === null
              ? t('photos.offerTitle', { photoNumber })
              : t('photos.offerDistance', {
                  photoNumber,
                  distance: formatDistance(distanceM, t),
                })}
          </AppText>
          <MutedText variant="caption">
            {[
              location && formatPhotoLocation(photo, formatContext),
              dateTime && formatPhotoTime(photo, formatContext),
            ]
              .filter(Boolean)
              .join('\n')}
          </MutedText>
        </View>
        <IconButton
          icon="close"
          color="mutedText"
          accessibilityLabel={t('common.close')}
          onPress={() => setAnsweredPhotos(form.photos)}
          testID="photo-offer-dismiss"
        />
      </View>
      <Button
        variant="secondary"
        icon="image-outline"
        label={t(location ? locationLabelKey : 'photos.useTime')}
        onPress={acceptOffer}
        testID="location-use-photo"
      />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  card: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.gap,
    borderTopWidth: sizes.border,
    borderColor: colors.cardBorder,
  },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  texts: { flex: 1, alignSelf: 'center' },
}));
