import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createI18n } from '../../i18n/createI18n';
import { AndroidDateTimeInput } from './AndroidDateTimeInput';
import { IosDateTimeInput } from './IosDateTimeInput';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const { t } = createI18n('en');

// In UTC, this is still 31 March.
const SELECTED_DATE = new Date('2027-04-01T00:15:00+05:30');

function openPicker(Input, mode, value) {
  const onChange = jest.fn();
  render(
    <Input
      {...{ mode, value, onChange, t }}
      testID="field"
      accessibilityLabel="Date"
    />,
  );
  fireEvent.press(screen.getByTestId('field'));
  return onChange;
}

describe.each([
  ['date', '2027-03-05', 'Mar 05 2027 00:00', '2027-04-01'],
  ['time', '23:59', '23:59:00', '00:15'],
  ['time', '', 'GMT+0530', '00:15'],
])(
  'mode %s with value "%s"',
  (mode, value, expectedInitialText, expectedValue) => {
    it('opens the Android dialog at value and returns local time', () => {
      const onChange = openPicker(AndroidDateTimeInput, mode, value);
      const [options] = DateTimePickerAndroid.open.mock.lastCall;
      expect(String(options.value)).toContain(expectedInitialText);
      options.onValueChange({}, SELECTED_DATE);
      expect(onChange.mock.calls).toEqual([[expectedValue]]);
    });

    it.each([
      ['field-confirm', [[expectedValue]]],
      ['field-cancel', []],
    ])('closes the iOS sheet with %s', (buttonTestID, expectedCalls) => {
      const onChange = openPicker(IosDateTimeInput, mode, value);
      const picker = screen.getByTestId('field-picker');
      expect(String(picker.props.value)).toContain(expectedInitialText);
      fireEvent(picker, 'valueChange', {}, SELECTED_DATE);
      fireEvent.press(screen.getByTestId(buttonTestID));
      expect(onChange.mock.calls).toEqual(expectedCalls);
      expect(screen.queryByTestId('field-picker')).toBeNull();
    });
  },
);
