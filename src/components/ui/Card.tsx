import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, sizes, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { Touchable, type TouchableProps } from './Touchable';

export function Card({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[useStyles().card, style]} />;
}

export function TouchableCard({ style, ...touchableProps }: TouchableProps) {
  return <Touchable {...touchableProps} style={[useStyles().card, style]} />;
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    card: {
      gap: spacing.gap,
      padding: spacing.md,
      borderRadius: radius.md,
      borderWidth: sizes.border,
      borderColor: colors.cardBorder,
      backgroundColor: colors.surface,
    },
  }),
);
