import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import {
  Modal,
  PlatformColor,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import type { DateTimeInputProps } from '../platform';
import { DateTimeButton } from './DateTimeButton';
import { formatInputValue, parseInputValue } from './dateTimeValues';

/** iOS has no picker dialog, so this shows the wheel in a sheet. Closing it takes the value. */
export function IosDateTimeInput(props: DateTimeInputProps) {
  const { mode, value, onChange, accessibilityLabel, testID } = props;
  const [selectedDate, setSelectedDate] = useState<Date | null>(null);

  function closeSheet(date: Date) {
    setSelectedDate(null);
    onChange(formatInputValue(mode, date));
  }

  return (
    <>
      <DateTimeButton
        {...props}
        onPress={() => setSelectedDate(parseInputValue(mode, value))}
      />
      {selectedDate && (
        <Modal transparent animationType="fade">
          <Pressable
            accessibilityRole="button"
            accessibilityLabel={accessibilityLabel}
            style={styles.scrim}
            onPress={() => closeSheet(selectedDate)}
          />
          <View style={styles.sheet}>
            <DateTimePicker
              display="spinner"
              mode={mode}
              value={selectedDate}
              testID={`${testID}-picker`}
              onValueChange={(_event, date) => setSelectedDate(date)}
            />
          </View>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.5)' },
  sheet: {
    alignItems: 'center',
    paddingBottom: 32,
    backgroundColor: PlatformColor('systemBackground'),
  },
});
