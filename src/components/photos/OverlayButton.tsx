import { StyleSheet, View } from 'react-native';
import { mediaColors, sizes, spacing } from '../../theme/tokens';
import { PaletteNameContext } from '../../theme/usePalette';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable, type TouchableProps } from '../ui/Touchable';

interface OverlayButtonProps extends TouchableProps {
  icon: IconName;
  accessibilityLabel: string;
}

/** A light icon on a dark disc, which is visible on any photo. */
export function OverlayButton({
  icon,
  style,
  ...touchableProps
}: OverlayButtonProps) {
  return (
    <Touchable {...touchableProps} style={[styles.centered, style]}>
      <View style={[styles.centered, styles.disc]}>
        <PaletteNameContext value="dark">
          <Icon name={icon} size={sizes.iconSmall} />
        </PaletteNameContext>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: sizes.iconSmall + spacing.gap,
    aspectRatio: 1,
    borderRadius: sizes.touchTarget,
    backgroundColor: mediaColors.control,
  },
});
