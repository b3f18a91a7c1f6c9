import { useState } from 'react';
import { RecordCard } from '../../components/records/RecordCard';
import { SecondaryText } from '../../components/ui/AppText';
import { CardList } from '../../components/ui/CardList';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { useFormatContext } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import type { StaffMember } from '../../domain/staff/staffMember';
import { formatRecordAuthor } from '../../domain/staff/staffRecord';
import { isDamaged } from '../../domain/storage/storedRecord';
import {
  loadNextPage,
  useRecordPages,
} from '../../hooks/records/useRecordPages';
import { useStaffMembers } from '../../hooks/staff/useStaffMembers';
import { useUndoableAction } from '../../hooks/storage/useUndoableAction';
import { useDeleteQuestion } from '../../hooks/ui/useDestructiveQuestions';
import { useNotices } from '../../hooks/ui/useNotices';
import { useScreenCloser } from '../../hooks/ui/useScreenCloser';
import type { RouteProps } from '../../navigation/routes';
import {
  countMatchingRecords,
  type RecordListItem,
} from '../../repositories/records/recordListRepository';
import { removeStaffMember } from '../../usecases/staff/receiveStaffFiles';
import { StaffRecordSheet } from './StaffRecordSheet';

/** Received records, read-only. The list of one person also offers to remove them. */
export function StaffRecordsScreen({ route }: RouteProps<'StaffRecords'>) {
  const { t } = useFormatContext();
  const { database } = useServices();
  const closeScreen = useScreenCloser();
  const confirmAndDelete = useDeleteQuestion();
  const { showError } = useNotices();
  const { filter, title = t('staff.title') } = route.params;
  const pagesQuery = useRecordPages({ ...filter, source: 'staff' });
  const member = useStaffMembers().data?.find(
    ({ id }) => id === filter.memberId,
  );
  const [openRecord, setOpenRecord] = useState<RecordListItem['record']>();
  const removeAction = useUndoableAction(removeStaffMember, () =>
    t('staff.removed'),
  );

  async function confirmAndRemoveMember({ id, name }: StaffMember) {
    const recordCount = await countMatchingRecords(database, {
      source: 'staff',
      memberId: id,
    });
    await confirmAndDelete({
      title: t('staff.removeTitle', { name }),
      message: t('staff.removeMessage', { recordCount }),
      confirmLabel: t('staff.remove'),
      onDelete: () => removeAction.mutateAsync(id).then(closeScreen),
    });
  }

  return (
    <Screen
      title={member?.name ?? title}
      headerAction={
        member && (
          <IconButton
            icon="trash-outline"
            color="danger"
            accessibilityLabel={t('staff.remove')}
            onPress={() => confirmAndRemoveMember(member).catch(showError)}
            testID="staff-remove"
          />
        )
      }
      testID="staff-records"
    >
      <QueryState query={pagesQuery}>
        {items => (
          <CardList
            items={items}
            // Two people can have sent one record id.
            getKey={({ cursor }) => cursor.join()}
            renderCard={({ record }) => (
              <RecordCard
                record={record}
                firstPhotoId={null}
                onPress={() => setOpenRecord(record)}
              >
                {!member && !isDamaged(record) && (
                  <SecondaryText>{formatRecordAuthor(record)}</SecondaryText>
                )}
              </RecordCard>
            )}
            onEndReached={() => loadNextPage(pagesQuery)}
          >
            {items.length === 0 && (
              <EmptyState
                icon="people-outline"
                message={t('staff.noRecords')}
              />
            )}
          </CardList>
        )}
      </QueryState>
      {openRecord && (
        <StaffRecordSheet
          record={openRecord}
          onClose={() => setOpenRecord(undefined)}
        />
      )}
    </Screen>
  );
}
