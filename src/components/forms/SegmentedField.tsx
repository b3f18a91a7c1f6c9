import { View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { FieldFrame, useInputBoxStyle, type ChoiceProps } from './FieldFrame';

/** A choice of two or three short options. Each has the test id `field-<name>-<value>`. */
export function SegmentedField<Value extends string>({
  value,
  onChange,
  options,
  ...frameProps
}: ChoiceProps<Value>) {
  const styles = useStyles();
  const boxStyle = useInputBoxStyle(frameProps.error);
  const testID = `field-${frameProps.name}`;
  return (
    <FieldFrame {...frameProps}>
      <View
        role="radiogroup"
        aria-label={frameProps.label}
        style={[boxStyle, styles.group]}
        testID={testID}
      >
        {options.map((option, index) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[
                styles.segment,
                index > 0 && styles.divided,
                isSelected && styles.selected,
              ]}
              testID={`${testID}-${option.value}`}
            >
              <AppText
                variant={isSelected ? 'smallStrong' : 'small'}
                color={isSelected ? 'onAccent' : 'text'}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyleHook(colors => ({
  group: { flexDirection: 'row', overflow: 'hidden' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    padding: spacing.xs,
  },
  divided: { borderLeftWidth: sizes.border, borderColor: colors.inputBorder },
  selected: { backgroundColor: colors.accent },
  label: { textAlign: 'center' },
}));
