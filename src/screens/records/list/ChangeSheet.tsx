import type { TFunction } from 'i18next';
import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { ChipsField } from '../../../components/forms/ChipsField';
import { TaskProgress } from '../../../components/tasks/TaskProgress';
import { Banner, ErrorBanner } from '../../../components/ui/Banner';
import { FooterButton } from '../../../components/ui/Button';
import { ScrollBody } from '../../../components/ui/Screen';
import { Sheet } from '../../../components/ui/Sheet';
import { useFormatContext } from '../../../context/PreferencesContext';
import { useServices } from '../../../context/ServicesContext';
import {
  BULK_FIELD_NAMES,
  findChangeIssue,
  type BulkChange,
} from '../../../domain/records/bulkChange';
import type { RecordType } from '../../../domain/records/record';
import type { TaskControls } from '../../../domain/tasks/task';
import { useUndoOffer } from '../../../hooks/storage/useUndoableAction';
import { useTaskRunner } from '../../../hooks/tasks/useTaskRunner';
import { runAfterNativeMount } from '../../../hooks/ui/runAfterNativeMount';
import {
  changeRecords,
  type BulkChangeResult,
} from '../../../usecases/records/changeRecords';
import { ChangeFields } from './ChangeFields';

interface ChangeSheetProps {
  /** A type that has BULK_FIELD_NAMES. */
  recordType: RecordType;
  recordIds: readonly string[];
  /** Called when at least one record has changed. */
  onChanged(conflictIds: readonly string[]): void;
  onClose(): void;
}

function describeResult(
  { changedCount, linkedCount, damagedCount, conflictIds }: BulkChangeResult,
  t: TFunction,
): string {
  const sentences = [
    changedCount > 0 && t('lists.changed', { count: changedCount }),
    linkedCount > 0 && t('lists.linked', { count: linkedCount }),
    conflictIds.length > 0 &&
      t('lists.conflict', { count: conflictIds.length }),
    damagedCount > 0 && t('damage.leftOut', { count: damagedCount }),
  ];
  return sentences.filter(Boolean).join(' ') || t('lists.unchanged');
}

/** Gives one field of the records of recordIds a new value. */
export function ChangeSheet({
  recordType,
  recordIds,
  onChanged,
  onClose,
}: ChangeSheetProps) {
  const { t } = useFormatContext();
  const services = useServices();
  const offerUndo = useUndoOffer();
  const scrollRef = useRef<ScrollView>(null);
  const fieldNames = BULK_FIELD_NAMES[recordType];
  const [change, setChange] = useState({
    name: fieldNames[0],
    value: '',
  } as BulkChange);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const issue = findChangeIssue(recordType, change, new Date());
  const task = useTaskRunner(
    'changeRecords',
    async (controls: TaskControls) => {
      const input = { type: recordType, recordIds, change };
      const result = await changeRecords(services, input, controls);
      if (result.undoId) {
        offerUndo(result.undoId, describeResult(result, t));
        onChanged(result.conflictIds);
      }
      return result;
    },
  );

  function editChange(newChange: BulkChange) {
    task.clearOutcome();
    setIsSubmitted(false);
    setChange(newChange);
  }

  function submitChange() {
    setIsSubmitted(true);
    if (!issue) {
      task.start();
    }
  }

  const footer = task.isRunning ? (
    <TaskProgress
      label={t('lists.changing')}
      fraction={task.progress ?? 0}
      isCancelling={task.isCancelling}
      onCancel={task.cancel}
      cancelTestID="selection-cancel"
    />
  ) : (
    <>
      {task.error && <ErrorBanner error={task.error} />}
      {task.result && (
        <Banner tone="warning" message={describeResult(task.result, t)} />
      )}
      <FooterButton
        label={t('common.save')}
        onPress={submitChange}
        testID="selection-save"
      />
    </>
  );

  return (
    <Sheet
      title={t('lists.changeTitle', { count: recordIds.length })}
      hasUnsavedInput={change.value !== '' && !task.isRunning && !task.result}
      onClose={onClose}
      footer={footer}
    >
      <ScrollBody
        ref={scrollRef}
        // The field with the issue is always the last.
        onContentSizeChange={() =>
          isSubmitted &&
          runAfterNativeMount(() => scrollRef.current?.scrollToEnd())
        }
      >
        <ChipsField
          name="changedField"
          label={t('lists.changedField')}
          options={fieldNames.map(name => ({
            value: name,
            label: t(`fields.${name}`),
          }))}
          value={change.name}
          onChange={name =>
            name !== change.name && editChange({ name, value: '' })
          }
        />
        <ChangeFields
          key={change.name}
          recordType={recordType}
          change={change}
          issue={isSubmitted ? issue : null}
          onChange={editChange}
        />
      </ScrollBody>
    </Sheet>
  );
}
