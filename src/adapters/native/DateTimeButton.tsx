import { Keyboard, Pressable, StyleSheet } from 'react-native';
import type { DateTimeInputProps } from '../platform';

export function DateTimeButton(
  props: DateTimeInputProps & { onPress(): void },
) {
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={props.accessibilityLabel}
      accessibilityValue={{ text: props.value }}
      testID={props.testID}
      style={({ pressed }) => pressed && styles.pressed}
      onPress={() => {
        Keyboard.dismiss();
        props.onPress();
      }}
    >
      {props.children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});
