import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorBanner } from '../../../components/ui/Banner';
import { FooterButton } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { Screen, ScrollBody } from '../../../components/ui/Screen';
import {
  getDefinition,
  type FieldRecord,
} from '../../../domain/records/record';
import { useFieldScroller } from '../../../hooks/forms/useFieldScroller';
import type { FormSource } from '../../../hooks/forms/useFormSource';
import { useRecordForm } from '../../../hooks/forms/useRecordForm';
import { useNotices } from '../../../hooks/useNotices';
import type { RouteProps } from '../../../navigation/routes';
import { spacing } from '../../../theme/tokens';
import { FormSections } from './FormSections';

interface RecordFormProps extends Pick<RouteProps<'RecordForm'>, 'navigation'> {
  source: FormSource;
}

export function RecordForm({ source, navigation }: RecordFormProps) {
  const { t } = useTranslation();
  const { showNotice } = useNotices();
  const form = useRecordForm(source);
  const { scrollRef, contentRef, registerField, scrollToField } =
    useFieldScroller();
  const recordName = t(`recordNames.${form.recordType}`);

  function showDetail(record: FieldRecord) {
    showNotice(t('records.saved'));
    navigation.popTo('RecordDetail', { recordId: record.id });
  }

  function showFirstError(fieldNames: string[]) {
    const firstField = getDefinition(form.recordType).fields.find(({ name }) =>
      fieldNames.includes(name),
    );
    scrollToField(firstField?.name ?? '');
  }

  return (
    <Screen
      title={
        source.savedRecord ? t('form.editTitle', { recordName }) : recordName
      }
      headerAction={
        <IconButton
          icon="trash-outline"
          color="mutedText"
          accessibilityLabel={t('form.discard')}
          onPress={() => form.discardForm(navigation.goBack)}
          testID="record-discard"
        />
      }
      footer={
        <>
          {form.saveError && <ErrorBanner error={form.saveError} />}
          <FooterButton
            label={t('common.save')}
            icon="checkmark"
            isBusy={form.isSaving}
            onPress={() => form.submitForm(showDetail, showFirstError)}
            testID="record-save"
          />
        </>
      }
      testID="record-form"
    >
      <ScrollBody ref={scrollRef}>
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <FormSections form={form} registerField={registerField} />
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.gap } });
