import { View } from 'react-native';
import { radius, sizes, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import type { LayoutProps } from './Layout';
import { Touchable, type TouchableProps } from './Touchable';

export function Card({ gap, style, ...viewProps }: LayoutProps) {
  const gapStyle = gap && { gap: spacing[gap] };
  return <View {...viewProps} style={[useStyles().card, gapStyle, style]} />;
}

export function TouchableCard({ style, ...touchableProps }: TouchableProps) {
  return <Touchable {...touchableProps} style={[useStyles().card, style]} />;
}

const useStyles = createStyleHook(colors => ({
  card: {
    gap: spacing.gap,
    padding: spacing.md,
    borderRadius: radius.md,
    borderWidth: sizes.border,
    borderColor: colors.cardBorder,
    backgroundColor: colors.surface,
  },
}));
