import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useFormatContext } from '../../context/PreferencesContext';
import type { FieldInput } from '../../domain/fields/codec';
import { locationCodec } from '../../domain/fields/locationCodec';
import { createFormValues } from '../../domain/forms/draft';
import {
  createFormSchema,
  describeIssue,
  getBlankValue,
} from '../../domain/forms/formSchema';
import type { Photo } from '../../domain/photos/photo';
import {
  listInputFields,
  type FieldName,
  type FormValues,
} from '../../domain/records/definition';
import { useStore } from '../ui/useStore';
import { useDraftAutosave } from './useDraftAutosave';
import { useFormControl, type FormStatus } from './useFormControl';
import type { FormSource } from './useFormSource';
import { useFormSubmission, type SubmissionOptions } from './useFormSubmission';

interface RecordFormOptions<
  Fields extends object,
> extends SubmissionOptions<Fields> {
  /** Returns other inputs that change with changes, which is empty for a change of the photos. */
  deriveInputs?(
    changes: FormValues,
    values: FormValues,
    isByUser: boolean,
  ): FormValues;
  /** Returns the current value of the properties by which the type's form extends Draft. */
  getDraftProperties?(): object;
}

export type RecordFormState = ReturnType<typeof useRecordForm>;

/**
 * Holds a form's values and photos, keeps its draft, and saves it. It knows no record type.
 * The result keeps its identity while values and status change: read them with useWatch and useFormStatus.
 */
export function useRecordForm<Fields extends object>(
  source: FormSource,
  options: RecordFormOptions<Fields>,
) {
  const { draft, savedRecord } = source;
  const { girthUnit } = draft;
  const { definition, deriveInputs } = options;
  const baseContext = useFormatContext();
  const formatContext = useMemo(
    () => ({ ...baseContext, girthUnit }),
    [baseContext, girthUnit],
  );
  const { fields, schema, emptyValues } = useMemo(
    () => ({
      fields: listInputFields(definition).map(field =>
        field.codec === locationCodec &&
        getBlankValue(savedRecord, field.name) === null
          ? { ...field, isRequired: false }
          : field,
      ),
      schema: createFormSchema<object>(definition, { girthUnit }, savedRecord),
      emptyValues: createFormValues(definition),
    }),
    [definition, girthUnit, savedRecord],
  );
  const { form, statusStore, updateStatus } = useFormControl(
    // A draft lacks the fields that a later release added.
    { ...emptyValues, ...draft.values },
    zodResolver(schema, {
      error: issue => describeIssue(issue, formatContext, fields),
    }),
    source.kind === 'resumedDraft',
  );
  const [photos, setPhotos] = useState(draft.photos);
  // Several photos can arrive before the next render.
  const photosRef = useRef(photos);
  const getDraft = () => ({
    ...draft,
    ...options.getDraftProperties?.(),
    values: form.getValues(),
    photos: photosRef.current,
  });
  const autosave = useDraftAutosave(getDraft);
  const submitForm = useFormSubmission(
    {
      handleSubmit: form.handleSubmit,
      getDraft,
      savedRecord,
      formatContext,
      updateStatus,
    },
    options,
  );

  function applyChanges(changes: FormValues, isByUser: boolean) {
    const derivedInputs = deriveInputs?.(changes, form.getValues(), isByUser);
    for (const [name, input] of Object.entries({
      ...derivedInputs,
      ...changes,
    })) {
      form.setValue(name as FieldName, input);
    }
    autosave.recordChange(isByUser);
    if (isByUser) {
      updateStatus({ hasDraft: true });
    }
  }

  function changeFields(changes: FormValues) {
    applyChanges(changes, true);
    autosave.flushDraft();
  }

  function changePhotos(newPhotos: Photo[]) {
    photosRef.current = newPhotos;
    setPhotos(newPhotos);
    changeFields({});
  }

  const [stableMembers] = useState({
    control: form.control,
    statusStore,
    getValues: () => form.getValues(),
    submitForm: useLatestCallback(submitForm),
    changeField: useLatestCallback(
      (name: FieldName, input: FieldInput, isByUser: boolean = true) =>
        applyChanges({ [name]: input }, isByUser),
    ),
    /** Applies the values that one tap produced, and writes the draft at once. */
    changeFields: useLatestCallback(changeFields),
    addPhoto: useLatestCallback((photo: Photo) =>
      changePhotos([...photosRef.current, photo]),
    ),
    removePhoto: useLatestCallback((photoId: string) =>
      changePhotos(photosRef.current.filter(photo => photo.id !== photoId)),
    ),
  });
  const { getFixedInputs } = definition;
  return useMemo(
    () => ({
      ...stableMembers,
      source,
      fields,
      emptyValues,
      getFixedInputs,
      formatContext,
      photos,
    }),
    [
      stableMembers,
      source,
      fields,
      emptyValues,
      getFixedInputs,
      formatContext,
      photos,
    ],
  );
}

export function useFormStatus<Name extends keyof FormStatus>(
  form: RecordFormState,
  name: Name,
): FormStatus[Name] {
  return useStore(form.statusStore, status => status[name]);
}
