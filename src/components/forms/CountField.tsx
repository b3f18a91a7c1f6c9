import { StyleSheet, View } from 'react-native';
import { useFormatContext } from '../../context/PreferencesContext';
import { stepCount } from '../../domain/fields/numberCodecs';
import { radius, sizes, typography } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { AppTextInput } from '../ui/AppTextInput';
import { IconButton } from '../ui/IconButton';
import { Fill } from '../ui/Layout';
import { FieldFrame, useInputBoxStyle } from './FieldFrame';
import type { TextFieldProps } from './TextField';

/** A count that is typed, or stepped with `field-<name>-decrement` and `field-<name>-increment`. */
export function CountField({
  name,
  label,
  isRequired,
  hint,
  error,
  value,
  onChange,
  ...inputProps
}: Omit<TextFieldProps, 'hasInlineChildren'>) {
  const { t } = useFormatContext();
  const styles = useStyles();
  const boxStyle = useInputBoxStyle(error);
  return (
    <FieldFrame {...{ name, label, isRequired, hint, error }}>
      <View style={styles.row}>
        {/* Behind the row, so that its border takes no width from the touch targets. */}
        <View style={[StyleSheet.absoluteFill, boxStyle]} />
        <IconButton
          icon="remove-circle-outline"
          color={value ? 'accent' : 'mutedText'}
          accessibilityLabel={t('counts.decrement', { label })}
          disabled={value === ''}
          isRepeatable
          onPress={() => onChange(stepCount(value, -1))}
          testID={`field-${name}-decrement`}
        />
        <Fill>
          <AppTextInput
            aria-label={label}
            inputMode="numeric"
            selectTextOnFocus
            testID={`field-${name}`}
            {...inputProps}
            value={value}
            onChangeText={onChange}
            style={styles.input}
          />
        </Fill>
        <IconButton
          icon="add-circle"
          color="accent"
          accessibilityLabel={t('counts.increment', { label })}
          isRepeatable
          onPress={() => onChange(stepCount(value, 1))}
          testID={`field-${name}-increment`}
        />
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyleHook(colors => ({
  row: { flexDirection: 'row' },
  input: {
    minHeight: sizes.touchTarget,
    padding: 0,
    borderRadius: radius.sm,
    fontSize: typography.bodyStrong.fontSize,
    fontWeight: typography.bodyStrong.fontWeight,
    textAlign: 'center',
    color: colors.text,
  },
}));
