import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CalendarButton } from '../../../components/diary/CalendarLinks';
import { TallyListButton } from '../../../components/trees/TallyLinks';
import { MutedText } from '../../../components/ui/AppText';
import { Button, FooterButton } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { useFormatContext } from '../../../context/PreferencesContext';
import { useHasNoRecords } from '../../../hooks/records/recordQueries';
import { useRecordSelection } from '../../../hooks/records/useRecordSelection';
import { usePeriodDates } from '../../../hooks/ui/useToday';
import type { RouteProps } from '../../../navigation/routes';
import { RECORD_ICONS, spacing } from '../../../theme/tokens';
import { ListFilters, type FilterInputs } from './ListFilters';
import { RecordResults } from './RecordResults';
import { SelectableScreen } from './SelectableScreen';

export function RecordListScreen({
  route,
  navigation,
}: RouteProps<'RecordList'>) {
  const { t } = useFormatContext();
  const {
    recordType,
    dateRange: initialRange,
    ...initialInputs
  } = route.params;
  const [inputs, setInputs] = useState<FilterInputs>({
    ...initialInputs,
    period: initialRange,
  });
  const changeInputs = (changes: FilterInputs) =>
    setInputs(current => ({ ...current, ...changes }));
  const { period, subset, ...conditions } = useDeferredValue(inputs);
  const dateRange = usePeriodDates(period);
  const filter = {
    ...conditions,
    type: recordType,
    dateRange,
    recordIds: subset?.recordIds,
  };
  const selection = useRecordSelection(filter);
  const hasNoRecords = useHasNoRecords(recordType);

  const emptyState = hasNoRecords ? (
    <EmptyState icon={RECORD_ICONS[recordType]} message={t('records.empty')}>
      <MutedText style={styles.hint}>{t('records.emptyHint')}</MutedText>
      <Button
        label={t('imports.title')}
        variant="plain"
        onPress={() => navigation.navigate('Import', { recordType })}
        testID="list-import"
      />
    </EmptyState>
  ) : (
    <EmptyState icon="search-outline" message={t('records.noMatches')}>
      <Button
        label={t('records.clearFilters')}
        variant="secondary"
        onPress={() => setInputs({})}
        testID="filter-clear"
      />
    </EmptyState>
  );

  return (
    <SelectableScreen
      selection={selection}
      hasRecords={!hasNoRecords}
      title={t(`recordTypes.${recordType}`)}
      footer={
        <>
          {recordType === 'tree' && <TallyListButton />}
          {recordType === 'tourDiary' && <CalendarButton />}
          <FooterButton
            label={t('common.add')}
            icon="add"
            onPress={() => navigation.navigate('RecordForm', { recordType })}
            testID="record-add"
          />
        </>
      }
      testID="record-list"
    >
      {!hasNoRecords && (
        <ListFilters
          recordType={recordType}
          inputs={inputs}
          onChange={changeInputs}
        />
      )}
      <RecordResults
        filter={filter}
        selection={selection}
        emptyState={<View style={styles.empty}>{emptyState}</View>}
        onNarrow={fieldMatch => changeInputs({ fieldMatch, searchText: '' })}
      />
    </SelectableScreen>
  );
}

const styles = StyleSheet.create({
  empty: { paddingTop: spacing.xxl },
  hint: { textAlign: 'center' },
});
