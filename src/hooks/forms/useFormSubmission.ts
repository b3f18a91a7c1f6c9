import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import type { UseFormHandleSubmit } from 'react-hook-form';
import { useDialog } from '../../context/DialogContext';
import { useServices } from '../../context/ServicesContext';
import type { FormatContext } from '../../domain/formatContext';
import type { Draft } from '../../domain/forms/draft';
import {
  listFieldQuestions,
  mergeQuestions,
  type SaveAttempt,
  type SaveQuestion,
} from '../../domain/forms/saveQuestions';
import type { Photo } from '../../domain/photos/photo';
import {
  listInputFields,
  type FormDefinition,
  type FormValues,
  type ValidFields,
} from '../../domain/records/definition';
import {
  getFieldValue,
  type FieldRecord,
  type RecordType,
} from '../../domain/records/record';
import type { RouteProps } from '../../navigation/routes';
import type { AppServices } from '../../services/appServices';
import { getRecordQuery } from '../records/recordQueries';
import { useNotices } from '../ui/useNotices';
import { reloadQueries } from '../useAction';
import { getDraftsQuery } from './useDrafts';
import type { FormStatus } from './useFormControl';

interface FormOutput<Fields> {
  id: string;
  type: RecordType;
  /** The input fields and a correction's changes, so a stored value that the form does not hold is kept. */
  fields: Partial<Fields>;
  validFields: Fields & ValidFields;
  photos: Photo[];
}

export interface SubmissionOptions<Fields extends object = object> {
  definition: FormDefinition<Fields>;
  /** Must delete the draft of output.id inside draftWriter.runAndDropWrites, as saveRecord does. */
  saveOutput(
    services: AppServices,
    output: FormOutput<NoInfer<Fields>>,
  ): Promise<FieldRecord>;
  /** Defaults to listFieldQuestions. */
  listQuestions?(
    attempt: SaveAttempt<Fields>,
    context: FormatContext,
  ): SaveQuestion[] | Promise<SaveQuestion[]>;
  /** Leaves the saved form. Defaults to opening Detail. */
  closeForm?(): void;
}

interface SubmittedForm {
  updateStatus(changes: Partial<FormStatus>): void;
  handleSubmit: UseFormHandleSubmit<FormValues, ValidFields>;
  getDraft(): Draft;
  savedRecord: FieldRecord | null;
  formatContext: FormatContext;
}

/** Returns a function that validates a form, asks all its questions in one dialog, and saves it. */
export function useFormSubmission(
  {
    handleSubmit,
    getDraft,
    savedRecord,
    formatContext,
    updateStatus,
  }: SubmittedForm,
  {
    definition,
    saveOutput,
    listQuestions = listFieldQuestions,
    closeForm,
  }: SubmissionOptions,
) {
  const { t } = formatContext;
  const navigation = useNavigation<RouteProps<'RecordForm'>['navigation']>();
  const showDialog = useDialog();
  const { showNotice } = useNotices();
  const services = useServices();
  const queryClient = useQueryClient();
  const isSubmittingRef = useRef(false);

  /** Resolves to the changes of the correction that the user chose, or to null after "Go back". */
  async function confirmFields(fields: object): Promise<object | null> {
    const { values, createdAt } = getDraft();
    const times = { openedAt: new Date(createdAt), now: new Date() };
    const questions = await listQuestions(
      { definition, fields, values, savedFields: savedRecord, ...times },
      formatContext,
    );
    const question = mergeQuestions(questions, formatContext);
    if (!question) {
      return {};
    }
    const { title, message, correction } = question;
    updateStatus({ isSaving: false });
    const answer = await showDialog({
      title,
      message,
      confirmLabel: t('saveQuestions.saveAnyway'),
      cancelLabel: t('saveQuestions.goBack'),
      alternativeLabel: correction?.label,
    });
    return answer === 'cancel'
      ? null
      : { ...(answer === 'alternative' && correction?.changes) };
  }

  async function saveFields(validFields: ValidFields) {
    const changes = await confirmFields(validFields);
    if (!changes) {
      return null;
    }
    const { recordId: id, recordType: type, photos } = getDraft();
    const fields = Object.fromEntries(
      listInputFields(definition).map(field => [
        field.name,
        getFieldValue(validFields, field),
      ]),
    );
    updateStatus({ isSaving: true });
    const record = await saveOutput(services, {
      id,
      type,
      fields: { ...fields, ...changes },
      validFields,
      photos,
    });
    // Detail then opens with the saved values and no unsaved edit, and waits for no query.
    const { database } = services;
    queryClient.setQueryData(getRecordQuery(database, record.id).queryKey, {
      record,
      photos,
    });
    queryClient.setQueryData(getDraftsQuery(database).queryKey, drafts =>
      drafts?.filter(({ recordId }) => recordId !== id),
    );
    reloadQueries(queryClient);
    return record;
  }

  function leaveSavedForm({ id: recordId }: FieldRecord) {
    showNotice(t('records.saved'));
    // The user can go back during a slow write.
    if (!navigation.isFocused()) {
      return;
    }
    if (closeForm) {
      closeForm();
    } else {
      navigation.popTo('RecordDetail', { recordId });
    }
  }

  return async function submitForm(onSaved = leaveSavedForm) {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    updateStatus({ isSubmitted: true, isSaving: true, saveError: null });
    let record: FieldRecord | null | undefined;
    await handleSubmit(async fields => {
      record = await saveFields(fields);
    })().catch(saveError => updateStatus({ saveError }));
    if (record) {
      onSaved(record);
    } else {
      isSubmittingRef.current = false;
      updateStatus({ isSaving: false });
    }
  };
}
