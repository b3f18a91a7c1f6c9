import { Picker } from '@react-native-picker/picker';
import { View } from 'react-native';
import { useFormatContext } from '../../context/PreferencesContext';
import { sizes, spacing, typography } from '../../theme/tokens';
import { createStyleHook, usePalette } from '../../theme/usePalette';
import { FieldFrame, useInputBoxStyle, type ChoiceProps } from './FieldFrame';

/** iOS draws the picker as an inline wheel; this height shows three rows. */
const WHEEL_HEIGHT = 120;

interface PickerFieldProps<Value extends string> extends ChoiceProps<Value> {
  /** Adds a first option whose value is the empty string. */
  hasEmptyOption?: boolean;
}

export function PickerField<Value extends string>({
  value,
  onChange,
  options,
  hasEmptyOption,
  ...frameProps
}: PickerFieldProps<Value>) {
  const styles = useStyles();
  const colors = usePalette();
  const { t } = useFormatContext();
  const boxStyle = useInputBoxStyle(frameProps.error);
  const items = hasEmptyOption
    ? [{ value: '', label: t('common.choose') }, ...options]
    : options;
  return (
    <FieldFrame {...frameProps}>
      <View style={[boxStyle, styles.box]}>
        <Picker
          selectedValue={value}
          // Android also reports a tap on the selected option.
          onValueChange={newValue => newValue !== value && onChange(newValue)}
          accessibilityLabel={frameProps.label}
          mode="dropdown"
          dropdownIconColor={colors.mutedText}
          style={styles.picker}
          itemStyle={[styles.item, styles.wheel]}
          testID={`field-${frameProps.name}`}
        >
          {items.map(item => (
            <Picker.Item
              key={item.value}
              value={item.value}
              label={item.label}
              style={styles.item}
            />
          ))}
        </Picker>
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyleHook(colors => ({
  box: { overflow: 'hidden', paddingHorizontal: spacing.sm },
  picker: {
    minHeight: sizes.touchTarget,
    borderWidth: 0,
    fontSize: typography.body.fontSize,
    color: colors.text,
    backgroundColor: colors.background,
  },
  item: {
    fontSize: typography.body.fontSize,
    color: colors.text,
    backgroundColor: colors.background,
  },
  wheel: { height: WHEEL_HEIGHT },
}));
