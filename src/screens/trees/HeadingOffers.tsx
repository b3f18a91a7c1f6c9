import { PlaceOffers } from '../../components/map/PlaceOffers';
import {
  PLACE_FIELD_NAMES,
  type PlaceFieldName,
  type PlaceQuery,
} from '../../domain/map/overlayPlaces';
import { useGpsSelector } from '../../hooks/location/useGps';
import { usePlaces } from '../../hooks/map/useMapOverlays';

interface OfferProps {
  inputs: Record<PlaceFieldName, string>;
  onChoose(name: PlaceFieldName, value: string): void;
}

function LocationOffers({
  location,
  inputs,
  onChoose,
}: OfferProps & { location: PlaceQuery }) {
  const places = usePlaces(location);
  return PLACE_FIELD_NAMES.map(name => (
    <PlaceOffers
      key={name}
      name={name}
      places={places}
      input={inputs[name]}
      onChoose={value => onChoose(name, value)}
    />
  ));
}

function FixOffers(props: OfferProps) {
  const fix = useGpsSelector(state => state.fix ?? state.agedFix);
  return fix ? <LocationOffers {...props} location={fix} /> : null;
}

/** Offers the compartment and village around treeLocation, or around the user while the tally has no tree. */
export function HeadingOffers({
  treeLocation,
  ...props
}: OfferProps & { treeLocation?: PlaceQuery | null }) {
  return treeLocation ? (
    <LocationOffers {...props} location={treeLocation} />
  ) : (
    <FixOffers {...props} />
  );
}
