import { useIsFocused } from '@react-navigation/native';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { LanguageField } from '../../components/profile/LanguageField';
import { AppText } from '../../components/ui/AppText';
import { ErrorBanner } from '../../components/ui/Banner';
import { FooterButton } from '../../components/ui/Button';
import { ScrollBody } from '../../components/ui/Screen';
import { SheetPanel } from '../../components/ui/Sheet';
import { useDialog } from '../../context/DialogContext';
import { toLocalDate } from '../../domain/time/dateTime';
import { useFieldNavigation } from '../../hooks/forms/useFieldNavigation';
import { useProfileForm } from '../../hooks/forms/useProfileForm';
import { useAction } from '../../hooks/useAction';
import { useNotices } from '../../hooks/useNotices';
import { spacing } from '../../theme/tokens';
import { saveProfile } from '../../usecases/saveProfile';
import { PostingChangeFields, type PostingChange } from './PostingChangeFields';
import { ProfileFields } from './ProfileFields';

interface ProfileModalProps {
  /** Without it the popup cannot be dismissed. */
  onClose?(): void;
}

/** children appear above the fields. */
export function ProfileModal({
  onClose,
  children,
}: PropsWithChildren<ProfileModalProps>) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const showDialog = useDialog();
  const { showNotice } = useNotices();
  const form = useProfileForm();
  const fieldNavigation = useFieldNavigation();
  const saveAction = useAction(saveProfile);
  const [postingChange, setPostingChange] = useState<PostingChange | null>(
    null,
  );

  function submitForm() {
    if (form.needsPostingReason && !postingChange) {
      setPostingChange({ reason: '', transferDate: toLocalDate(new Date()) });
    } else if (form.details) {
      const transferDate =
        postingChange?.reason === 'transfer'
          ? postingChange.transferDate
          : undefined;
      saveAction.mutate(
        { details: form.details, transferDate },
        {
          onSuccess() {
            showNotice(t('profile.saved'));
            onClose?.();
          },
        },
      );
    }
  }

  async function goBack() {
    const request = {
      title: t('form.discardTitle'),
      message: t('profile.discardMessage'),
      confirmLabel: t('form.discard'),
      cancelLabel: t('form.keep'),
    };
    if (postingChange) {
      setPostingChange(null);
    } else if (
      onClose &&
      (!form.isDirty || (await showDialog(request)) === 'confirm')
    ) {
      onClose();
    }
  }

  const footer = (
    <>
      {saveAction.error && <ErrorBanner error={saveAction.error} />}
      <FooterButton
        label={t('common.save')}
        isDisabled={!form.details || postingChange?.reason === ''}
        isBusy={saveAction.isPending}
        onPress={submitForm}
        testID="profile-save"
      />
    </>
  );

  return (
    // coverScreen would use a native modal, which hides the app's dialogs and notices.
    <Modal
      isVisible={isFocused}
      coverScreen={false}
      backdropOpacity={onClose ? 0.5 : 0}
      animationIn="fadeIn"
      animationOut="fadeOut"
      onBackButtonPress={goBack}
      onBackdropPress={goBack}
      style={styles.modal}
    >
      <SheetPanel
        title={t('profile.title')}
        onClose={onClose && goBack}
        footer={footer}
      >
        <ScrollBody {...fieldNavigation.scrollProps} testID="profile-scroll">
          {postingChange ? (
            <PostingChangeFields
              value={postingChange}
              onChange={setPostingChange}
            />
          ) : (
            <View
              ref={fieldNavigation.contentRef}
              collapsable={false}
              style={styles.content}
            >
              <LanguageField />
              {children}
              <AppText variant="small" color="mutedText">
                {t('profile.introduction')}
              </AppText>
              <ProfileFields form={form} fieldNavigation={fieldNavigation} />
            </View>
          )}
        </ScrollBody>
      </SheetPanel>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  content: { gap: spacing.gap },
});
