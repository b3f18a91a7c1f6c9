import { StyleSheet, View } from 'react-native';
import type { DateTimeInputProps } from '../../adapters/platform';
import { useFormatContext } from '../../context/PreferencesContext';
import { useAdapters } from '../../context/ServicesContext';
import {
  getLocalDate,
  getLocalTime,
  replaceLocalDate,
  replaceLocalTime,
  toDateTime,
} from '../../domain/time/dateTime';
import { formatDate } from '../../domain/time/formatDate';
import { dateSchema, timeSchema } from '../../domain/schemas';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Chip, WrapRow } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { FieldFrame, useInputBoxStyle, type FieldProps } from './FieldFrame';

type DateTimeBoxProps = Omit<DateTimeInputProps, 'children'> & {
  error?: string;
};

function DateTimeBox({ error, onChange, ...inputProps }: DateTimeBoxProps) {
  const { DateTimeInput } = useAdapters();
  const { t, language } = useFormatContext();
  const boxStyle = useInputBoxStyle(error);
  const { mode, value } = inputProps;
  const isDate = mode === 'date';
  const text = value && isDate ? formatDate(value, language) : value;

  function changeIfValid(newValue: string) {
    if ((isDate ? dateSchema : timeSchema).safeParse(newValue).success) {
      onChange(newValue);
    }
  }

  return (
    <View style={styles.container}>
      <DateTimeInput {...inputProps} onChange={changeIfValid}>
        <View style={[boxStyle, styles.box]}>
          <Icon
            name={isDate ? 'calendar-outline' : 'time-outline'}
            color="mutedText"
            size={sizes.iconSmall}
          />
          <AppText color={text ? 'text' : 'mutedText'}>
            {text || t(`common.${mode}`)}
          </AppText>
        </View>
      </DateTimeInput>
    </View>
  );
}

/** value is `yyyy-MM-dd` or `HH:mm`, by mode. */
export function DateOrTimeField({
  mode,
  value,
  onChange,
  ...frameProps
}: FieldProps<string> & Pick<DateTimeInputProps, 'mode'>) {
  const { name, label, error } = frameProps;
  return (
    <FieldFrame {...frameProps}>
      <DateTimeBox
        mode={mode}
        value={value}
        onChange={onChange}
        error={error}
        accessibilityLabel={label}
        testID={`field-${name}`}
      />
    </FieldFrame>
  );
}

/** value is ISO 8601 with an offset, or empty. The time's test id is `field-<name>-time`. */
export function DateTimeField({
  value,
  onChange,
  ...frameProps
}: FieldProps<string>) {
  const { t } = useFormatContext();
  const { name, label, error, isRequired } = frameProps;
  const getValueOrNow = () => value || toDateTime(new Date());
  return (
    <FieldFrame {...frameProps}>
      <WrapRow>
        <DateTimeBox
          mode="date"
          value={getLocalDate(value)}
          onChange={date => onChange(replaceLocalDate(getValueOrNow(), date))}
          error={error}
          accessibilityLabel={`${label}: ${t('common.date')}`}
          testID={`field-${name}`}
        />
        <DateTimeBox
          mode="time"
          value={getLocalTime(value)}
          onChange={time => onChange(replaceLocalTime(getValueOrNow(), time))}
          error={error}
          accessibilityLabel={`${label}: ${t('common.time')}`}
          testID={`field-${name}-time`}
        />
        {!isRequired &&
          (value ? (
            <Chip
              label={t('common.clear')}
              icon="close"
              onPress={() => onChange('')}
              testID={`field-${name}-clear`}
            />
          ) : (
            <Chip
              label={t('common.now')}
              icon="time-outline"
              onPress={() => onChange(getValueOrNow())}
              testID={`field-${name}-now`}
            />
          ))}
      </WrapRow>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gap,
  },
});
