import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Icon, type IconName } from '../../components/ui/Icon';
import type { ColorName } from '../../theme/palettes';
import { spacing } from '../../theme/tokens';

interface FooterStatusProps {
  icon: IconName;
  color: ColorName;
  title: string;
  fileName?: string;
  warning?: string;
  testID: string;
}

/** A full-width line above the footer's buttons. */
export function FooterStatus({
  icon,
  color,
  title,
  fileName,
  warning,
  testID,
}: FooterStatusProps) {
  return (
    <View style={styles.row} aria-live="polite">
      <Icon name={icon} color={color} />
      <View style={styles.texts}>
        <AppText variant="smallStrong" testID={testID}>
          {title}
        </AppText>
        {fileName ? (
          <AppText
            variant="caption"
            color="mutedText"
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {fileName}
          </AppText>
        ) : null}
        {warning ? (
          <AppText variant="caption" color="warning" testID="report-warning">
            {warning}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  texts: { flex: 1 },
});
