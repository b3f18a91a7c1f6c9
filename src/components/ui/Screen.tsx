import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormatContext } from '../../context/PreferencesContext';
import {
  useFocusedInputScroll,
  type ScrollProps,
} from '../../hooks/ui/useFocusedInputScroll';
import { useKeyboardInset } from '../../hooks/ui/useKeyboardInset';
import { sizes, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { Heading } from './AppText';
import { WrapRow } from './Chip';
import { IconButton } from './IconButton';
import { NoticeOutlet } from './NoticeOutlet';
import { SheetHost } from './SheetHost';

/** The height that the body of the enclosing Screen has regained from notices. */
const RegainedHeightContext = createContext(0);

/** Notices take their height from the bottom of the body, so its content and the footer stay in position. */
function ScreenBody({ children }: PropsWithChildren) {
  const [noticeHeight, setNoticeHeight] = useState(0);
  const [maxNoticeHeight, setMaxNoticeHeight] = useState(0);
  return (
    <>
      <RegainedHeightContext value={maxNoticeHeight - noticeHeight}>
        <View style={useStyles().body}>{children}</View>
      </RegainedHeightContext>
      <NoticeOutlet
        layer="screen"
        height={noticeHeight}
        onHeightChange={height => {
          setNoticeHeight(height);
          setMaxNoticeHeight(maxHeight => Math.max(maxHeight, height));
        }}
      />
    </>
  );
}

/** Ends a scrolling list. It keeps the scroll range when a notice ends, so that no row moves. */
export function ScrollEndSpacer() {
  const height = useContext(RegainedHeightContext);
  return height > 0 ? <View style={{ height }} /> : null;
}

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
  const { t } = useFormatContext();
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
            <Heading variant="header" numberOfLines={2} style={styles.title}>
              {title}
            </Heading>
          )}
          {headerAction}
        </View>
        <ScreenBody>{children}</ScreenBody>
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
export function ScrollBody({ children, ...props }: ScrollProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={useStyles().scrollContent}
      {...useFocusedInputScroll(props)}
    >
      {children}
      <ScrollEndSpacer />
    </ScrollView>
  );
}

const useStyles = createStyleHook(colors => ({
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
}));
