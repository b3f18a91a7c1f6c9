import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { createFormControl, type Resolver } from 'react-hook-form';
import useLatestCallback from 'use-latest-callback';
import type {
  FieldName,
  FormValues,
  ValidFields,
} from '../../domain/records/definition';
import { createStore } from '../ui/useStore';

type FormResolver = Resolver<FormValues, unknown, ValidFields>;

export interface FormStatus {
  hasDraft: boolean;
  /** True from the first tap on Save. */
  isSubmitted: boolean;
  /** True from a tap on Save until it fails, except while it asks a question. */
  isSaving: boolean;
  /** Keeps its identity while no message changes. */
  errorMessages: Partial<Record<FieldName, string>>;
  saveError: unknown;
}

function createControl(
  defaultValues: FormValues,
  resolver: FormResolver,
  hasDraft: boolean,
) {
  const form = createFormControl({ defaultValues, resolver });
  const statusStore = createStore<FormStatus>({
    hasDraft,
    isSubmitted: false,
    isSaving: false,
    errorMessages: {},
    saveError: null,
  });
  const updateStatus = (changes: Partial<FormStatus>) =>
    statusStore.setValue({ ...statusStore.getValue(), ...changes });
  form.subscribe({
    formState: { values: true },
    // A rule can span fields, so a change to one can clear the error of another.
    callback: () => statusStore.getValue().isSubmitted && form.trigger(),
  });
  form.subscribe({
    formState: { errors: true },
    callback({ errors = {} }) {
      const errorMessages = Object.fromEntries(
        Object.entries(errors).map(([name, error]) => [name, error.message]),
      );
      if (!isEqual(errorMessages, statusStore.getValue().errorMessages)) {
        updateStatus({ errorMessages });
      }
    },
  });
  return { form, statusStore, updateStatus };
}

/**
 * Holds a form's values and status outside React state. Unlike useForm, it never renders its caller.
 * Only resolver is read after the first render.
 */
export function useFormControl(
  defaultValues: FormValues,
  resolver: FormResolver,
  hasDraft: boolean,
) {
  const latestResolver = useLatestCallback(resolver);
  return useState(() =>
    createControl(defaultValues, latestResolver, hasDraft),
  )[0];
}
