import { View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { AppText, MutedText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Fill } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';
import type { FieldProps } from './FieldFrame';

/** The whole row is the switch: the system's Switch alone is smaller than the minimum touch target. */
export function SwitchField({
  name,
  label,
  hint,
  value,
  onChange,
}: Omit<FieldProps<boolean>, 'error' | 'isRequired'>) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
      testID={`field-${name}`}
    >
      <Fill>
        <AppText>{label}</AppText>
        <MutedText>{hint}</MutedText>
      </Fill>
      <View style={[styles.track, value && styles.activeTrack]}>
        <View style={styles.thumb}>
          {value && (
            <Icon name="checkmark" color="accent" size={sizes.iconSmall} />
          )}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  track: {
    width: sizes.touchTarget + spacing.xs,
    padding: spacing.xs,
    borderRadius: sizes.icon,
    backgroundColor: colors.inputBorder,
  },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    width: sizes.icon,
    height: sizes.icon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.icon / 2,
    backgroundColor: colors.background,
  },
}));
