import {
  createContext,
  useContext,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/palettes';
import { radius, sizes, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { AppText, MutedText } from './AppText';
import { TouchableCard } from './Card';
import { Chevron, Icon, type IconName } from './Icon';
import { Fill } from './Layout';

/** The width of the icon column of a LinkGroup. */
export const GROUPED_ICON_SIZE = spacing.xl;

const IsGroupedContext = createContext(false);

interface LinkRowProps {
  icon: IconName | ReactElement;
  iconColor?: ColorName;
  title: string;
  subtitle?: string;
  onPress(): void;
  testID?: string;
}

/** A bordered card with an icon and a chevron, or a compact row inside a LinkGroup. */
export function LinkRow({
  icon,
  iconColor = 'accent',
  title,
  subtitle,
  onPress,
  testID,
}: LinkRowProps) {
  const styles = useStyles();
  const isGrouped = useContext(IsGroupedContext);
  return (
    <TouchableCard
      onPress={() => onPress()}
      testID={testID}
      style={[styles.row, isGrouped && styles.groupedRow]}
    >
      <View style={isGrouped && styles.groupedIcon}>
        {typeof icon === 'string' ? (
          <Icon name={icon} color={iconColor} />
        ) : (
          icon
        )}
      </View>
      <Fill>
        <AppText variant={isGrouped ? 'smallStrong' : 'bodyStrong'}>
          {title}
        </AppText>
        <MutedText variant={isGrouped ? 'caption' : 'small'}>
          {subtitle}
        </MutedText>
      </Fill>
      <Chevron />
    </TouchableCard>
  );
}

/** Draws its LinkRows as one card. The border is an overlay, so a group without rows is invisible. */
export function LinkGroup({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <IsGroupedContext value>{children}</IsGroupedContext>
      <View style={[StyleSheet.absoluteFill, styles.groupBorder]} />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.gap,
  },
  group: { overflow: 'hidden', borderRadius: radius.md },
  groupBorder: {
    borderRadius: radius.md,
    borderWidth: sizes.border,
    borderColor: colors.cardBorder,
    pointerEvents: 'none',
  },
  groupedRow: {
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.gap,
    borderRadius: 0,
    borderWidth: 0,
    borderTopWidth: sizes.border,
  },
  groupedIcon: { width: GROUPED_ICON_SIZE, alignItems: 'center' },
}));
