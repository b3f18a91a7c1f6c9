import { strToU8, zipSync } from 'fflate';
import { getControl, tapControls } from './app';

/** Stands for "Open with" on a file of bytes. */
export function openWithApp(page, name, bytes) {
  return page.evaluate(
    ([fileName, values]) =>
      window.devControls.adapters.incomingFiles.openWithApp(
        new File([new Uint8Array(values)], fileName),
      ),
    [name, [...bytes]],
  );
}

/** Builds a file as docs/staff-file.md describes it, with one livestock kill on date. */
export function buildStaffFile({ name, staffId, range, beat }, date) {
  const dateTime = `${date}T06:30:00+05:30`;
  const header = {
    application: 'van-nondh',
    formatVersion: 1,
    sender: { name, staffId, range, beat, designation: 'BeatGuard' },
    logicalTime: [0, 1, 1],
    period: { startDate: date, endDate: date },
    partCount: 1,
  };
  const record = {
    id: `kill-${staffId}`,
    type: 'livestockKill',
    createdAt: dateTime,
    updatedAt: dateTime,
    observedAt: dateTime,
    location: { lat: 21.1243, lng: 70.8242, source: 'gps' },
    ownerName: 'માલિક 1',
    village: beat,
    livestockType: 'cow',
    number: 2,
  };
  return Buffer.from(
    zipSync({
      'staff.json': strToU8(JSON.stringify(header)),
      'part-1.json': strToU8(
        JSON.stringify([{ record, range, beat, versions: '0000000a' }]),
      ),
    }),
  );
}

/** On the My staff screen, picks the files of buffersByName and waits for the result. */
export async function pickStaffFiles(page, buffersByName) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapControls(page, 'staff-add'),
  ]);
  await chooser.setFiles(
    Object.entries(buffersByName).map(([name, buffer]) => ({
      name,
      buffer,
      mimeType: 'application/zip',
    })),
  );
  await getControl(page, 'staff-files-received').waitFor();
}
