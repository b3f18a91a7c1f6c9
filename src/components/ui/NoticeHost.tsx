import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { useKeyboardInset } from '../../hooks/useKeyboardInset';
import { useOfflineNotice } from '../../hooks/useOfflineNotice';
import { sizes, spacing } from '../../theme/tokens';
import { Banner } from './Banner';

function renderNotice({
  type,
  text1 = '',
  isVisible,
}: ToastConfigParams<unknown>) {
  return isVisible ? (
    <View style={styles.notice}>
      <Banner
        tone={type === 'error' ? 'error' : 'info'}
        message={text1}
        testID="notice"
      />
    </View>
  ) : null;
}

const TOAST_CONFIG = { info: renderNotice, error: renderNotice };

/** Shows short notices above the footer. They take no touches, so they never block a control. */
export function NoticeHost() {
  // The library avoids the keyboard only on iOS.
  const bottom = Math.max(useSafeAreaInsets().bottom, useKeyboardInset());
  useOfflineNotice();
  return (
    <View style={[StyleSheet.absoluteFill, styles.host]}>
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        swipeable={false}
        avoidKeyboard={false}
        bottomOffset={bottom + sizes.footerButton + spacing.lg}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { pointerEvents: 'none', overflow: 'hidden' },
  notice: {
    width: '100%',
    paddingHorizontal: spacing.md,
    pointerEvents: 'none',
  },
});
