import { insertSampleRecords } from '../../dev/sampleData/insertSampleRecords';
import {
  buildGuardProfile,
  openPhone,
  sendTestStaffFile,
} from '../support/staffFixtures';
import {
  expectView,
  findView,
  pressViews,
  renderApp,
} from './support/renderApp';

it('opens the file that started the app, with Home below it', async () => {
  const path = await sendTestStaffFile(await openPhone(buildGuardProfile(1)));
  await renderApp(services => {
    services.adapters.incomingFiles.openWithApp(path);
    return insertSampleRecords(services, []);
  });
  expect(await findView('staff-member')).toHaveTextContent(/Guard 1/);
  await pressViews('header-back');
  await expectView('home');
});
