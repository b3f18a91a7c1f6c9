import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ReportSheet } from '../../../components/reports/ReportSheet';
import { ShareSheet } from '../../../components/sharing/ShareSheet';
import { FooterButton } from '../../../components/ui/Button';
import { DeleteButton } from '../../../components/ui/IconButton';
import { Screen } from '../../../components/ui/Screen';
import { useFormatContext } from '../../../context/PreferencesContext';
import type { FieldRecord, RecordType } from '../../../domain/records/record';
import type { RecordWithPhotos } from '../../../domain/storage/storedRecord';
import { useUndoableAction } from '../../../hooks/storage/useUndoableAction';
import { useScreenCloser } from '../../../hooks/ui/useScreenCloser';
import { deleteRecord } from '../../../usecases/records/changeRecords';
import { DetailBody, type DetailBodyProps } from './DetailBody';

/** The props of a record type's own Detail. */
export type TypeDetailProps<Type extends RecordType> = RecordWithPhotos<
  FieldRecord<Type>
>;

interface DeleteOptions {
  /** Names what will be lost, when that is more than the record and its photos. */
  deleteMessage?: string;
  /** Replaces deleteRecord. */
  deleteUseCase?: typeof deleteRecord;
}

export function DeleteRecordButton({
  recordId,
  deleteMessage,
  deleteUseCase = deleteRecord,
}: DeleteOptions & { recordId: string }) {
  const { t } = useFormatContext();
  const closeScreen = useScreenCloser();
  const deleteAction = useUndoableAction(deleteUseCase, () =>
    t('records.deleted'),
  );

  return (
    <DeleteButton
      title={t('records.deleteTitle')}
      message={deleteMessage ?? t('records.deleteMessage')}
      onDelete={() => deleteAction.mutateAsync(recordId).then(closeScreen)}
      testID="record-delete"
    />
  );
}

interface RecordDetailProps extends DetailBodyProps, DeleteOptions {
  /** What Share sends. Defaults to record and photos. */
  sharedEntries?: readonly RecordWithPhotos[];
}

/** The Detail screen of any record type. Delete is alone in the header, far from Share. */
export function RecordDetail({
  sharedEntries,
  deleteMessage,
  deleteUseCase,
  ...bodyProps
}: RecordDetailProps) {
  const { t } = useFormatContext();
  const navigation = useNavigation();
  const [isSharing, setIsSharing] = useState(false);
  const [isExporting, setIsExporting] = useState(false);
  const { record, photos } = bodyProps;
  const routeParams = { recordType: record.type, recordId: record.id };
  return (
    <Screen
      title={t(`recordNames.${record.type}`)}
      headerAction={
        <DeleteRecordButton
          recordId={record.id}
          deleteMessage={deleteMessage}
          deleteUseCase={deleteUseCase}
        />
      }
      footer={
        <>
          <FooterButton
            label={t('records.exportPdf')}
            variant="secondary"
            onPress={() => setIsExporting(true)}
            testID="record-export-pdf"
          />
          <FooterButton
            label={t('common.edit')}
            variant="secondary"
            onPress={() => navigation.navigate('RecordForm', routeParams)}
            testID="record-edit"
          />
          <FooterButton
            label={t('common.share')}
            icon="share-social-outline"
            onPress={() => setIsSharing(true)}
            testID="record-share-text"
          />
        </>
      }
    >
      <DetailBody {...bodyProps} />
      {isExporting && (
        <ReportSheet
          selection={{ type: record.type, recordId: record.id }}
          onClose={() => setIsExporting(false)}
        />
      )}
      {isSharing && (
        <ShareSheet
          title={t('common.share')}
          entries={sharedEntries ?? [{ record, photos }]}
          onClose={() => setIsSharing(false)}
        />
      )}
    </Screen>
  );
}
