import { screen, waitFor } from '@testing-library/react-native';
import { getRecordCountsQuery } from '../../src/hooks/records/recordQueries';
import {
  expectView,
  getQueryClient,
  pressViews,
  renderApp,
  typeText,
} from './support/renderApp';

it('reloads the list and Home on the way back from a save, and not before', async () => {
  await renderApp();
  await pressViews('tile-tree', 'record-add', 'location-line');
  await typeText('field-coordinates', '21.1243, 70.8242');
  await typeText('field-species', 'Teak');
  await typeText('field-girthCm', '120');
  await typeText('field-heightM', '12');
  await pressViews('field-condition-healthy', 'record-save');
  await expectView('record-detail');
  await waitFor(() => expect(getQueryClient().isFetching()).toBe(0));
  const { queryKey } = getRecordCountsQuery();
  expect(getQueryClient().getQueryData(queryKey).tree).toBe(0);

  await pressViews('header-back');
  await expectView('record-row');
  await pressViews('header-back');
  await expectView('recent-record');
  await expectView('day-report');
  expect(screen.getByTestId('count-tree')).toHaveTextContent('1');
});
