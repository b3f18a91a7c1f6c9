import { View } from 'react-native';
import { AppText, WarningText } from '../../components/ui/AppText';
import { Touchable } from '../../components/ui/Touchable';
import { useFormatContext } from '../../context/PreferencesContext';
import { isPoorAccuracy } from '../../domain/location/location';
import { useGps, useGpsTracker } from '../../hooks/location/useGps';
import { useStampFactory } from '../../hooks/photos/usePhotoCapture';
import { useNotices } from '../../hooks/ui/useNotices';
import { radius, sizes, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';

/** The worst defect of the stamp, in at most two lines. A tap takes the next step, if there is one. */
export function CameraWarning() {
  const styles = useStyles();
  const { t } = useFormatContext();
  const { showError } = useNotices();
  const { requestAccess } = useGpsTracker();
  const { status, fix } = useGps();
  const { usesGpsTime } = useStampFactory('')();
  const warning =
    (status !== 'fixed' && status) ||
    (fix?.isMocked && 'mocked') ||
    (isPoorAccuracy(fix?.accuracyM ?? null) && 'poorAccuracy') ||
    (usesGpsTime && 'wrongClock');
  if (!warning) {
    return null;
  }
  const actionLabel =
    status !== 'fixed' &&
    status !== 'searching' &&
    t(`location.${status}Action`);
  const props = {
    style: styles.warning,
    testID: status === 'fixed' ? 'camera-warning' : 'gps-banner',
  };
  const content = (
    <>
      <WarningText aria-live="polite" variant="caption" style={styles.message}>
        {t(`photos.warnings.${warning}`)}
      </WarningText>
      {actionLabel && (
        <AppText
          variant="caption"
          style={styles.action}
          testID="gps-banner-action"
        >
          {actionLabel}
        </AppText>
      )}
    </>
  );
  return actionLabel ? (
    <Touchable {...props} onPress={() => requestAccess().catch(showError)}>
      {content}
    </Touchable>
  ) : (
    <View {...props}>{content}</View>
  );
}

const useStyles = createStyleHook(colors => ({
  warning: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.md,
    backgroundColor: colors.warningSurface,
  },
  message: { textAlign: 'center', fontWeight: '700' },
  action: { textDecorationLine: 'underline' },
}));
