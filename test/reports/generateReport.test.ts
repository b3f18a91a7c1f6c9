import { existsSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { SAMPLE_PROFILE } from '../../dev/sampleData/insertSampleRecords';
import { RECORD_TYPES } from '../../src/domain/records/record';
import { getTemporaryRoot } from '../../src/services/storage/directories';
import { saveProfile } from '../../src/usecases/saveProfile';
import {
  openTestServices,
  restartTestServices,
} from '../support/openTestServices';
import { TEST_LOCATION } from '../support/recordFixtures';
import {
  generateTestReport,
  insertTestRecords,
  readPrintedHtml,
} from '../support/reportFixtures';

let services;
beforeEach(async () => {
  services = await openTestServices();
});

function listTemporaryEntries() {
  const { files } = services.adapters;
  return files.listDirectory(getTemporaryRoot(files));
}

function listSerialNumbers(rows) {
  return rows.slice(1).map(row => Number(row.split(' | ')[0]));
}

describe('files', () => {
  it('makes none for an empty period', async () => {
    await insertTestRecords(services, 'tourDiary', [{ date: '2026-04-01' }]);
    await expect(
      generateTestReport(services, { type: 'tourDiary' }),
    ).rejects.toMatchObject({ code: 'reportEmpty' });
    expect(await listTemporaryEntries()).toEqual([]);
  });

  it.each([
    ['Sample Forester', '_Sample-Forester'],
    ['../A. B/C:*?"<>|%.exe', '_A-B-C-exe'],
    ['નમૂના વનપાલ', '_નમૂના-વનપાલ'],
    ['???', ''],
  ])(
    'names the type, the period and the staff member %s',
    async (name, expectedSegment) => {
      await saveProfile(services, { details: { ...SAMPLE_PROFILE, name } });
      await insertTestRecords(services, 'tourDiary', [{}]);
      const { files } = await generateTestReport(services, {
        type: 'tourDiary',
      });
      expect(basename(files[0].path)).toBe(
        `Tour-Diary_2026-03-01_2026-03-31${expectedSegment}.pdf`,
      );
    },
  );

  it('keeps the name within 255 bytes', async () => {
    await saveProfile(services, {
      details: { ...SAMPLE_PROFILE, name: 'વનપાલ'.repeat(200) },
    });
    await insertTestRecords(services, 'tourDiary', [{}]);
    const { files } = await generateTestReport(
      services,
      { type: 'tourDiary' },
      { language: 'gu' },
    );
    expect(Buffer.byteLength(basename(files[0].path))).toBeLessThan(256);
  });

  it('removes a report when the next one is made, and at the next launch', async () => {
    await insertTestRecords(services, 'tree', [{}]);
    const first = await generateTestReport(services, { type: 'tree' });
    const second = await generateTestReport(services, { type: 'tree' });
    expect(existsSync(first.files[0].path)).toBe(false);
    expect(existsSync(second.files[0].path)).toBe(true);
    await restartTestServices(services);
    expect(existsSync(second.files[0].path)).toBe(false);
  });

  it.each(['pdf', 'xlsx'])(
    'stops a cancelled %s report and leaves no file',
    async format => {
      await insertTestRecords(services, 'tree', Array(2001).fill({}));
      const controller = new AbortController();
      const onProgress = jest
        .fn()
        .mockReturnValueOnce()
        .mockImplementation(() => controller.abort());
      await expect(
        generateTestReport(
          services,
          { type: 'tree' },
          { format, onProgress, signal: controller.signal },
        ),
      ).rejects.toMatchObject({ code: 'cancelled' });
      expect(onProgress).toHaveBeenCalledTimes(2);
      expect(await listTemporaryEntries()).toEqual([]);
    },
  );

  it.each([
    ['ENOSPC (No space left on device)', 'storageFull'],
    ['PDF conversion timed out', 'reportFailed'],
  ])('reports "%s" as %s and leaves no file', async (message, code) => {
    await insertTestRecords(services, 'tree', [{}]);
    services.adapters.pdfPrinter.printPdf = () =>
      Promise.reject(new Error(message));
    await expect(
      generateTestReport(services, { type: 'tree' }),
    ).rejects.toMatchObject({ code });
    expect(await listTemporaryEntries()).toEqual([]);
  });
});

describe('parts', () => {
  async function printParts(type, recordCount, fields = {}) {
    await insertTestRecords(services, type, Array(recordCount).fill(fields));
    const { files } = await generateTestReport(services, { type });
    return files.map(file => ({ ...file, ...readPrintedHtml(file) }));
  }

  it('keeps 1,000 rows in one file', async () => {
    const parts = await printParts('tree', 1000);
    expect(parts).toHaveLength(1);
    expect(parts[0].html).not.toContain('Part 1');
  });

  it('continues serial numbers, and totals all parts in the last', async () => {
    const parts = await printParts('tree', 2001, { girthCm: 100 });
    expect(
      parts.flatMap(part => listSerialNumbers(part.sections[1].rows)),
    ).toEqual(Array.from({ length: 2001 }, (_, index) => index + 1));
    expect(parts[1].html).toContain('Part 2 of 3');
    expect(parts[1].path).toMatch(/_Part-2-of-3\.pdf$/);
    // 2001 / 4π.
    expect(parts.map(part => part.getRows('Abstract')?.at(-1))).toEqual([
      undefined,
      undefined,
      'Total | 2001 | 2001 | 159.2345',
    ]);
  });

  it('counts the pending claims among the rows of a part', async () => {
    const parts = await printParts('livestockKill', 600);
    const serialNumbers = parts.map(part =>
      listSerialNumbers(part.getRows('Pending claims')),
    );
    expect(serialNumbers.map(numbers => [numbers[0], numbers.at(-1)])).toEqual([
      [1, 400],
      [401, 600],
    ]);
    expect(parts[1].getRows('Totals by predator').at(-1)).toBe(
      'Total | 600 | 600 | –',
    );
  });
});

it('prints each record under the posting of its date', async () => {
  await insertTestRecords(services, 'tourDiary', [
    { date: '2026-03-14' },
    { date: '2026-03-15' },
  ]);
  for (const [range, transferDate] of [
    ['Talala', '2026-03-15'],
    ['Jamvala', '2026-04-01'],
  ]) {
    await saveProfile(services, {
      details: { ...SAMPLE_PROFILE, range },
      transferDate,
    });
  }
  const { files } = await generateTestReport(services, { type: 'tourDiary' });
  const { html, sections } = readPrintedHtml(files[0]);
  expect(sections[0].rows.join()).toContain('Range / Sasan');
  expect(listSerialNumbers(sections[1].rows)).toEqual([1]);
  expect(sections[2].title).toBe('Posting from 15 Mar 2026');
  expect(sections[2].rows.join()).toContain('Range / Talala');
  expect(listSerialNumbers(sections[3].rows)).toEqual([2]);
  expect(html).not.toContain('Jamvala');
});

it('prints markup in users’ text as text, and forbids scripts and remote resources', async () => {
  const text =
    '</td><script>1</script><img src="a.png"/> &amp; $t(common.yes) {{count}}';
  await saveProfile(services, { details: { ...SAMPLE_PROFILE, name: text } });
  await insertTestRecords(services, 'tree', [
    { species: text, compartment: text, notes: text },
  ]);
  const { files } = await generateTestReport(services, {
    type: 'tree',
    compartment: text,
  });
  const { html, listElements } = readPrintedHtml(files[0]);
  expect([...listElements('script'), ...listElements('img')]).toEqual([]);
  // The filter, the name, three fields, the abstract and the signature.
  expect(listElements('body')[0].textContent.split(text)).toHaveLength(7 + 1);
  expect(html).toContain(`content="default-src 'none';`);
});

it.each(['pdf', 'csv', 'kml'])(
  'marks a mock location in a %s file',
  async format => {
    await insertTestRecords(services, 'sighting', [
      { location: { ...TEST_LOCATION, isMocked: true } },
    ]);
    const { files } = await generateTestReport(
      services,
      { type: 'sighting' },
      { format },
    );
    expect(readFileSync(files[0].path, 'utf8')).toContain('Mock location');
  },
);

describe.each(['pdf', 'csv'])('%s without coordinates', format => {
  it.each(RECORD_TYPES)('has no location of a %s record', async type => {
    await insertTestRecords(services, type, [
      { location: TEST_LOCATION, releaseLocation: TEST_LOCATION },
    ]);
    async function hasCoordinates(omitsCoordinates) {
      const { files } = await generateTestReport(
        services,
        { type },
        { format, omitsCoordinates },
      );
      return /21\.124|70\.824/.test(readFileSync(files[0].path, 'utf8'));
    }
    expect(await hasCoordinates(false)).toBe(true);
    expect(await hasCoordinates(true)).toBe(false);
  });
});
