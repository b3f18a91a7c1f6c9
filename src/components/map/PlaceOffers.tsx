import { StyleSheet } from 'react-native';
import { useFormatContext } from '../../context/PreferencesContext';
import { listPlaceValues } from '../../domain/map/describePlaces';
import {
  type PlaceFieldName,
  type ShapeMatch,
} from '../../domain/map/overlayPlaces';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Chip, WrapRow } from '../ui/Chip';

export interface PlaceOffersProps {
  name: PlaceFieldName;
  places: readonly ShapeMatch[];
  /** The current text of the field. */
  input: string;
  onChoose(value: string): void;
}

/** Each chip has the test id `place-<name>`. They leave once the field has the only possible value. */
export function PlaceOffers({
  name,
  places,
  input,
  onChoose,
}: PlaceOffersProps) {
  const { t } = useFormatContext();
  const values = listPlaceValues(places, name);
  return (
    values.some(value => value !== input) && (
      <WrapRow
        role="radiogroup"
        aria-label={t(`fields.${name}`)}
        style={styles.row}
      >
        <AppText variant="smallStrong">{t(`fields.${name}`)}</AppText>
        {values.map(value => (
          <Chip
            key={value}
            label={value}
            icon="add"
            isSelected={value === input}
            onPress={() => onChoose(value)}
            testID={`place-${name}`}
          />
        ))}
      </WrapRow>
    )
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', paddingBottom: spacing.sm },
});
