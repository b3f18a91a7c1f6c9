import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { DateTimeInputProps } from '../platform';
import { DateTimeButton } from './DateTimeButton';
import { formatInputValue, parseInputValue } from './dateTimeValues';

export function AndroidDateTimeInput(props: DateTimeInputProps) {
  const { mode, value, onChange } = props;

  function openDialog() {
    DateTimePickerAndroid.open({
      mode,
      value: parseInputValue(mode, value),
      onValueChange: (_event, date) => onChange(formatInputValue(mode, date)),
    });
  }

  return <DateTimeButton {...props} onPress={openDialog} />;
}
