import { act, screen, waitFor } from '@testing-library/react-native';
import { CardList } from '../../src/components/ui/CardList';
import { insertTestRecords } from '../support/reportFixtures';
import { findView, pressViews, renderApp, typeText } from './support/renderApp';

const getListProps = () => screen.UNSAFE_getAllByType(CardList).at(-1).props;

function expectTallyCount(expectedCount) {
  return waitFor(() =>
    expect(getListProps().items).toHaveLength(expectedCount),
  );
}

it('loads older tallies at the end of the list, and searches those that are not loaded', async () => {
  const trees = Array.from({ length: 70 }, (_, index) => ({
    tallyId: `tally${index}`,
    compartment: String(100 + index),
  }));
  await renderApp(services => insertTestRecords(services, 'tree', trees));
  await pressViews('tile-tree', 'open-tallies');
  await expectTallyCount(30);
  await typeText('tally-search', '100');
  await expectTallyCount(1);
  expect(await findView('tally-row')).toHaveTextContent(/100/);
  await typeText('tally-search', '');
  for (const expectedCount of [30, 60, 70]) {
    await expectTallyCount(expectedCount);
    await act(async () => getListProps().onEndReached());
  }
});
