import {
  useId,
  useLayoutEffect,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../../hooks/useBackButton';
import { useKeyboardInset } from '../../hooks/useKeyboardInset';
import { radius, sizes, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Footer } from './Screen';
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
  const { t } = useTranslation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const keyboardInset = useKeyboardInset();
  return (
    <View
      style={[
        styles.container,
        { paddingTop: top, paddingBottom: keyboardInset },
      ]}
    >
      <View
        style={[
          styles.panel,
          { marginLeft: left, marginRight: right },
          keyboardInset > 0 ? styles.raisedPanel : { paddingBottom: bottom },
        ]}
      >
        <View style={styles.header}>
          <AppText role="heading" variant="header" style={styles.title}>
            {title}
          </AppText>
          {onClose && (
            <IconButton
              icon="close"
              accessibilityLabel={t('common.close')}
              onPress={() => onClose()}
              testID="sheet-close"
            />
          )}
        </View>
        {children}
        {footer ? <Footer>{footer}</Footer> : null}
      </View>
    </View>
  );
}

type SheetProps = PropsWithChildren<SheetPanelProps & { onClose(): void }>;

function SheetLayer(props: SheetProps) {
  const styles = useStyles();
  useBackButton(props.onClose);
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
        onResponderRelease={() => props.onClose()}
      />
      <SheetPanel {...props} />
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

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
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
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.md,
      paddingRight: spacing.xs,
      borderBottomWidth: sizes.border,
      borderColor: colors.cardBorder,
    },
    title: { flex: 1, paddingVertical: spacing.gap },
  }),
);
