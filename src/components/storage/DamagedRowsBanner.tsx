import { useFormatContext } from '../../context/PreferencesContext';
import { formatRowLabel } from '../../domain/storage/storedRow';
import { useUndoableAction } from '../../hooks/storage/useUndoableAction';
import { useDeleteQuestion } from '../../hooks/ui/useDestructiveQuestions';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { listDamagedRows } from '../../repositories/storage/userRowRepository';
import { deleteDamagedRows } from '../../usecases/storage/cleanUpStorage';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

const MAX_LISTED_ROW_COUNT = 10;

/** Names the damaged rows that have no list of their own, and deletes them on request. */
export function DamagedRowsBanner() {
  const { t } = useFormatContext();
  const confirmAndDelete = useDeleteQuestion();
  const { data = [] } = useDatabaseQuery('damagedRows', listDamagedRows);
  const deleteAction = useUndoableAction(deleteDamagedRows, () =>
    t('damage.rowsDeleted'),
  );
  const rows = data.slice(0, MAX_LISTED_ROW_COUNT);
  const rowList = rows.map(row => `• ${formatRowLabel(row, t)}`).join('\n');

  return (
    rows.length > 0 && (
      <Banner
        tone="warning"
        message={[t('damage.rows'), rowList].join('\n')}
        testID="damaged-rows"
      >
        <Button
          label={t('common.delete')}
          variant="secondary"
          onPress={() =>
            confirmAndDelete({
              title: t('damage.deleteRowsTitle'),
              message: rowList,
              onDelete: () => deleteAction.mutateAsync(rows),
            })
          }
          testID="damaged-rows-delete"
        />
      </Banner>
    )
  );
}
