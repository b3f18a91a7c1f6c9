import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ErrorBanner } from '../../../components/ui/Banner';
import { Button, FooterButton } from '../../../components/ui/Button';
import type { RecordFormState } from '../../../hooks/forms/useRecordForm';
import { useIsImportingPhotos } from '../../../hooks/photos/usePhotoImport';
import { sizes } from '../../../theme/tokens';

interface FormFooterProps {
  form: RecordFormState;
  isInTally: boolean;
  onSave(): void;
  /** Undefined for a form that cannot start or continue a tally. */
  onSaveAndAddNext?(): void;
  onFinishTally(): void;
}

export function FormFooter({
  form,
  isInTally,
  onSave,
  onSaveAndAddNext,
  onFinishTally,
}: FormFooterProps) {
  const { t } = useTranslation();
  const { isSaving } = form;
  // A save during an import would leave the later photos out of the record.
  const isDisabled = useIsImportingPhotos() || isSaving;
  return (
    <>
      {form.saveError ? <ErrorBanner error={form.saveError} /> : null}
      {isInTally && !form.hasDraft ? (
        <FooterButton
          label={t('tally.finish')}
          variant="secondary"
          onPress={onFinishTally}
          testID="tally-finish"
        />
      ) : (
        <FooterButton
          label={t('common.save')}
          icon={onSaveAndAddNext ? undefined : 'checkmark'}
          variant={isInTally ? 'secondary' : 'primary'}
          isBusy={isSaving && !onSaveAndAddNext}
          isDisabled={isDisabled}
          onPress={onSave}
          testID="record-save"
        />
      )}
      {onSaveAndAddNext && (
        <Button
          label={t('tally.saveAndAddNext')}
          variant={isInTally ? 'primary' : 'secondary'}
          isDisabled={isDisabled}
          onPress={onSaveAndAddNext}
          style={styles.nextButton}
          testID="record-save-next"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Its label wraps, not the row: a second row of buttons would leave no room above the keyboard.
  nextButton: { flexGrow: 4, flexBasis: '50%', minHeight: sizes.footerButton },
});
