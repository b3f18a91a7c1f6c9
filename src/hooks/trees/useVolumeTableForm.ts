import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { useDialog } from '../../context/DialogContext';
import { useFormatContext } from '../../context/PreferencesContext';
import {
  formatGirthRange,
  listImplausibleClasses,
} from '../../domain/trees/girthClasses';
import type { GirthClass, VolumeTable } from '../../domain/trees/volume';
import {
  convertTableDraftUnit,
  convertTableToValues,
} from '../../domain/trees/volumeTableDraft';
import { parseVolumeTableInput } from '../../domain/trees/volumeTableForm';
import {
  deleteVolumeTable,
  saveVolumeTable,
} from '../../usecases/trees/changeVolumeMethods';
import { useInputDraft } from '../forms/useInputDraft';
import { useUndoableAction } from '../storage/useUndoableAction';
import { useDiscardQuestion } from '../ui/useDestructiveQuestions';
import { useAction } from '../useAction';

export interface VolumeTableFormOptions {
  tables: readonly VolumeTable[];
  /** Undefined starts a new table. */
  tableId?: string;
}

/** Edits one table, writes its draft on each change, and leaves the screen once it is saved or deleted. */
export function useVolumeTableForm({
  tables,
  tableId,
}: VolumeTableFormOptions) {
  const context = useFormatContext();
  const { t } = context;
  const navigation = useNavigation();
  const showDialog = useDialog();
  const confirmDiscard = useDiscardQuestion();
  const [id] = useState(() => tableId ?? createUuid());
  const savedTable = tables.find(other => other.id === id);
  const { values, isDirty, isResumed, changeValues, deleteDraft } =
    useInputDraft('volumeTable', id, convertTableToValues(savedTable, context));
  const input = {
    species: values.species,
    // The tables of all species usually come from one working plan.
    source: values.source ?? tables.at(-1)?.source ?? '',
    classes: convertTableDraftUnit(values.rows, context.girthUnit).classes,
  };
  const saveAction = useAction(saveVolumeTable);
  const deleteAction = useUndoableAction(deleteVolumeTable, () =>
    t('volume.deleted'),
  );
  const [isSubmitted, setIsSubmitted] = useState(false);
  const otherTables = tables.filter(other => other.id !== id);
  const { table, errors } = parseVolumeTableInput(input, otherTables, context);
  const isFinished = saveAction.isSuccess || deleteAction.isSuccess;

  usePreventRemove(isDirty && !isFinished, async ({ data }) => {
    if (await confirmDiscard()) {
      deleteDraft();
      navigation.dispatch(data.action);
    }
  });
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  async function confirmVolumes(classes: readonly GirthClass[]) {
    const ranges = listImplausibleClasses(classes).map(girthClass =>
      formatGirthRange(girthClass, context),
    );
    if (ranges.length === 0) {
      return true;
    }
    const answer = await showDialog({
      title: t('volume.implausibleTitle'),
      message: t('volume.implausible', { ranges: ranges.join(', ') }),
      confirmLabel: t('saveQuestions.saveAnyway'),
      cancelLabel: t('saveQuestions.goBack'),
    });
    return answer === 'confirm';
  }

  return {
    input,
    isResumed,
    /** Undefined for a new table, and once the form has finished. */
    deletableTable: isFinished ? undefined : savedTable,
    errors: isSubmitted ? errors : {},
    isSaving: saveAction.isPending || isFinished,
    actionError: saveAction.error ?? deleteAction.error,
    changeValues,
    /** onInvalid receives the key of the first input that has an error. */
    async submitTable(onInvalid: (key: string) => void) {
      setIsSubmitted(true);
      if (!table) {
        onInvalid(Object.keys(errors)[0] ?? '');
      } else if (await confirmVolumes(table.classes)) {
        saveAction.mutate({ ...table, id }, { onSuccess: deleteDraft });
      }
    },
    deleteTable: () => deleteAction.mutate(id, { onSuccess: deleteDraft }),
  };
}
