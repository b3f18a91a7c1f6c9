import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/ui/Banner';
import { IconButton } from '../../../components/ui/IconButton';
import { Screen, ScrollBody } from '../../../components/ui/Screen';
import type { FormValues } from '../../../domain/records/definition';
import type { FieldRecord } from '../../../domain/records/record';
import { useFieldNavigation } from '../../../hooks/forms/useFieldNavigation';
import type { FormSource } from '../../../hooks/forms/useFormSource';
import { useRecordForm } from '../../../hooks/forms/useRecordForm';
import { useNotices } from '../../../hooks/useNotices';
import type { RouteProps } from '../../../navigation/routes';
import { spacing } from '../../../theme/tokens';
import { FormFooter } from './FormFooter';
import { FormSections } from './FormSections';
import { TallyPanel } from './TallyPanel';
import { TourControls } from './TourControls';

export interface RecordFormProps extends RouteProps<'RecordForm'> {
  source: FormSource;
  /** Replaces the name of the record type. */
  title?: string;
  /** Adds "Save and add next", which calls this in place of opening Detail. */
  onAddNext?(record: FieldRecord, values: FormValues): void;
}

export function RecordForm({
  source,
  title,
  route,
  navigation,
  onAddNext,
}: RecordFormProps) {
  const { t } = useTranslation();
  const { showNotice } = useNotices();
  const form = useRecordForm(source);
  const fieldNavigation = useFieldNavigation();
  const { mode } = route.params;
  const { recordType, tally } = source.draft;

  function getTitle(): string {
    const recordName = t(`recordNames.${recordType}`);
    if (source.kind === 'release') {
      return t('followUp.releaseTitle');
    }
    return source.savedRecord
      ? t('form.editTitle', { recordName })
      : recordName;
  }

  function closeSavedForm(record: FieldRecord) {
    showNotice(t('records.saved'));
    // The user can go back during a slow write.
    if (!navigation.isFocused()) {
      return;
    }
    if (mode === 'correction') {
      navigation.goBack();
    } else {
      navigation.popTo('RecordDetail', { recordId: record.id });
    }
  }

  function submitForm(onSaved: (record: FieldRecord) => void) {
    form.submitForm(onSaved, invalidNames => {
      const field = form.fields.find(({ name }) => invalidNames.includes(name));
      fieldNavigation.revealField(field?.name ?? '');
    });
  }

  function openCorrection(recordId: string) {
    Keyboard.dismiss();
    navigation.push('RecordForm', { recordType, recordId, mode: 'correction' });
  }

  return (
    <Screen
      title={title ?? getTitle()}
      headerAction={
        form.hasDraft && (
          <IconButton
            icon="trash-outline"
            color="mutedText"
            accessibilityLabel={t('form.discard')}
            disabled={form.isSaving}
            onPress={() => form.discardForm(navigation.goBack)}
            testID="record-discard"
          />
        )
      }
      footer={
        <FormFooter
          form={form}
          isInTally={tally !== undefined}
          onSave={() => submitForm(closeSavedForm)}
          onSaveAndAddNext={
            onAddNext &&
            (() => submitForm(record => onAddNext(record, form.getValues())))
          }
          onFinishTally={navigation.goBack}
        />
      }
      testID="record-form"
    >
      <ScrollBody {...fieldNavigation.scrollProps}>
        <View
          ref={fieldNavigation.contentRef}
          collapsable={false}
          style={[styles.content, form.isSaving && styles.lockedContent]}
        >
          {tally && <TallyPanel tally={tally} onCorrect={openCorrection} />}
          {recordType === 'tourDiary' && !source.savedRecord && (
            <TourControls form={form} />
          )}
          {mode === 'release' && source.kind === 'resumedDraft' && (
            <Banner
              tone="warning"
              message={t('followUp.releaseWithEdit')}
              testID="release-with-edit"
            />
          )}
          <FormSections form={form} fieldNavigation={fieldNavigation} />
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap },
  // A change made during the write would be in neither the record nor a draft.
  lockedContent: { pointerEvents: 'none' },
});
