import { truncateSync } from 'node:fs';
import { openTestServices } from '../../../test/support/openTestServices';
import {
  addTestPhoto,
  saveTestRecord,
  TEST_DATE_TIME,
} from '../../../test/support/recordFixtures';
import { insertTestRecords } from '../../../test/support/reportFixtures';
import { buildChatMessage } from '../../domain/sharing/chatMessage';
import { createI18n } from '../../i18n/createI18n';
import {
  countDayRecords,
  listDayRecords,
} from '../../repositories/sharing/dayRepository';
import { prepareChatMessage, sendChatMessage } from './sendToChat';

const reportDate = '2026-03-10';
const POINT = { lat: 21.1243, lng: 70.8242 };

let services;
beforeEach(async () => {
  services = await openTestServices();
  await insertTestRecords(services, 'tree', []);
});

/** The bytes of the photo are name. */
async function addNamedPhoto(name, origin) {
  return { ...(await addTestPhoto(services, Buffer.from(name))), ...origin };
}

async function sendDayReport(includesLocation) {
  const entries = await listDayRecords(services.database, reportDate);
  const photoIds = entries.flatMap(({ photos }) => photos.map(({ id }) => id));
  const message = buildChatMessage(
    { entries, reportDate, ...(await prepareChatMessage(services, photoIds)) },
    {
      t: createI18n('en').t,
      language: 'en',
      girthUnit: 'cm',
      coordinateFormat: 'decimalDegrees',
      includesLocation,
    },
  );
  const isSent = await sendChatMessage(services, message);
  const photoNames = services.adapters.documents.sharedFiles
    .splice(0)
    .map(({ content }) => String(content));
  return { ...message, isSent, photoNames };
}

it('sends a stamped photo only with the location, and names what it leaves out', async () => {
  await saveTestRecord(services, 'sighting', {}, [
    await addNamedPhoto('camera', { ...POINT, source: 'camera' }),
    await addNamedPhoto('version 1', POINT),
    await addNamedPhoto('gallery', { ...POINT, source: 'gallery' }),
    await addNamedPhoto('no fix', { source: 'camera' }),
  ]);
  expect(await sendDayReport(false)).toMatchObject({
    photoNames: ['gallery', 'no fix'],
    omissions: ['Location', '2 photos stamped with the location'],
    needsPhotoCheck: true,
  });
  expect(await sendDayReport(true)).toMatchObject({
    photoNames: ['camera', 'version 1', 'gallery', 'no fix'],
    omissions: [],
    needsPhotoCheck: false,
  });
});

it('gives photos their caption and copies it, and sends a shared photo once', async () => {
  const { documents, device } = services.adapters;
  const photo = await addNamedPhoto('carcass');
  await saveTestRecord(services, 'livestockKill', {}, [photo]);
  await saveTestRecord(services, 'sighting', {}, [photo]);
  const { text, photoNames } = await sendDayReport(false);
  expect(photoNames).toEqual(['carcass']);
  expect(documents.sharedTexts).toEqual([text]);
  expect(device.clipboardText).toBe(text);
});

it('leaves the clipboard alone for plain text, and reports a cancel', async () => {
  await saveTestRecord(services, 'sighting');
  expect((await sendDayReport(false)).isSent).toBe(true);
  expect(services.adapters.device.clipboardText).toBeNull();
  services.adapters.documents.isCancelling = true;
  expect((await sendDayReport(false)).isSent).toBe(false);
});

it('names damaged and excess items, and sends the rest', async () => {
  const photos = [];
  for (let index = 0; index < 32; index++) {
    photos.push(await addNamedPhoto(`photo ${index}`));
    await saveTestRecord(services, 'tree', {}, photos.slice(-1));
  }
  const { id } = await saveTestRecord(services, 'sighting');
  await services.database.execute(
    "UPDATE records SET data = json_set(data, '$.count', -1) WHERE id = ?",
    [id],
  );
  truncateSync(services.fileStore.getFilePath('photo', photos[0].id), 1);
  const { photoNames, omissions } = await sendDayReport(true);
  expect(photoNames).toHaveLength(29);
  expect(omissions).toEqual([
    '1 damaged photo',
    '2 photos after the first 30',
    '1 damaged record',
  ]);
});

it('takes the records from midnight to midnight, and a release of that day', async () => {
  for (const time of ['09T23:59', '10T23:59', '10T00:00', '11T00:00']) {
    await saveTestRecord(services, 'sighting', {
      observedAt: `2026-03-${time}:00+05:30`,
    });
  }
  await saveTestRecord(services, 'rescue', {
    rescuedAt: '2026-03-01T10:00:00+05:30',
    action: 'treated_released',
    releasedAt: TEST_DATE_TIME,
  });
  expect(await countDayRecords(services.database, reportDate)).toBe(3);
  expect((await sendDayReport(false)).text.match(/^\d\. .*\n.*/gm)).toEqual([
    '1. Rescue\n1 Mar 2026, 10:00',
    '2. Wildlife sighting\n10 Mar 2026, 00:00',
    '3. Wildlife sighting\n10 Mar 2026, 23:59',
  ]);
});

it('takes an animal that died in care on that day', async () => {
  const rescuedAt = '2026-03-01T10:00:00+05:30';
  await saveTestRecord(services, 'rescue', {
    rescuedAt,
    action: 'shifted_to_centre',
  });
  await saveTestRecord(services, 'rescue', {
    rescuedAt,
    action: 'died',
    diedAt: TEST_DATE_TIME,
  });
  expect(await countDayRecords(services.database, reportDate)).toBe(1);
  expect((await sendDayReport(false)).text).toContain('Died on: 10 Mar 2026');
});

it('takes an earlier rescue that was shifted to care on that day', async () => {
  for (const time of ['09T23:59', '10T00:00', '11T00:00']) {
    await saveTestRecord(services, 'rescue', {
      rescuedAt: '2026-03-01T10:00:00+05:30',
      action: 'shifted_to_centre',
      shiftedAt: `2026-03-${time}:00+05:30`,
    });
  }
  expect(await countDayRecords(services.database, reportDate)).toBe(1);
  expect((await sendDayReport(false)).text).toMatch(
    /^Shifted.*: 10 Mar 2026, 00:00$/m,
  );
});
