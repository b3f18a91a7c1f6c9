import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../../theme/palettes';
import { typography } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  'aria-live'?: 'polite' | 'assertive';
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  'aria-live': liveRegion,
  ...textProps
}: AppTextProps) {
  const colors = usePalette();
  return (
    <Text
      {...textProps}
      // React Native translates aria-live only on a View.
      accessibilityLiveRegion={liveRegion}
      style={[styles[variant], { color: colors[color] }, style]}
    />
  );
}

const styles = StyleSheet.create(typography);
