import type { PropsWithChildren } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';
import { useFormatContext } from '../../context/PreferencesContext';
import type { ColorName } from '../../theme/palettes';
import { radius, sizes, spacing } from '../../theme/tokens';
import { createStyleHook, usePalette } from '../../theme/usePalette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps extends Pick<ViewProps, 'style' | 'onLayout' | 'testID'> {
  label: string;
  onPress(): void;
  /** Undefined makes the chip a plain button. */
  isSelected?: boolean;
  /** Draws an applied filter, which a press removes. */
  isRemovable?: boolean;
  selectionRole?: 'radio' | 'checkbox';
  icon?: IconName;
  color?: ColorName;
}

export function Chip({
  label,
  onPress,
  isSelected,
  isRemovable,
  selectionRole = 'radio',
  icon,
  color = 'accent',
  style,
  ...viewProps
}: ChipProps) {
  const styles = useStyles();
  const { t } = useFormatContext();
  const isFilled = isSelected || isRemovable;
  const fillColor = usePalette()[color];
  // Selection fills the chip and keeps its width, so that no neighbour moves under a finger.
  const iconName = icon && isSelected ? 'checkmark' : icon;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : selectionRole}
      aria-checked={isSelected}
      aria-label={isRemovable ? t('lists.removeFilter', { label }) : undefined}
      onPress={() => onPress()}
      {...viewProps}
      style={[
        styles.chip,
        isFilled && { backgroundColor: fillColor, borderColor: fillColor },
        style,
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
        color={isFilled ? 'onAccent' : 'secondaryText'}
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </AppText>
      {isRemovable && (
        <Icon name="close" size={sizes.iconSmall} color="onAccent" />
      )}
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

const useStyles = createStyleHook(colors => ({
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
}));
