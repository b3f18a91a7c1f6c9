import { memo, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { ChipsField } from '../../../components/forms/ChipsField';
import { CountField } from '../../../components/forms/CountField';
import {
  DateTimeField,
  DateTimePickers,
} from '../../../components/forms/DateFields';
import {
  FieldFrame,
  type FieldProps,
} from '../../../components/forms/FieldFrame';
import { PickerField } from '../../../components/forms/PickerField';
import { SwitchField } from '../../../components/forms/SwitchField';
import { LocationField } from '../../../components/location/LocationField';
import type { FieldInput } from '../../../domain/fields/codec';
import type { LocationInput } from '../../../domain/location/location';
import { formatFieldLabel } from '../../../domain/records/formatRecord';
import { useFormStatus } from '../../../hooks/forms/useRecordForm';
import { PlaceCaption } from './PlaceRow';
import { TypedField, type RecordFieldProps } from './TypedField';

/** Binds a control to field: its label, input, error and change handler. */
export function useFieldProps({
  field,
  form,
}: RecordFieldProps): FieldProps<FieldInput> {
  const { name, labelName = name, isRequired } = field;
  const { control, formatContext, changeField } = form;
  const value = useWatch({ control, name, exact: true }) ?? '';
  const error = useFormStatus(form, 'errorMessages')[name];
  const label = useMemo(
    () => formatFieldLabel(labelName, formatContext),
    [labelName, formatContext],
  );
  return useMemo(
    () => ({
      name,
      isRequired,
      label,
      value,
      error,
      onChange: input => changeField(name, input),
    }),
    [name, isRequired, label, value, error, changeField],
  );
}

function renderLocation(
  props: FieldProps<LocationInput>,
  { field: { name }, form, placement, canFillAutomatically }: RecordFieldProps,
) {
  const isLine = placement === 'line';
  const locationField = (
    <LocationField
      {...props}
      onChange={input =>
        form.changeField(
          name,
          input,
          !input.isAutomatic || input.typedText !== '',
        )
      }
      renderCaption={location =>
        isLine && <PlaceCaption form={form} location={location} />
      }
      canFillAutomatically={
        canFillAutomatically ?? (isLine && form.source.kind === 'blank')
      }
    />
  );
  return isLine ? (
    locationField
  ) : (
    <FieldFrame {...props} error={undefined}>
      {locationField}
    </FieldFrame>
  );
}

const FieldControl = memo(function FieldControlContent({
  fieldProps,
  ...recordFieldProps
}: RecordFieldProps & { fieldProps: FieldProps<FieldInput> }) {
  const { field, form, fieldNavigation, placement, hint } = recordFieldProps;
  const { control } = field.codec;
  const { value, ...frameProps } = { ...fieldProps, hint };
  const props = { ...frameProps, value: value as string };
  switch (control.type) {
    case 'location':
      return renderLocation(
        { ...frameProps, value: value as LocationInput },
        recordFieldProps,
      );
    case 'switch':
      return <SwitchField {...frameProps} value={value as boolean} />;
    case 'count':
      return (
        <CountField {...props} {...fieldNavigation.getInputProps(field.name)} />
      );
    case 'picker':
    case 'chips': {
      const options = control.options.map(option => ({
        value: option,
        label: form.formatContext.t(`options.${option}`),
      }));
      return control.type === 'chips' ? (
        <ChipsField
          {...props}
          options={options}
          isSingleLine={placement === 'wide'}
        />
      ) : (
        <PickerField
          {...props}
          options={options}
          hasEmptyOption={!field.defaultValue}
        />
      );
    }
    case 'date':
    case 'time':
    case 'dateTime':
      return placement === 'line' ? (
        <DateTimePickers {...props} mode={control.type} isCompact />
      ) : (
        <DateTimeField {...props} mode={control.type} />
      );
    default:
      return <TypedField {...recordFieldProps} fieldProps={props} />;
  }
});

/** Renders the control that the codec of field names. */
export function RecordField(props: RecordFieldProps) {
  return <FieldControl {...props} fieldProps={useFieldProps(props)} />;
}
