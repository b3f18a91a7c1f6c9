import { useState } from 'react';
import { RecordCardList } from '../../components/records/RecordCardList';
import { ReportSheet } from '../../components/reports/ReportSheet';
import { Banner } from '../../components/ui/Banner';
import { FooterButton } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { DeleteButton } from '../../components/ui/IconButton';
import { QueryState } from '../../components/ui/QueryState';
import { useFormatContext } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import { readTallyState } from '../../domain/trees/tallyDraft';
import { useDrafts } from '../../hooks/forms/useDrafts';
import {
  loadNextPage,
  useRecordPages,
} from '../../hooks/records/useRecordPages';
import { useRecordSelection } from '../../hooks/records/useRecordSelection';
import { useUndoableAction } from '../../hooks/storage/useUndoableAction';
import { useScreenCloser } from '../../hooks/ui/useScreenCloser';
import { useFocusedQuery } from '../../hooks/useFocusedQuery';
import type { RouteProps } from '../../navigation/routes';
import { loadTallyDetails } from '../../repositories/trees/tallyRepository';
import { deleteTally } from '../../usecases/trees/changeTally';
import { SelectableScreen } from '../records/list/SelectableScreen';
import { HeadingButton } from './HeadingButton';
import { TallyTotals } from './TallyTotals';

export function TallyScreen({ route, navigation }: RouteProps<'Tally'>) {
  const { t } = useFormatContext();
  const { tallyId } = route.params;
  const { database } = useServices();
  const closeScreen = useScreenCloser();
  const [isPrinting, setIsPrinting] = useState(false);
  const detailsQuery = useFocusedQuery({
    queryKey: ['tallyDetails', tallyId],
    queryFn: () => loadTallyDetails(database, tallyId),
  });
  const filter = { type: 'tree', tallyId } as const;
  const pagesQuery = useRecordPages(filter);
  const selection = useRecordSelection(filter);
  const nextTreeDraft = useDrafts().data?.find(
    draft => readTallyState(draft)?.id === tallyId,
  );
  const deleteAction = useUndoableAction(deleteTally, () => t('tally.deleted'));
  const treeCount = detailsQuery.data?.tally.treeCount ?? 0;

  const continueTally = () =>
    navigation.navigate('RecordForm', {
      recordType: 'tree',
      ...(nextTreeDraft ? { recordId: nextTreeDraft.recordId } : { tallyId }),
    });

  return (
    <SelectableScreen
      selection={selection}
      hasRecords={treeCount > 0}
      title={t('tally.title')}
      headerAction={
        detailsQuery.data && (
          <DeleteButton
            title={t('tally.deleteTitle')}
            message={t('tally.deleteMessage', { treeCount })}
            onDelete={() => deleteAction.mutateAsync(tallyId).then(closeScreen)}
            testID="tally-delete"
          />
        )
      }
      footer={
        <>
          <FooterButton
            label={t('tally.statement')}
            variant="secondary"
            isDisabled={treeCount === 0}
            onPress={() => setIsPrinting(true)}
            testID="tally-statement"
          />
          <FooterButton
            label={t('tally.addTrees')}
            icon="add"
            onPress={continueTally}
            testID="tally-continue"
          />
        </>
      }
      testID="tally"
    >
      <QueryState query={detailsQuery}>
        {({ tally, trees, totals, currentTotals }) => (
          <RecordCardList
            items={pagesQuery.data ?? []}
            selection={selection}
            onEndReached={() => loadNextPage(pagesQuery)}
          >
            <HeadingButton
              tally={tally}
              treeLocation={trees.at(-1)?.location}
            />
            {nextTreeDraft && (
              <Banner tone="warning" message={t('tally.unsavedTree')} />
            )}
            {treeCount > totals.total.treeCount && (
              <Banner
                tone="warning"
                message={t('damage.leftOut', {
                  count: treeCount - totals.total.treeCount,
                })}
              />
            )}
            {treeCount > 0 ? (
              <TallyTotals
                tallyId={tallyId}
                totals={totals}
                currentTotals={currentTotals}
              />
            ) : (
              <EmptyState icon="leaf-outline" message={t('tally.noTrees')} />
            )}
          </RecordCardList>
        )}
      </QueryState>
      {isPrinting && (
        <ReportSheet
          title={t('tally.statement')}
          selection={filter}
          onClose={() => setIsPrinting(false)}
        />
      )}
    </SelectableScreen>
  );
}
