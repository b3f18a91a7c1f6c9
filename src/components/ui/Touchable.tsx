import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { usePressGuard } from '../../hooks/ui/usePressGuard';
import { DISABLED_OPACITY, PRESSED_OPACITY, sizes } from '../../theme/tokens';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Counts every tap of a quick series, as + and − do. Only for a control that stays in position. */
  isRepeatable?: boolean;
}

/** A button-role Pressable with the minimum touch target. A double tap presses it once. */
export function Touchable({
  style,
  onPress,
  isRepeatable,
  ...pressableProps
}: TouchableProps) {
  const acceptPress = usePressGuard();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={event => acceptPress(event, isRepeatable) && onPress?.(event)}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
