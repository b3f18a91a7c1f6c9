import type { Coordinates, LocationInput } from '../../domain/geo/location';
import type { FieldProps } from '../forms/FieldFrame';
import { TextField } from '../forms/TextField';

interface LocationFieldProps extends FieldProps<LocationInput> {
  /** True only for the main location of a new form. Automatic values have isAutomatic set. */
  canFillAutomatically: boolean;
  /** The coordinates of the form's first photo that has any; offered while there is no location. */
  photoCoordinates?: Coordinates;
}

export function LocationField({
  value,
  onChange,
  name,
  label,
  error,
}: LocationFieldProps) {
  return (
    <TextField
      name={name}
      label={label}
      error={error}
      testID="field-coordinates"
      value={value.typedText}
      onChange={typedText => onChange({ ...value, typedText })}
    />
  );
}
