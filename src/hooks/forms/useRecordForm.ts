import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useFormatContext } from '../../context/PreferencesContext';
import { describeIssue } from '../../domain/forms/describeIssue';
import { createFormSchema } from '../../domain/forms/formSchema';
import { RELEASE_FIELDS } from '../../domain/forms/release';
import type { Photo } from '../../domain/photo';
import type {
  FieldInput,
  FieldName,
  FormValues,
} from '../../domain/records/definition';
import {
  getDefinition,
  type FieldRecord,
  type RecordFields,
} from '../../domain/records/record';
import { saveRecord } from '../../usecases/saveRecord';
import { useAction } from '../useAction';
import { useDraftDiscarder } from '../useDrafts';
import { useDraftAutosave } from './useDraftAutosave';
import { useFieldReview } from './useFieldReview';
import type { FormSource } from './useFormSource';
import { useNextTreeRefresh } from './useNextTreeRefresh';

export type RecordFormState = ReturnType<typeof useRecordForm>;

/** The location that each kind of form takes from GPS without a tap. */
const AUTOMATIC_LOCATIONS: Partial<Record<FormSource['kind'], FieldName>> = {
  blank: 'location',
  nextTree: 'location',
  release: 'releaseLocation',
};

/** Holds a form's values and photos, keeps its draft, and saves or discards it. */
export function useRecordForm(source: FormSource) {
  const { kind, draft } = source;
  const { recordId: id, recordType: type, girthUnit } = draft;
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
  const [hasDraft, setHasDraft] = useState(kind === 'resumedDraft');
  const [saveError, setSaveError] = useState<unknown>(null);
  // Several photos can arrive before the next render.
  const photosRef = useRef(photos);
  const isSubmittingRef = useRef(false);
  const hasSubmittedRef = useRef(false);
  const autosave = useDraftAutosave(() => ({
    ...draft,
    values: form.getValues(),
    photos: photosRef.current,
  }));
  const isNextTree = kind === 'nextTree';
  const nextTree = useNextTreeRefresh(form, isNextTree);
  const saveAction = useAction(saveRecord);
  const reviewFields = useFieldReview(source);
  const confirmAndDiscardDraft = useDraftDiscarder(autosave.runAndStop);

  function startDraft() {
    nextTree.refreshStaleValues();
    setHasDraft(true);
  }

  function changeField(name: FieldName, input: FieldInput) {
    const isLocation = typeof input === 'object';
    const isByUser = !(isLocation && input.isAutomatic);
    if (isLocation) {
      nextTree.recordLocationChange(input);
    }
    if (isByUser) {
      startDraft();
    }
    form.setValue(name, input);
    autosave.recordChange(isByUser);
    if (hasSubmittedRef.current) {
      // A rule can span fields, so a change to one can clear the error of another.
      form.trigger();
    }
  }

  function changePhotos(newPhotos: Photo[]) {
    startDraft();
    photosRef.current = newPhotos;
    setPhotos(newPhotos);
    autosave.recordChange(true);
    autosave.flushDraft();
  }

  async function submitForm(
    onSaved: (record: FieldRecord) => void,
    onInvalid: (fieldNames: string[]) => void,
  ) {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    hasSubmittedRef.current = true;
    setSaveError(null);
    let record: FieldRecord | undefined;
    await form
      .handleSubmit(
        async parsedFields => {
          const fields = await reviewFields(parsedFields, form.getValues());
          if (fields) {
            const input = { id, type, fields, photos: photosRef.current };
            record = await autosave.runAndStop(() =>
              saveAction.mutateAsync(input),
            );
          }
        },
        errors => onInvalid(Object.keys(errors)),
      )()
      .catch(setSaveError);
    if (record) {
      onSaved(record);
    } else {
      isSubmittingRef.current = false;
    }
  }

  return {
    control: form.control,
    getValues: () => form.getValues(),
    recordType: type,
    fields: kind === 'release' ? RELEASE_FIELDS : getDefinition(type).fields,
    formatContext,
    automaticLocationName: AUTOMATIC_LOCATIONS[kind],
    locationKey: nextTree.locationKey,
    isNextTree,
    hasDraft,
    photos,
    isSaving: saveAction.isPending || saveAction.isSuccess,
    saveError,
    changeField,
    /** Applies values that one tap produced, and writes the draft at once. */
    changeFields(values: FormValues) {
      for (const [name, input] of Object.entries(values)) {
        changeField(name as FieldName, input);
      }
      autosave.flushDraft();
    },
    addPhoto: (photo: Photo) => changePhotos([...photosRef.current, photo]),
    removePhoto: (photoId: string) =>
      changePhotos(photosRef.current.filter(photo => photo.id !== photoId)),
    submitForm,
    async discardForm(onDiscarded: () => void) {
      if (await confirmAndDiscardDraft(id)) {
        onDiscarded();
      }
    },
  };
}
