import { useIsFocused } from '@react-navigation/native';
import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, type GestureResponderEvent } from 'react-native';
import Modal from 'react-native-modal';
import { LanguageField } from '../../components/profile/LanguageField';
import { MutedText } from '../../components/ui/AppText';
import { SubmitButton } from '../../components/ui/Button';
import { ScrollBody } from '../../components/ui/Screen';
import { SheetPanel } from '../../components/ui/Sheet';
import { useFormatContext } from '../../context/PreferencesContext';
import { toLocalDate } from '../../domain/time/dateTime';
import {
  useProfileForm,
  useTransferDateCheck,
} from '../../hooks/profile/useProfileForm';
import { useDiscardQuestion } from '../../hooks/ui/useDestructiveQuestions';
import { useNotices } from '../../hooks/ui/useNotices';
import { usePressGuard } from '../../hooks/ui/usePressGuard';
import { useAction } from '../../hooks/useAction';
import { saveProfile } from '../../usecases/profile/saveProfile';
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
  const { t } = useFormatContext();
  const isFocused = useIsFocused();
  const confirmTransferDate = useTransferDateCheck();
  const confirmDiscard = useDiscardQuestion();
  const { showNotice } = useNotices();
  const acceptPress = usePressGuard();
  const form = useProfileForm();
  const saveAction = useAction(saveProfile);
  const [postingChange, setPostingChange] = useState<PostingChange | null>(
    null,
  );

  async function submitForm() {
    if (form.needsPostingReason && !postingChange) {
      setPostingChange({ reason: '', transferDate: toLocalDate(new Date()) });
    } else if (form.details) {
      const transferDate =
        postingChange?.reason === 'transfer'
          ? postingChange.transferDate
          : undefined;
      if (transferDate && !(await confirmTransferDate(transferDate))) {
        return;
      }
      saveAction.mutate(
        { details: form.details, transferDate },
        {
          onSuccess() {
            form.deleteDraft();
            showNotice(t('profile.saved'));
            onClose?.();
          },
        },
      );
    }
  }

  async function goBack() {
    if (postingChange) {
      setPostingChange(null);
    } else if (onClose && (!form.isDirty || (await confirmDiscard()))) {
      form.deleteDraft();
      onClose();
    }
  }

  const footer = (
    <SubmitButton
      error={saveAction.error}
      isDisabled={!form.details || postingChange?.reason === ''}
      isBusy={saveAction.isPending}
      onPress={submitForm}
      testID="profile-save"
    />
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
      onBackdropPress={(event?: GestureResponderEvent) =>
        acceptPress(event) && goBack()
      }
      style={styles.modal}
    >
      <SheetPanel
        title={t('profile.title')}
        onClose={onClose && goBack}
        footer={footer}
      >
        {postingChange ? (
          <ScrollBody>
            <PostingChangeFields
              value={postingChange}
              onChange={setPostingChange}
            />
          </ScrollBody>
        ) : (
          <ProfileFields form={form}>
            <LanguageField />
            {children}
            <MutedText>{t('profile.introduction')}</MutedText>
          </ProfileFields>
        )}
      </SheetPanel>
    </Modal>
  );
}

const styles = StyleSheet.create({ modal: { margin: 0 } });
