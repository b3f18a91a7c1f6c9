import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { insertSampleRecords } from '../../dev/sampleData/insertSampleRecords';
import { getRecentRecordsQuery } from '../../src/hooks/home/homeQueries';
import { SCREEN_GROUPS } from '../../src/navigation/lazyScreens';
import { createAppRuntime } from '../../src/services/appRuntime';
import { openTestServices } from '../support/openTestServices';
import { saveTestRecord } from '../support/recordFixtures';
import {
  expectView,
  findView,
  getQueryClient,
  mountApp,
  pressViews,
  renderApp,
} from './support/renderApp';

it('loads every query of Home before it renders Home', async () => {
  const services = await openTestServices();
  await insertSampleRecords(services, []);
  await saveTestRecord(services, 'tree');
  mountApp(createAppRuntime(services.adapters));
  const lateQueryKeys = [];
  getQueryClient()
    .getQueryCache()
    .subscribe(({ action, query }) => {
      if (action?.type === 'success' && screen.queryByTestId('home')) {
        lateQueryKeys.push(query.queryKey);
      }
    });
  await expectView('recent-record');
  await waitFor(() => expect(getQueryClient().isFetching()).toBe(0));
  expect(lateQueryKeys.filter(([name]) => name !== 'screenGroup')).toEqual([]);
});

it('keeps no result for Home while the first launch asks for the profile', async () => {
  const { adapters, database } = await openTestServices();
  mountApp(createAppRuntime(adapters));
  await expectView('profile-save');
  const { queryKey } = getRecentRecordsQuery(database);
  await waitFor(() =>
    expect(getQueryClient().getQueryState(queryKey)).toBeUndefined(),
  );
});

it('opens a screen that is still loading, and a loaded one at once', async () => {
  const { tools: importTools } = SCREEN_GROUPS;
  let finishImport;
  jest
    .spyOn(SCREEN_GROUPS, 'tools')
    .mockReturnValueOnce(new Promise(resolve => (finishImport = resolve)));
  await renderApp();
  await pressViews('open-settings');
  expect(screen.getByTestId('loading')).toBeOnTheScreen();
  finishImport(importTools());
  await expectView('backup-drive');

  await pressViews('header-back');
  fireEvent.press(await findView('open-settings'));
  expect(screen.getByTestId('header-back')).toBeOnTheScreen();
});
