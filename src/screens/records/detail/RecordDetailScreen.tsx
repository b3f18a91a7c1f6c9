import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FooterButton } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { IconButton } from '../../../components/ui/IconButton';
import { QueryState } from '../../../components/ui/QueryState';
import { Screen } from '../../../components/ui/Screen';
import { useDialog } from '../../../context/DialogContext';
import { useAction } from '../../../hooks/useAction';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useNotices } from '../../../hooks/useNotices';
import type { RouteProps } from '../../../navigation/routes';
import { loadRecordWithPhotos } from '../../../repositories/recordRepository';
import { deleteRecord } from '../../../usecases/deleteRecord';
import { RecordDetails } from './RecordDetails';
import { ShareTextSheet } from './ShareTextSheet';

export function RecordDetailScreen({
  route,
  navigation,
}: RouteProps<'RecordDetail'>) {
  const { t } = useTranslation();
  const { recordId } = route.params;
  const showDialog = useDialog();
  const { showNotice, showError } = useNotices();
  const recordQuery = useDatabaseQuery(
    'recordWithPhotos',
    loadRecordWithPhotos,
    recordId,
  );
  const deleteAction = useAction(deleteRecord);
  const [isSharing, setIsSharing] = useState(false);
  const recordType = recordQuery.data?.record.type;

  async function confirmAndDeleteRecord() {
    const answer = await showDialog({
      title: t('records.deleteTitle'),
      message: t('records.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (answer === 'confirm') {
      deleteAction.mutate(recordId, {
        onError: showError,
        onSuccess() {
          showNotice(t('records.deleted'));
          navigation.goBack();
        },
      });
    }
  }

  return (
    <Screen
      title={recordType ? t(`recordNames.${recordType}`) : t('common.appName')}
      headerAction={
        recordType && (
          <>
            <IconButton
              icon="share-social-outline"
              color="accent"
              accessibilityLabel={t('shareText.title')}
              onPress={() => setIsSharing(true)}
              testID="record-share-text"
            />
            <IconButton
              icon="trash-outline"
              color="danger"
              accessibilityLabel={t('common.delete')}
              onPress={confirmAndDeleteRecord}
              testID="record-delete"
            />
          </>
        )
      }
      footer={
        recordType && (
          <>
            <FooterButton
              label={t('records.exportPdf')}
              variant="secondary"
              onPress={() =>
                navigation.navigate('Reports', { recordType, recordId })
              }
              testID="record-export-pdf"
            />
            <FooterButton
              label={t('common.edit')}
              icon="create-outline"
              onPress={() =>
                navigation.navigate('RecordForm', { recordType, recordId })
              }
              testID="record-edit"
            />
          </>
        )
      }
    >
      <QueryState query={recordQuery}>
        {data =>
          data ? (
            <RecordDetails key={recordId} {...data} />
          ) : (
            <EmptyState
              icon="document-outline"
              message={t('records.notFound')}
            />
          )
        }
      </QueryState>
      {isSharing && recordQuery.data && (
        <ShareTextSheet
          record={recordQuery.data.record}
          onClose={() => setIsSharing(false)}
        />
      )}
    </Screen>
  );
}
