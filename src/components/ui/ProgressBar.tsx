import { View } from 'react-native';
import { radius, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { SecondaryText } from './AppText';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
      testID="progress"
    >
      <SecondaryText>{label}</SecondaryText>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  container: { width: '100%', gap: spacing.sm },
  track: {
    height: spacing.sm,
    borderRadius: radius.xs,
    overflow: 'hidden',
    backgroundColor: colors.cardBorder,
  },
  fill: { height: '100%', backgroundColor: colors.accent },
}));
