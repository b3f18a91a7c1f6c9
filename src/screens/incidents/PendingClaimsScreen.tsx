import { StyleSheet, View } from 'react-native';
import { RecordCardList } from '../../components/records/RecordCardList';
import { AppText } from '../../components/ui/AppText';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryState } from '../../components/ui/QueryState';
import { useFormatContext } from '../../context/PreferencesContext';
import {
  countWaitingDays,
  formatMissingPapers,
} from '../../domain/incidents/claim';
import type { Claim } from '../../domain/incidents/incident';
import { PENDING_COMPENSATION_STATUSES } from '../../domain/records/livestockKill';
import { isDamaged } from '../../domain/storage/storedRecord';
import {
  loadNextPage,
  useRecordPages,
} from '../../hooks/records/useRecordPages';
import { useRecordSelection } from '../../hooks/records/useRecordSelection';
import { useToday } from '../../hooks/ui/useToday';
import { spacing } from '../../theme/tokens';
import { SelectableScreen } from '../records/list/SelectableScreen';

const PENDING_FILTER = {
  type: 'livestockKill',
  statuses: PENDING_COMPENSATION_STATUSES,
} as const;

function ClaimDelay({ claim }: { claim: Claim }) {
  const context = useFormatContext();
  const { t } = context;
  const count = countWaitingDays(claim, useToday());
  const papers = formatMissingPapers(claim, context);
  return (
    <View style={styles.delay}>
      <AppText variant="smallStrong">
        {count > 0
          ? t('claims.waitingDays', { count })
          : t('claims.waitingToday')}
      </AppText>
      <AppText variant="small" color={papers ? 'warning' : 'accent'}>
        {papers
          ? `${t('claims.missingPapers')}: ${papers}`
          : t('claims.papersComplete')}
      </AppText>
    </View>
  );
}

/** The claims that are neither paid nor rejected, oldest first. */
export function PendingClaimsScreen() {
  const { t } = useFormatContext();
  const pagesQuery = useRecordPages(PENDING_FILTER, 'oldestFirst');
  const selection = useRecordSelection(PENDING_FILTER);
  return (
    <SelectableScreen
      selection={selection}
      hasRecords={Boolean(pagesQuery.data?.length)}
      title={t('claims.pending')}
      testID="pending-claims"
    >
      <QueryState query={pagesQuery}>
        {items =>
          items.length === 0 ? (
            <EmptyState
              icon="checkmark-circle-outline"
              message={t('claims.nonePending')}
            />
          ) : (
            <RecordCardList
              items={items}
              selection={selection}
              renderDetails={record =>
                !isDamaged(record) &&
                record.type === 'livestockKill' && <ClaimDelay claim={record} />
              }
              onEndReached={() => loadNextPage(pagesQuery)}
            />
          )
        }
      </QueryState>
    </SelectableScreen>
  );
}

const styles = StyleSheet.create({ delay: { paddingTop: spacing.sm } });
