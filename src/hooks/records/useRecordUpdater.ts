import { useState } from 'react';
import { useFormatContext } from '../../context/PreferencesContext';
import { deriveRecord } from '../../domain/records/deriveRecord';
import { summarizeRecord } from '../../domain/records/formatRecord';
import {
  getDefinition,
  getRecordStatus,
  type FieldRecord,
  type RecordFields,
} from '../../domain/records/record';
import { toDateTime } from '../../domain/time/dateTime';
import { endUndo } from '../../services/storage/undo';
import { updateRecord } from '../../usecases/records/saveRecord';
import { useUndoOffer } from '../storage/useUndoableAction';
import { useNotices } from '../ui/useNotices';
import { useAction } from '../useAction';

export interface SaveOptions {
  /** False for a change that a second tap reverts, which needs no notice. */
  offersUndo?: boolean;
  onSaved?(): void;
}

type FieldChange = SaveOptions & { fields: Partial<RecordFields> };

/**
 * Saves changes to savedRecord in the order of the taps, each with an Undo. The returned record
 * has them at once, so that a quick second tap builds on the first.
 */
export function useRecordUpdater<Row extends FieldRecord>(savedRecord: Row) {
  const context = useFormatContext();
  const { t } = context;
  const { showError } = useNotices();
  const offerUndo = useUndoOffer();
  const [unsettled, setUnsettled] = useState({ savedRecord, fields: {} });
  const { id: recordId, type } = savedRecord;
  const statusName = getDefinition(type).status?.name ?? '';

  const { mutate, isPending } = useAction(
    async (services, { fields, offersUndo = true, onSaved }: FieldChange) => {
      try {
        const { record, undoId } = await updateRecord(services, {
          recordId,
          fields,
        });
        onSaved?.();
        const status = statusName in fields && getRecordStatus(record);
        // The Undo outlasts this screen, so its notice must name the record.
        const { title } = summarizeRecord(record, context);
        const text = t('followUp.changeSaved', {
          change: status ? `${t(`options.${status}`)} · ${title}` : title,
        });
        if (undoId && offersUndo) {
          offerUndo(undoId, text);
        } else if (undoId) {
          await endUndo(services, undoId);
        }
      } catch (error) {
        setUnsettled({ savedRecord, fields: {} });
        showError(error);
      }
    },
    recordId,
  );
  if (unsettled.savedRecord !== savedRecord) {
    setUnsettled({ savedRecord, fields: isPending ? unsettled.fields : {} });
  }

  return {
    record: deriveRecord(
      { ...savedRecord, ...unsettled.fields },
      savedRecord,
      toDateTime(new Date()),
    ).record,
    isSaving: isPending,
    saveFields(
      fields: Partial<RecordFields<Row['type']>>,
      options?: SaveOptions,
    ) {
      setUnsettled({ savedRecord, fields: { ...unsettled.fields, ...fields } });
      mutate({ fields, ...options });
    },
  };
}
