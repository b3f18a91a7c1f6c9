import { useCallback, useState, type PropsWithChildren } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  DialogContext,
  type DialogAnswer,
  type DialogRequest,
  type ShowDialog,
} from '../../context/DialogContext';
import { useFormatContext } from '../../context/PreferencesContext';
import { useBackButton } from '../../hooks/ui/useBackButton';
import { radius, sizes, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { AppText, Heading } from './AppText';
import { Button } from './Button';
import { CoverableContent, Fill } from './Layout';
import { NoticeOutlet } from './NoticeOutlet';
import { ScrollBody } from './Screen';

const MAX_DIALOG_WIDTH = 420;

interface OpenDialog extends DialogRequest {
  sendAnswer(answer: DialogAnswer): void;
}

function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  alternativeLabel,
  isDestructive,
  sendAnswer,
}: OpenDialog) {
  const styles = useStyles();
  const { t } = useFormatContext();
  const { top, bottom } = useSafeAreaInsets();
  useBackButton(() => sendAnswer('cancel'));
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.scrim,
        { paddingTop: top, paddingBottom: bottom },
      ]}
    >
      <NoticeOutlet layer="dialog" />
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        style={styles.dialog}
        testID="dialog"
      >
        <ScrollBody>
          <Heading variant="title">{title}</Heading>
          <AppText color="secondaryText">{message}</AppText>
        </ScrollBody>
        <View style={styles.buttons}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => sendAnswer('confirm')}
            testID="dialog-confirm"
          />
          {alternativeLabel !== undefined && (
            <Button
              label={alternativeLabel}
              variant="secondary"
              onPress={() => sendAnswer('alternative')}
              testID="dialog-alternative"
            />
          )}
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={() => sendAnswer('cancel')}
            testID="dialog-cancel"
          />
        </View>
      </View>
      <Fill />
    </View>
  );
}

/** Shows requested dialogs one at a time. It is not a native modal, which iOS cannot present in quick succession. */
export function DialogProvider({ children }: PropsWithChildren) {
  const styles = useStyles();
  const [queue, setQueue] = useState<OpenDialog[]>([]);
  const showDialog = useCallback<ShowDialog>(
    request =>
      new Promise(resolve => {
        const dialog: OpenDialog = {
          ...request,
          sendAnswer(answer) {
            setQueue(dialogs => dialogs.filter(other => other !== dialog));
            resolve(answer);
          },
        };
        Keyboard.dismiss();
        setQueue(dialogs => [...dialogs, dialog]);
      }),
    [],
  );
  const [currentDialog] = queue;
  return (
    <DialogContext value={showDialog}>
      <View style={styles.content}>
        <CoverableContent isCovered={currentDialog !== undefined}>
          {children}
        </CoverableContent>
      </View>
      {currentDialog && <Dialog {...currentDialog} />}
    </DialogContext>
  );
}

const useStyles = createStyleHook(colors => ({
  content: { flex: 1, backgroundColor: colors.background },
  scrim: {
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    backgroundColor: colors.scrim,
  },
  buttons: { gap: spacing.sm, padding: spacing.md, paddingTop: spacing.xs },
  dialog: {
    width: '100%',
    maxWidth: MAX_DIALOG_WIDTH,
    maxHeight: '95%',
    borderRadius: radius.lg,
    borderWidth: sizes.border,
    borderColor: colors.cardBorder,
    backgroundColor: colors.surface,
  },
}));
