import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import type { ColorName } from '../../theme/palettes';
import { radius, sizes, spacing } from '../../theme/tokens';
import { createStyleHook, usePalette } from '../../theme/usePalette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** Undefined makes the chip a plain button. */
  isSelected?: boolean;
  selectionRole?: 'radio' | 'checkbox';
  icon?: IconName;
  color?: ColorName;
  testID?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  selectionRole = 'radio',
  icon,
  color = 'accent',
  testID,
}: ChipProps) {
  const styles = useStyles();
  const fillColor = usePalette()[color];
  // Selection fills the chip and keeps its width, so that no neighbour moves under a finger.
  const iconName = icon && isSelected ? 'checkmark' : icon;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : selectionRole}
      aria-checked={isSelected}
      onPress={() => onPress()}
      testID={testID}
      style={[
        styles.chip,
        isSelected && { backgroundColor: fillColor, borderColor: fillColor },
      ]}
    >
      {iconName && (
        <Icon
          name={iconName}
          size={sizes.iconSmall}
          color={isSelected ? 'onAccent' : color}
        />
      )}
      <AppText
        variant="smallStrong"
        color={isSelected ? 'onAccent' : 'secondaryText'}
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** Lays chips or buttons out in lines that wrap. */
export function WrapRow({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[useStyles().wrapRow, style]} />;
}

/** Lays chips out in one line that scrolls from edge to edge of the screen. */
export function ScrollRow({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollRow}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      flexShrink: 1,
      paddingHorizontal: spacing.gap,
      borderRadius: radius.pill,
      borderWidth: sizes.border,
      borderColor: colors.inputBorder,
      backgroundColor: colors.background,
    },
    label: { flexShrink: 1 },
    wrapRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    scrollRow: { flexGrow: 0, flexShrink: 0 },
    scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.md },
  }),
);
