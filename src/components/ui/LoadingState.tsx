import { View } from 'react-native';
import { useFormatContext } from '../../context/PreferencesContext';
import { radius, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { Card } from './Card';

const SKELETON_CARD_COUNT = 3;

/** Skeleton cards. They do not animate: local reads finish before a pulse would be seen. */
export function LoadingState() {
  const styles = useStyles();
  const { t } = useFormatContext();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.container}
      testID="loading"
    >
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <View style={[styles.line, styles.shortLine]} />
          <View style={styles.line} />
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  container: {
    gap: spacing.gap,
    padding: spacing.md,
    overflow: 'hidden',
    flexShrink: 1,
  },
  line: {
    height: spacing.md,
    borderRadius: radius.xs,
    backgroundColor: colors.cardBorder,
  },
  shortLine: { width: '50%' },
}));
