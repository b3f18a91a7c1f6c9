import {
  addRecord,
  expect,
  getControl,
  openHome,
  returnToHome,
  tapControls,
  test,
} from './support/app';
import {
  modifyDatabase,
  readArchivedData,
  saveZipFile,
} from './support/backup';

test('names a damaged record on every screen, backs it up, and deletes it with Undo', async ({
  page,
}) => {
  await openHome(page);
  await addRecord(page, 'tree');
  await modifyDatabase(
    page,
    "UPDATE records SET data = json_remove(data, '$.species')",
    "INSERT INTO drafts VALUES ('draft', '{}')",
  );
  await expect(getControl(page, 'recent-record')).toContainText(
    'Damaged record',
  );

  await tapControls(page, 'open-settings');
  const archivedData = readArchivedData(await saveZipFile(page));
  expect(archivedData['data/trees-0001.json']).toMatchObject([
    { girthCm: 314 },
  ]);
  await expect(getControl(page, 'damaged-rows')).toContainText('Draft');
  await tapControls(page, 'damaged-rows-delete', 'dialog-confirm');
  await expect(getControl(page, 'damaged-rows')).toHaveCount(0);
  await returnToHome(page);

  await tapControls(page, 'open-map');
  await expect(getControl(page, 'map-pin')).toHaveAccessibleName(
    /Damaged record/,
  );
  await returnToHome(page);

  await tapControls(page, 'tile-tree', 'record-row');
  await expect(getControl(page, 'value-species')).toHaveText('Cannot be read');
  await expect(getControl(page, 'value-girthCm')).toHaveText('314');
  await tapControls(page, 'record-delete', 'dialog-confirm');
  await expect(getControl(page, 'record-list')).toContainText('No records yet');
  await tapControls(page, 'notice-undo');
  await expect(getControl(page, 'record-row')).toContainText('Damaged record');
});
