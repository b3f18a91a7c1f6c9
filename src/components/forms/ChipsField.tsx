import { Chip, WrapRow } from '../ui/Chip';
import { FieldFrame, type FieldOption, type FieldProps } from './FieldFrame';

interface ChipsFieldProps<Value extends string> extends FieldProps<Value> {
  options: readonly FieldOption<Value>[];
}

/** A single choice in one tap. Each chip has the test id `field-<name>-<value>`. */
export function ChipsField<Value extends string>({
  value,
  onChange,
  options,
  ...frameProps
}: ChipsFieldProps<Value>) {
  const testID = `field-${frameProps.name}`;
  return (
    <FieldFrame {...frameProps}>
      <WrapRow role="radiogroup" aria-label={frameProps.label} testID={testID}>
        {options.map(option => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
            testID={`${testID}-${option.value}`}
          />
        ))}
      </WrapRow>
    </FieldFrame>
  );
}
