import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { FlashMode } from '../../adapters/photos';
import { AppText } from '../../components/ui/AppText';
import { Icon, type IconName } from '../../components/ui/Icon';
import { Touchable, type TouchableProps } from '../../components/ui/Touchable';
import { useFormatContext } from '../../context/PreferencesContext';
import type { CameraSession } from '../../hooks/photos/useCameraSession';
import type { ColorName } from '../../theme/palettes';
import { mediaColors, mediaSizes, spacing } from '../../theme/tokens';

const FLASH_BUTTONS = {
  off: { icon: 'flash-off-outline', labelKey: 'photos.flashOff' },
  auto: { icon: 'flash-outline', labelKey: 'photos.flashAuto' },
  on: { icon: 'flash', labelKey: 'photos.flashOn' },
  torch: { icon: 'flashlight', labelKey: 'photos.flashTorch' },
} as const satisfies Record<FlashMode, unknown>;

interface BarButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  color?: ColorName;
}

function BarButton({ icon, label, color, ...touchableProps }: BarButtonProps) {
  return (
    <Touchable {...touchableProps} style={[styles.centered, styles.barButton]}>
      <Icon name={icon} color={color} />
      <AppText
        variant="caption"
        color={color}
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

interface CameraBarProps {
  session: CameraSession;
  isCapturing: boolean;
  /** False until the preview is measured, and once no further photo fits. */
  canCapture: boolean;
  onShutterPress(): void;
}

export function CameraBar({
  session,
  isCapturing,
  canCapture,
  onShutterPress,
}: CameraBarProps) {
  const { t } = useFormatContext();
  const { bottom } = useSafeAreaInsets();
  const { icon, labelKey } = FLASH_BUTTONS[session.flashMode];
  const isDisabled = isCapturing || session.status !== 'running';
  return (
    <View
      style={[styles.bar, { paddingBottom: bottom + spacing.gap }]}
      testID="camera-bar"
    >
      <BarButton
        icon={icon}
        label={t(labelKey)}
        color={session.flashMode === 'off' ? 'text' : 'warning'}
        disabled={isDisabled || !session.hasFlash}
        isRepeatable
        onPress={session.cycleFlashMode}
        testID="camera-flash"
      />
      <Touchable
        accessibilityLabel={t('photos.takePhoto')}
        disabled={isDisabled || !canCapture}
        onPress={onShutterPress}
        style={[styles.centered, styles.shutterRing]}
        testID="camera-shutter"
      >
        <View style={[styles.centered, styles.shutterCore]}>
          {isCapturing && (
            <ActivityIndicator aria-hidden color={mediaColors.backdrop} />
          )}
        </View>
      </Touchable>
      <BarButton
        icon="camera-reverse-outline"
        label={t('photos.flip')}
        disabled={isDisabled || !session.canFlip}
        onPress={session.flipCamera}
        testID="camera-flip"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  centered: { alignItems: 'center', justifyContent: 'center' },
  barButton: { flex: 1, alignSelf: 'stretch' },
  label: { textAlign: 'center' },
  shutterRing: {
    width: mediaSizes.shutterRing,
    height: mediaSizes.shutterRing,
    borderRadius: mediaSizes.shutterRing / 2,
    borderWidth: mediaSizes.shutterRingWidth,
    borderColor: mediaColors.shutter,
  },
  shutterCore: {
    width: mediaSizes.shutterCore,
    height: mediaSizes.shutterCore,
    borderRadius: mediaSizes.shutterCore / 2,
    backgroundColor: mediaColors.shutter,
  },
});
