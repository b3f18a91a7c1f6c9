import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/palettes';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  accessibilityLabel: string;
  color?: ColorName;
}

export function IconButton({
  icon,
  color,
  style,
  ...touchableProps
}: IconButtonProps) {
  return (
    <Touchable {...touchableProps} style={[styles.button, style]}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
