import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  PlaceOffers,
  type PlaceOffersProps,
} from '../../../components/map/PlaceOffers';
import { AppText } from '../../../components/ui/AppText';
import { parseLocationInput } from '../../../domain/fields/locationCodec';
import type {
  Location,
  LocationInput,
} from '../../../domain/location/location';
import { describePlaces } from '../../../domain/map/describePlaces';
import { PLACE_FIELD_NAMES } from '../../../domain/map/overlayPlaces';
import type { FieldName } from '../../../domain/records/definition';
import { usePlaces } from '../../../hooks/map/useMapOverlays';
import type { FieldScope } from './FieldRows';

function FieldOffers({
  form,
  ...props
}: Pick<FieldScope, 'form'> & Omit<PlaceOffersProps, 'input' | 'onChoose'>) {
  const input = useWatch({ control: form.control, name: props.name });
  return (
    <PlaceOffers
      {...props}
      input={String(input)}
      onChoose={value => form.changeField(props.name, value)}
    />
  );
}

interface PlaceProps extends Pick<FieldScope, 'form'> {
  location: Location;
}

function PlaceDetails({
  location,
  form,
  visibleFields,
}: PlaceProps & Pick<FieldScope, 'visibleFields'>) {
  const places = usePlaces(location);
  return PLACE_FIELD_NAMES.filter(name =>
    visibleFields.some(field => field.name === name),
  ).map(name => (
    <FieldOffers key={name} form={form} name={name} places={places} />
  ));
}

/** Names the boundaries around a form's location, inside the touch target of its location line. */
export function PlaceCaption({ location, form }: PlaceProps) {
  const isUserHere = location.source === 'gps' && form.source.kind === 'blank';
  const text = describePlaces(
    usePlaces(location),
    isUserHere ? 'user' : 'spot',
    form.formatContext.t,
  );
  return text ? (
    <AppText
      variant="caption"
      numberOfLines={3}
      style={styles.caption}
      testID="location-place"
    >
      {text}
    </AppText>
  ) : null;
}

/** Offers the compartment and village of the boundaries around a form's location. */
export function PlaceRow({
  locationName,
  scope,
}: {
  locationName: FieldName;
  scope: FieldScope;
}) {
  const input = useWatch({ control: scope.form.control, name: locationName });
  const result = parseLocationInput(input as LocationInput);
  return result.ok && result.value ? (
    <PlaceDetails {...scope} location={result.value} />
  ) : null;
}

const styles = StyleSheet.create({ caption: { width: '100%' } });
