import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeError } from '../../hooks/useNotices';
import { radius, sizes, spacing } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { AppText } from './AppText';
import { WrapRow } from './Chip';
import { Icon } from './Icon';

const TONES = {
  info: {
    color: 'accent',
    surface: 'accentSurface',
    icon: 'information-circle-outline',
  },
  warning: {
    color: 'warning',
    surface: 'warningSurface',
    icon: 'warning-outline',
  },
  error: {
    color: 'danger',
    surface: 'dangerSurface',
    icon: 'alert-circle-outline',
  },
} as const;

interface BannerProps {
  tone: keyof typeof TONES;
  message: string;
  testID?: string;
}

/** A message in the page; children are its action buttons. */
export function Banner({
  tone,
  message,
  testID,
  children,
}: PropsWithChildren<BannerProps>) {
  const colors = usePalette();
  const { color, surface, icon } = TONES[tone];
  return (
    <View
      testID={testID}
      style={[
        styles.banner,
        { backgroundColor: colors[surface], borderColor: colors[color] },
      ]}
    >
      <View style={styles.row}>
        <Icon name={icon} color={color} />
        <AppText
          aria-live="polite"
          variant="small"
          color={color}
          style={styles.message}
        >
          {message}
        </AppText>
      </View>
      {children ? <WrapRow>{children}</WrapRow> : null}
    </View>
  );
}

export function ErrorBanner({
  error,
  children,
}: PropsWithChildren<{ error: unknown }>) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="error"
      message={describeError(error, t)}
      testID="error-banner"
    >
      {children}
    </Banner>
  );
}

const styles = StyleSheet.create({
  banner: {
    width: '100%',
    gap: spacing.sm,
    padding: spacing.gap,
    borderRadius: radius.md,
    borderWidth: sizes.border,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
});
