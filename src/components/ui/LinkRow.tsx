import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/palettes';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { TouchableCard } from './Card';
import { Icon, type IconName } from './Icon';

interface LinkRowProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  subtitle?: string;
  onPress(): void;
  testID?: string;
}

/** A bordered card with an icon and a chevron. */
export function LinkRow({
  icon,
  iconColor = 'accent',
  title,
  subtitle,
  onPress,
  testID,
}: LinkRowProps) {
  return (
    <TouchableCard onPress={() => onPress()} testID={testID} style={styles.row}>
      <Icon name={icon} color={iconColor} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle ? (
          <AppText variant="small" color="mutedText">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <Icon name="chevron-forward" color="mutedText" size={sizes.iconSmall} />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.gap,
  },
  texts: { flex: 1 },
});
