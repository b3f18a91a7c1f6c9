import { NavigationContext } from '@react-navigation/native';
import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  useFocusedInputScroll,
  type ScrollProps,
} from '../../hooks/useFocusedInputScroll';
import { useKeyboardInset } from '../../hooks/useKeyboardInset';
import { sizes, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { AppText } from './AppText';
import { WrapRow } from './Chip';
import { IconButton } from './IconButton';
import { SheetHost } from './SheetHost';

interface ScreenProps {
  /** Without a title the screen has no header. */
  title?: string;
  headerAction?: ReactNode;
  /** FooterButtons, which stay outside the scroll and above the keyboard. */
  footer?: ReactNode;
  testID?: string;
}

export function Screen({
  title,
  headerAction,
  footer,
  testID,
  children,
}: PropsWithChildren<ScreenProps>) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);
  const { top, bottom, left, right } = useSafeAreaInsets();
  // An edge-to-edge Android window is not resized for the keyboard, so both systems need padding.
  const paddingBottom = Math.max(bottom, useKeyboardInset());
  return (
    <SheetHost>
      <View
        style={[styles.screen, { paddingLeft: left, paddingRight: right }]}
        testID={testID}
      >
        <View
          style={[title !== undefined && styles.header, { paddingTop: top }]}
        >
          {title !== undefined && navigation && (
            <IconButton
              icon="chevron-back"
              accessibilityLabel={t('common.back')}
              onPress={() => navigation.goBack()}
              testID="header-back"
            />
          )}
          {title !== undefined && (
            <AppText
              role="heading"
              variant="header"
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </AppText>
          )}
          {headerAction}
        </View>
        <View style={styles.body}>{children}</View>
        <View
          style={[Boolean(footer) && styles.footerSurface, { paddingBottom }]}
        >
          {footer ? <Footer>{footer}</Footer> : null}
        </View>
      </View>
    </SheetHost>
  );
}

export function Footer({ children }: PropsWithChildren) {
  return <WrapRow style={useStyles().footer}>{children}</WrapRow>;
}

/** The padded, scrolling body of a Screen or Sheet. */
export function ScrollBody(props: ScrollProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={useStyles().scrollContent}
      {...useFocusedInputScroll(props)}
    />
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: spacing.xs,
      borderBottomWidth: sizes.border,
      borderColor: colors.cardBorder,
      backgroundColor: colors.surface,
    },
    title: {
      flex: 1,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.gap,
    },
    body: { flex: 1 },
    scrollContent: { flexGrow: 1, gap: spacing.gap, padding: spacing.md },
    footerSurface: { backgroundColor: colors.surface },
    footer: {
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderTopWidth: sizes.border,
      borderColor: colors.cardBorder,
      backgroundColor: colors.surface,
    },
  }),
);
