import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useErrorMessage } from '../../hooks/errorLog/useErrorLog';
import { radius, sizes, spacing } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { AppText } from './AppText';
import { WrapRow } from './Chip';
import { Icon } from './Icon';
import { Row } from './Layout';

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
  /** A short button beside the message. */
  inlineAction?: ReactNode;
  testID?: string;
}

/** A message in the page; children are its action buttons. */
export function Banner({
  tone,
  message,
  inlineAction,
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
      <Row gap="sm">
        <Icon name={icon} color={color} />
        <AppText
          aria-live="polite"
          variant="small"
          color={color}
          style={styles.message}
        >
          {message}
        </AppText>
        {inlineAction}
      </Row>
      {children ? <WrapRow>{children}</WrapRow> : null}
    </View>
  );
}

export function ErrorBanner({
  error,
  children,
}: PropsWithChildren<{ error: unknown }>) {
  const message = useErrorMessage(error);
  return (
    <Banner tone="error" message={message} testID="error-banner">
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
  message: { flex: 1 },
});
