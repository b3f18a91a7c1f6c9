import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PhotoField } from '../../../components/photos/PhotoField';
import { ErrorBanner } from '../../../components/ui/Banner';
import { FooterButton, type ButtonProps } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { InputBlocker } from '../../../components/ui/Layout';
import { Screen, ScrollBody } from '../../../components/ui/Screen';
import { useFormatContext } from '../../../context/PreferencesContext';
import { useDraftDiscarder } from '../../../hooks/forms/useDrafts';
import { useFieldNavigation } from '../../../hooks/forms/useFieldNavigation';
import type { FormSource } from '../../../hooks/forms/useFormSource';
import {
  useFormStatus,
  type RecordFormState,
} from '../../../hooks/forms/useRecordForm';
import { useIsCapturingPhoto } from '../../../hooks/photos/usePhotoCapture';
import { useIsTaskRunning } from '../../../hooks/tasks/useTaskRunner';
import { useScreenCloser } from '../../../hooks/ui/useScreenCloser';
import type { RouteProps } from '../../../navigation/routes';
import { spacing } from '../../../theme/tokens';
import { FormSections, type FormLayout } from './FormSections';

/** The props of each record type's own form. */
export interface TypeFormProps extends RouteProps<'RecordForm'> {
  source: FormSource;
}

interface SaveButtonProps extends Partial<ButtonProps> {
  form: RecordFormState;
}

export function SaveButton({ form, ...buttonProps }: SaveButtonProps) {
  const { t } = useFormatContext();
  const isCapturing = useIsCapturingPhoto();
  const isSaving = useFormStatus(form, 'isSaving');
  // A save during an import or a capture would leave the later photos out of the record.
  const isDisabled =
    useIsTaskRunning('importPhotos') || isCapturing || isSaving;
  return (
    <FooterButton
      label={t('common.save')}
      isDisabled={isDisabled}
      onPress={() => form.submitForm()}
      testID="record-save"
      {...buttonProps}
    />
  );
}

type FormProps = PropsWithChildren<{ form: RecordFormState }>;

function DiscardButton({ form }: FormProps) {
  const { t } = useFormatContext();
  const closeScreen = useScreenCloser();
  const confirmAndDiscardDraft = useDraftDiscarder();
  const hasDraft = useFormStatus(form, 'hasDraft');
  const isSaving = useFormStatus(form, 'isSaving');

  async function discardForm() {
    if (await confirmAndDiscardDraft(form.source.draft.recordId)) {
      closeScreen();
    }
  }

  return (
    hasDraft && (
      <IconButton
        icon="trash-outline"
        color="mutedText"
        accessibilityLabel={t('form.discard')}
        disabled={isSaving}
        onPress={discardForm}
        testID="record-discard"
      />
    )
  );
}

function FormFooter({ form, children }: FormProps) {
  const saveError = useFormStatus(form, 'saveError');
  const isSaving = useFormStatus(form, 'isSaving');
  return (
    <>
      {saveError ? <ErrorBanner error={saveError} /> : null}
      {children || (
        <SaveButton form={form} icon="checkmark" isBusy={isSaving} />
      )}
    </>
  );
}

/** A change during a save would be in neither the record nor a draft. */
function SaveOverlay({ form }: FormProps) {
  const isSaving = useFormStatus(form, 'isSaving');
  return isSaving && <InputBlocker />;
}

interface RecordFormProps extends FormLayout {
  form: RecordFormState;
  /** Replaces the name of the record type. */
  title?: string;
  /** Content above the photos. */
  header?: ReactNode;
  /** Replaces the Save button. */
  footer?: ReactNode;
}

/** The screen of any record type's form: photos, time and location, details and more details. */
export function RecordForm({
  form,
  title,
  header,
  footer,
  ...layout
}: RecordFormProps) {
  const { t } = useFormatContext();
  const fieldNavigation = useFieldNavigation();
  const { draft, savedRecord } = form.source;
  const recordName = t(`recordNames.${draft.recordType}`);

  return (
    <Screen
      title={
        title ??
        (savedRecord ? t('form.editTitle', { recordName }) : recordName)
      }
      headerAction={<DiscardButton form={form} />}
      footer={<FormFooter form={form}>{footer}</FormFooter>}
      testID="record-form"
    >
      <ScrollBody
        {...fieldNavigation.scrollProps}
        contentContainerStyle={styles.body}
        testID="record-form-body"
      >
        <View
          ref={fieldNavigation.contentRef}
          collapsable={false}
          style={styles.content}
        >
          {header}
          <PhotoField
            photos={form.photos}
            onAdd={form.addPhoto}
            onRemove={form.removePhoto}
          />
          <FormSections
            {...layout}
            form={form}
            fieldNavigation={fieldNavigation}
          />
          <SaveOverlay form={form} />
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  content: { gap: spacing.sm },
});
