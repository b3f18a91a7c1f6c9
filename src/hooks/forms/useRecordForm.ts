import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useFormatContext } from '../../context/PreferencesContext';
import { describeIssue } from '../../domain/forms/describeIssue';
import { createFormSchema } from '../../domain/forms/formSchema';
import { listSaveWarnings } from '../../domain/forms/saveWarnings';
import type { Photo } from '../../domain/photo';
import type {
  FieldInput,
  FieldName,
  FormValues,
} from '../../domain/records/definition';
import {
  getDefinition,
  getFieldValue,
  parseRecord,
  type FieldRecord,
  type RecordFields,
} from '../../domain/records/record';
import { saveRecord } from '../../usecases/saveRecord';
import { useAction } from '../useAction';
import { useDraftDiscarder } from '../useDrafts';
import { useDraftAutosave } from './useDraftAutosave';
import type { FormSource } from './useFormSource';
import { useSaveConfirmation } from './useSaveConfirmation';

export type RecordFormState = ReturnType<typeof useRecordForm>;

/** Holds a form's values and photos, keeps its draft, and saves or discards it. */
export function useRecordForm({ draft, savedRecord, isBlank }: FormSource) {
  const { recordId: id, recordType: type, girthUnit, createdAt } = draft;
  const formatContext = { ...useFormatContext(), girthUnit };
  const schema = useMemo(
    () => createFormSchema(type, girthUnit),
    [type, girthUnit],
  );
  const form = useForm<FormValues, unknown, RecordFields>({
    defaultValues: draft.values,
    resolver: zodResolver(schema, {
      error: issue => describeIssue(issue, formatContext),
    }),
  });
  const [photos, setPhotos] = useState(draft.photos);
  // Several photos can arrive before the next render.
  const photosRef = useRef(photos);
  const isSubmittingRef = useRef(false);
  const hasSubmittedRef = useRef(false);
  const autosave = useDraftAutosave(() => ({
    ...draft,
    values: form.getValues(),
    photos: photosRef.current,
  }));
  const saveAction = useAction(saveRecord);
  const confirmWarnings = useSaveConfirmation();
  const confirmAndDiscardDraft = useDraftDiscarder();

  function changeField(name: FieldName, input: FieldInput) {
    form.setValue(name, input);
    autosave.recordChange(!(typeof input === 'object' && input.isAutomatic));
    if (hasSubmittedRef.current) {
      // A rule can span fields, so a change to one can clear the error of another.
      form.trigger();
    }
  }

  function changePhotos(newPhotos: Photo[]) {
    photosRef.current = newPhotos;
    setPhotos(newPhotos);
    autosave.recordChange(true);
    autosave.flushDraft();
  }

  async function confirmAndSave(
    parsedFields: RecordFields,
    onSaved: (record: FieldRecord) => void,
  ) {
    const record = parseRecord(type, {
      ...parsedFields,
      id,
      createdAt,
      updatedAt: createdAt,
    });
    const attempt = {
      record,
      savedRecord,
      values: form.getValues(),
      openedAt: new Date(createdAt),
      now: new Date(),
    };
    const confirmedRecord = await confirmWarnings(
      record,
      listSaveWarnings(attempt),
    );
    if (!confirmedRecord) {
      return;
    }
    // Only the form's own fields: a value that it does not show, such as a rescue's status, is kept.
    const fields = Object.fromEntries(
      getDefinition(type).fields.map(({ name }) => [
        name,
        getFieldValue(confirmedRecord, name),
      ]),
    );
    // The form shows the failure through saveError.
    const newRecord = await saveAction
      .mutateAsync({ id, type, fields, photos: photosRef.current })
      .catch(() => null);
    if (newRecord) {
      autosave.stopAutosave();
      onSaved(newRecord);
    }
  }

  return {
    control: form.control,
    recordType: type,
    formatContext,
    isBlank,
    photos,
    isSaving: saveAction.isPending || saveAction.isSuccess,
    saveError: saveAction.error,
    changeField,
    addPhoto: (photo: Photo) => changePhotos([...photosRef.current, photo]),
    removePhoto: (photoId: string) =>
      changePhotos(photosRef.current.filter(photo => photo.id !== photoId)),
    async submitForm(
      onSaved: (record: FieldRecord) => void,
      onInvalid: (fieldNames: string[]) => void,
    ) {
      if (isSubmittingRef.current) {
        return;
      }
      isSubmittingRef.current = true;
      hasSubmittedRef.current = true;
      try {
        await form.handleSubmit(
          fields => confirmAndSave(fields, onSaved),
          errors => onInvalid(Object.keys(errors)),
        )();
      } finally {
        isSubmittingRef.current = false;
      }
    },
    async discardForm(onDiscarded: () => void) {
      if (await confirmAndDiscardDraft(id)) {
        autosave.stopAutosave();
        onDiscarded();
      }
    },
  };
}
