import { useController } from 'react-hook-form';
import { ChipsField } from '../../../components/forms/ChipsField';
import {
  DateOrTimeField,
  DateTimeField,
} from '../../../components/forms/DateFields';
import { PickerField } from '../../../components/forms/PickerField';
import { SwitchField } from '../../../components/forms/SwitchField';
import { LocationField } from '../../../components/location/LocationField';
import type { Coordinates } from '../../../domain/geo/location';
import type { Photo } from '../../../domain/photo';
import type { FieldInput } from '../../../domain/records/definition';
import { formatFieldLabel } from '../../../domain/records/formatRecord';
import { TypedField, type RecordFieldProps } from './TypedField';

function hasCoordinates(photo: Photo): photo is Photo & Coordinates {
  return photo.lat !== null && photo.lng !== null;
}

/** Renders the control for the kind of field. */
export function RecordField(recordFieldProps: RecordFieldProps) {
  const { field, form } = recordFieldProps;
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
    const photoCoordinates =
      name === 'location' ? form.photos.find(hasCoordinates) : undefined;
    return (
      <LocationField
        key={form.locationKey}
        {...props}
        value={value}
        canFillAutomatically={name === form.automaticLocationName}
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
    default:
      return <TypedField {...recordFieldProps} {...props} value={value} />;
  }
}
