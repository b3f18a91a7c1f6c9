import { useController } from 'react-hook-form';
import { ChipsField } from '../../../components/forms/ChipsField';
import {
  DateOrTimeField,
  DateTimeField,
} from '../../../components/forms/DateFields';
import { PickerField } from '../../../components/forms/PickerField';
import { SwitchField } from '../../../components/forms/SwitchField';
import { TextField } from '../../../components/forms/TextField';
import { LocationField } from '../../../components/location/LocationField';
import type { Coordinates } from '../../../domain/geo/location';
import type { Photo } from '../../../domain/photo';
import type {
  FieldDefinition,
  FieldInput,
} from '../../../domain/records/definition';
import { formatFieldLabel } from '../../../domain/records/formatRecord';
import type { RecordFormState } from '../../../hooks/forms/useRecordForm';
import { GirthField } from './GirthField';

interface RecordFieldProps {
  field: FieldDefinition;
  form: RecordFormState;
}

function hasCoordinates(photo: Photo): photo is Photo & Coordinates {
  return photo.lat !== null && photo.lng !== null;
}

/** Renders the control for the kind of field. */
export function RecordField({ field, form }: RecordFieldProps) {
  const { name, isRequired } = field;
  const { formatContext } = form;
  const controller = useController({ control: form.control, name });
  const value = controller.field.value ?? '';
  const props = {
    name,
    isRequired,
    label: formatFieldLabel(name, formatContext),
    error: controller.fieldState.error?.message,
    onChange: (input: FieldInput) => form.changeField(name, input),
  };

  if (typeof value === 'object') {
    const isMainLocation = name === 'location';
    const photoCoordinates = isMainLocation
      ? form.photos.find(hasCoordinates)
      : undefined;
    return (
      <LocationField
        {...props}
        value={value}
        canFillAutomatically={isMainLocation && form.isBlank}
        photoCoordinates={photoCoordinates}
      />
    );
  }
  if (typeof value === 'boolean') {
    return <SwitchField {...props} value={value} />;
  }
  switch (field.kind) {
    case 'picker':
    case 'chips': {
      const options = field.options.map(option => ({
        value: option,
        label: formatContext.t(`options.${option}`),
      }));
      return field.kind === 'chips' ? (
        <ChipsField {...props} value={value} options={options} />
      ) : (
        <PickerField
          {...props}
          value={value}
          options={options}
          hasEmptyOption={!field.defaultValue}
        />
      );
    }
    case 'date':
    case 'time':
      return <DateOrTimeField {...props} value={value} mode={field.kind} />;
    case 'dateTime':
      return <DateTimeField {...props} value={value} />;
    case 'girth':
      return (
        <GirthField {...props} value={value} formatContext={formatContext} />
      );
    case 'decimal':
      return <TextField {...props} value={value} inputMode="decimal" />;
    case 'integer':
      return <TextField {...props} value={value} inputMode="numeric" />;
    default:
      return (
        <TextField
          {...props}
          value={value}
          multiline={field.kind === 'multiline'}
        />
      );
  }
}
