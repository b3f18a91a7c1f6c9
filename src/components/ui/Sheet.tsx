import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, sizes, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Footer } from './Screen';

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
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <View
        style={[
          styles.panel,
          { paddingBottom: bottom, marginLeft: left, marginRight: right },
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
    </KeyboardAvoidingView>
  );
}

/** A SheetPanel over a scrim. It is open while it is mounted. */
export function Sheet(
  props: PropsWithChildren<SheetPanelProps & { onClose(): void }>,
) {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => props.onClose()}
    >
      <View
        style={[StyleSheet.absoluteFill, styles.scrim]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => props.onClose()}
      />
      <SheetPanel {...props} />
    </Modal>
  );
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
