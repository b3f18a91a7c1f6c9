import { NavigationContext } from '@react-navigation/native';
import {
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormatContext } from '../../context/PreferencesContext';
import { useBackButton } from '../../hooks/ui/useBackButton';
import { useDiscardQuestion } from '../../hooks/ui/useDestructiveQuestions';
import { useKeyboardInset } from '../../hooks/ui/useKeyboardInset';
import { usePressGuard } from '../../hooks/ui/usePressGuard';
import { radius, sizes, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { Heading } from './AppText';
import { ErrorBanner } from './Banner';
import { FooterButton } from './Button';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { NoticeOutlet } from './NoticeOutlet';
import { Footer, ScrollBody } from './Screen';
import { useSheetSetter } from './SheetHost';

interface SheetPanelProps {
  title: string;
  /** Without it the panel has no close button. */
  onClose?(): void;
  footer?: ReactNode;
}

/** A bottom panel with a fixed header and footer. Its child is a ScrollBody or a list. */
export function SheetPanel({
  title,
  onClose,
  footer,
  children,
}: PropsWithChildren<SheetPanelProps>) {
  const styles = useStyles();
  const { t } = useFormatContext();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const keyboardInset = useKeyboardInset();
  return (
    <View
      style={[
        styles.container,
        { paddingTop: top, paddingBottom: keyboardInset },
      ]}
    >
      <NoticeOutlet layer="sheet" />
      <View
        style={[
          styles.panel,
          { marginLeft: left, marginRight: right },
          keyboardInset > 0 ? styles.raisedPanel : { paddingBottom: bottom },
        ]}
      >
        <Row style={styles.header}>
          <Heading variant="header" style={styles.title}>
            {title}
          </Heading>
          {onClose && (
            <IconButton
              icon="close"
              accessibilityLabel={t('common.close')}
              onPress={() => onClose()}
              testID="sheet-close"
            />
          )}
        </Row>
        {children}
        {footer ? <Footer>{footer}</Footer> : null}
      </View>
    </View>
  );
}

interface SheetProps extends PropsWithChildren<SheetPanelProps> {
  /** True makes the close button, the scrim and Back ask before they call onClose. */
  hasUnsavedInput?: boolean;
  onClose(): void;
}

function SheetLayer({ hasUnsavedInput, onClose, ...props }: SheetProps) {
  const styles = useStyles();
  const acceptPress = usePressGuard();
  const confirmDiscard = useDiscardQuestion();
  const navigation = useContext(NavigationContext);

  async function closeSheet() {
    if (!hasUnsavedInput || (await confirmDiscard())) {
      onClose();
    }
  }

  useBackButton(closeSheet);
  // The back swipe of iOS would close the whole screen without a question.
  useEffect(() => {
    if (hasUnsavedInput) {
      navigation?.setOptions({ gestureEnabled: false });
      return () => navigation?.setOptions({ gestureEnabled: true });
    }
  }, [hasUnsavedInput, navigation]);
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={props.title}
      style={StyleSheet.absoluteFill}
    >
      <View
        style={[StyleSheet.absoluteFill, styles.scrim]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={event => acceptPress(event) && closeSheet()}
      />
      <SheetPanel {...props} onClose={closeSheet} />
    </View>
  );
}

/** A SheetPanel over a scrim that covers the enclosing Screen. It is open while it is mounted. */
export function Sheet(props: SheetProps) {
  const setSheets = useSheetSetter();
  const key = useId();
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useLayoutEffect(() => {
    const layer = <SheetLayer key={key} {...props} />;
    setSheets(sheets => [...sheets, layer]);
    return () => setSheets(sheets => sheets.filter(sheet => sheet !== layer));
  }, [setSheets, key, props]);
  return null;
}

/** A Sheet whose children scroll. A new error remounts them, so a sheet with a text input passes none. */
export function ScrollSheet({
  error,
  children,
  ...props
}: SheetProps & { error?: Error | null }) {
  return (
    <Sheet {...props}>
      {/* The key scrolls a long list back to the top, where a new error appears. */}
      <ScrollBody key={String(error)}>
        {error && <ErrorBanner error={error} />}
        {children}
      </ScrollBody>
    </Sheet>
  );
}

/** A ScrollSheet whose only button, Done, closes it. */
export function DoneSheet({
  doneTestID,
  ...props
}: Omit<SheetProps, 'footer' | 'hasUnsavedInput'> & { doneTestID: string }) {
  const { t } = useFormatContext();
  const footer = (
    <FooterButton
      label={t('common.done')}
      onPress={props.onClose}
      testID={doneTestID}
    />
  );
  return <ScrollSheet {...props} footer={footer} />;
}

const useStyles = createStyleHook(colors => ({
  scrim: { backgroundColor: colors.scrim },
  container: {
    flex: 1,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  panel: {
    maxHeight: '85%',
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  raisedPanel: { maxHeight: '100%' },
  header: {
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderBottomWidth: sizes.border,
    borderColor: colors.cardBorder,
  },
  title: { flex: 1, paddingVertical: spacing.gap },
}));
