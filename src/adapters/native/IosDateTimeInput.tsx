import DateTimePicker from '@react-native-community/datetimepicker';
import { useContext, useState } from 'react';
import { Button, Modal, View } from 'react-native';
import { radius, sizes, spacing } from '../../theme/tokens';
import {
  createStyleHook,
  PaletteNameContext,
  usePalette,
} from '../../theme/usePalette';
import type { DateTimeInputProps } from '../platform';
import { DateTimeButton } from './DateTimeButton';
import { formatInputValue, parseInputValue } from './dateTimeValues';

/** iOS has no picker dialog, so this shows the wheel in a sheet. */
export function IosDateTimeInput(props: DateTimeInputProps) {
  const { mode, value, onChange, testID, t } = props;
  const paletteName = useContext(PaletteNameContext);
  const { accent } = usePalette();
  const styles = useStyles();
  const [selectedDate, setSelectedDate] = useState<Date | null>(null);

  function confirmDate(date: Date) {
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
          <View style={styles.scrim}>
            <View style={styles.sheet}>
              <View style={styles.toolbar}>
                <Button
                  title={t('common.cancel')}
                  color={accent}
                  testID={`${testID}-cancel`}
                  onPress={() => setSelectedDate(null)}
                />
                <Button
                  title={t('common.done')}
                  color={accent}
                  testID={`${testID}-confirm`}
                  onPress={() => confirmDate(selectedDate)}
                />
              </View>
              <DateTimePicker
                display="spinner"
                mode={mode}
                value={selectedDate}
                themeVariant={paletteName}
                testID={`${testID}-picker`}
                onValueChange={(_event, date) => setSelectedDate(date)}
              />
            </View>
          </View>
        </Modal>
      )}
    </>
  );
}

const useStyles = createStyleHook(colors => ({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  sheet: {
    alignItems: 'center',
    padding: spacing.sm,
    paddingBottom: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  toolbar: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
  },
}));
