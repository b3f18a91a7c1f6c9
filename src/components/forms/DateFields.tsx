import { View } from 'react-native';
import type { DateTimeInputProps } from '../../adapters/platform';
import { useFormatContext } from '../../context/PreferencesContext';
import { useAdapters } from '../../context/ServicesContext';
import { dateSchema, timeSchema } from '../../domain/schemas';
import {
  getLocalDate,
  getLocalTime,
  replaceLocalDate,
  replaceLocalTime,
  toDateTime,
} from '../../domain/time/dateTime';
import { formatDate } from '../../domain/time/formatDate';
import { radius, sizes, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { AppText } from '../ui/AppText';
import { Chip, WrapRow } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { FieldFrame, useInputBoxStyle, type FieldProps } from './FieldFrame';

interface DateTimeFieldProps extends FieldProps<string> {
  /** value is empty, or by mode `yyyy-MM-dd`, `HH:mm` or ISO 8601 with an offset. */
  mode: DateTimeInputProps['mode'] | 'dateTime';
}

type PickerProps = Omit<DateTimeInputProps, 'children' | 't'> & {
  error?: string;
  /** Draws a pill, for the time line of a form, in place of an input box. */
  isCompact?: boolean;
};

function Picker({ error, isCompact, onChange, ...inputProps }: PickerProps) {
  const styles = useStyles();
  const { DateTimeInput } = useAdapters();
  const { t, language } = useFormatContext();
  const boxStyle = useInputBoxStyle(error);
  const { mode, value } = inputProps;
  const isDate = mode === 'date';
  const text =
    (value && isDate ? formatDate(value, language) : value) ||
    t(`common.${mode}`);

  function changeIfValid(newValue: string) {
    if ((isDate ? dateSchema : timeSchema).safeParse(newValue).success) {
      onChange(newValue);
    }
  }

  return (
    <View style={!isCompact && styles.container}>
      <DateTimeInput {...inputProps} onChange={changeIfValid} t={t}>
        {isCompact ? (
          <View style={styles.pillTarget}>
            <AppText
              variant="smallStrong"
              color={error ? 'danger' : 'accent'}
              style={[styles.pill, Boolean(error) && styles.invalidPill]}
            >
              {text}
            </AppText>
          </View>
        ) : (
          <View style={[boxStyle, styles.box]}>
            <Icon
              name={isDate ? 'calendar-outline' : 'time-outline'}
              color="mutedText"
              size={sizes.iconSmall}
            />
            <AppText color={value ? 'text' : 'mutedText'}>{text}</AppText>
          </View>
        )}
      </DateTimeInput>
    </View>
  );
}

/** The one or two pickers of a field. The second has the test id `field-<name>-time`. */
export function DateTimePickers({
  mode,
  name,
  label,
  value,
  onChange,
  error,
  isCompact,
}: DateTimeFieldProps & Pick<PickerProps, 'isCompact'>) {
  const { t } = useFormatContext();
  const props = { error, isCompact, testID: `field-${name}` };
  const getValueOrNow = () => value || toDateTime(new Date());
  return mode === 'dateTime' ? (
    <>
      <Picker
        {...props}
        mode="date"
        value={getLocalDate(value)}
        onChange={date => onChange(replaceLocalDate(getValueOrNow(), date))}
        accessibilityLabel={`${label}: ${t('common.date')}`}
      />
      <Picker
        {...props}
        mode="time"
        value={getLocalTime(value)}
        onChange={time => onChange(replaceLocalTime(getValueOrNow(), time))}
        accessibilityLabel={`${label}: ${t('common.time')}`}
        testID={`field-${name}-time`}
      />
    </>
  ) : (
    <Picker
      {...props}
      mode={mode}
      value={value}
      onChange={onChange}
      accessibilityLabel={label}
    />
  );
}

export function DateTimeField(props: DateTimeFieldProps) {
  const { t } = useFormatContext();
  const { mode, name, value, onChange, isRequired } = props;
  const action = value ? 'clear' : 'now';
  return (
    <FieldFrame {...props}>
      <WrapRow>
        <DateTimePickers {...props} />
        {mode === 'dateTime' && !isRequired && (
          <Chip
            label={t(`common.${action}`)}
            icon={value ? 'close' : 'time-outline'}
            onPress={() => onChange(value ? '' : toDateTime(new Date()))}
            testID={`field-${name}-${action}`}
          />
        )}
      </WrapRow>
    </FieldFrame>
  );
}

const useStyles = createStyleHook(colors => ({
  container: { flexGrow: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gap,
  },
  pillTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.accentSurface,
  },
  invalidPill: { backgroundColor: colors.dangerSurface },
}));
