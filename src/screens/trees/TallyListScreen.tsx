import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { TallyLink } from '../../components/trees/TallyLinks';
import { FooterButton } from '../../components/ui/Button';
import { CardList } from '../../components/ui/CardList';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { SearchBox } from '../../components/ui/SearchBox';
import { useFormatContext } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import { searchTallies } from '../../domain/trees/searchTallies';
import { createEmptyTally, type Tally } from '../../domain/trees/tally';
import { useFocusedQuery } from '../../hooks/useFocusedQuery';
import type { RouteProps } from '../../navigation/routes';
import { listTallies } from '../../repositories/trees/tallyRepository';
import { HeadingSheet } from './HeadingSheet';

/** More than the three screens within which a list reports its end. */
const INITIAL_TALLY_COUNT = 30;

export function TallyListScreen({ navigation }: RouteProps<'TallyList'>) {
  const { t } = useFormatContext();
  const { database } = useServices();
  const [searchText, setSearchText] = useState('');
  const [newTallyId, setNewTallyId] = useState<string | null>(null);
  const [tallyCount, setTallyCount] = useState(INITIAL_TALLY_COUNT);
  const limit = searchText ? undefined : tallyCount;
  const talliesQuery = useFocusedQuery({
    queryKey: ['tallies', limit],
    queryFn: () => listTallies(database, limit),
    placeholderData: keepPreviousData,
  });

  function renderTallies(tallies: readonly Tally[]) {
    if (tallies.length === 0) {
      return <EmptyState icon="list-outline" message={t('tally.listEmpty')} />;
    }
    const matches = searchTallies(tallies, searchText);
    return (
      <CardList
        items={matches}
        getKey={({ id }) => id}
        renderCard={tally => <TallyLink tally={tally} testID="tally-row" />}
        onEndReached={() =>
          tallies.length === limit && setTallyCount(2 * limit)
        }
      >
        <SearchBox
          value={searchText}
          onChange={setSearchText}
          testID="tally-search"
        />
        {matches.length === 0 && !talliesQuery.isPlaceholderData && (
          <EmptyState icon="search-outline" message={t('tally.noMatches')} />
        )}
      </CardList>
    );
  }

  return (
    <Screen
      title={t('tally.listTitle')}
      headerAction={
        <IconButton
          icon="calculator-outline"
          color="accent"
          accessibilityLabel={t('volume.title')}
          onPress={() => navigation.navigate('VolumeMethods')}
          testID="open-volume-methods"
        />
      }
      footer={
        <FooterButton
          label={t('tally.add')}
          icon="add"
          onPress={() => setNewTallyId(createUuid())}
          testID="tally-add"
        />
      }
      testID="tally-list"
    >
      <QueryState query={talliesQuery}>{renderTallies}</QueryState>
      {newTallyId && (
        <HeadingSheet
          tally={createEmptyTally({ id: newTallyId })}
          onCreated={() =>
            navigation.navigate('RecordForm', {
              recordType: 'tree',
              tallyId: newTallyId,
            })
          }
          onClose={() => setNewTallyId(null)}
        />
      )}
    </Screen>
  );
}
