import { StyleSheet, View } from 'react-native';
import { mediaColors } from '../../theme/mediaTokens';
import { sizes, spacing } from '../../theme/tokens';
import { PaletteNameContext } from '../../theme/usePalette';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable, type TouchableProps } from '../ui/Touchable';

interface OverlayButtonProps extends TouchableProps {
  icon: IconName;
  accessibilityLabel: string;
  iconSize?: number;
}

/** A light icon on a dark disc, which is visible on any photo. */
export function OverlayButton({
  icon,
  iconSize = sizes.icon,
  style,
  ...touchableProps
}: OverlayButtonProps) {
  const diameter = iconSize + spacing.gap;
  return (
    <Touchable {...touchableProps} style={[styles.centered, style]}>
      <View
        style={[
          styles.centered,
          styles.disc,
          { width: diameter, height: diameter },
        ]}
      >
        <PaletteNameContext value="dark">
          <Icon name={icon} size={iconSize} />
        </PaletteNameContext>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  disc: {
    borderRadius: sizes.touchTarget,
    backgroundColor: mediaColors.control,
  },
});
