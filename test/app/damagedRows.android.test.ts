import { populateUserData } from '../support/backupFixtures';
import {
  expectNoView,
  findView,
  pressViews,
  renderApp,
} from './support/renderApp';

it('deletes the damaged rows from Settings only after a confirmation, and with an Undo', async () => {
  await renderApp(async services => {
    await populateUserData(services);
    await services.database.execute(
      "UPDATE map_overlays SET data = json_remove(data, '$.bounds')",
    );
  });
  await pressViews('open-settings', 'damaged-rows-delete', 'dialog-cancel');
  expect(await findView('damaged-rows')).toHaveTextContent(/બીટની હદ/);
  await expectNoView('notice-undo');

  await pressViews('damaged-rows-delete', 'dialog-confirm');
  await expectNoView('damaged-rows');

  await pressViews('notice-undo');
  expect(await findView('damaged-rows')).toHaveTextContent(/બીટની હદ/);
});
