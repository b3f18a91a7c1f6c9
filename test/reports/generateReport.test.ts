import { existsSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { SAMPLE_PROFILE } from '../../dev/sampleData/insertSampleRecords';
import { RECORD_TYPES } from '../../src/domain/records/record';
import { getTemporaryRoot } from '../../src/services/storage/directories';
import { saveProfile } from '../../src/usecases/profile/saveProfile';
import {
  openTestServices,
  restartTestServices,
} from '../support/openTestServices';
import { saveTestRecord, TEST_LOCATION } from '../support/recordFixtures';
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

  it('gives different reports different names', async () => {
    const longName = 'કમ્પાર્ટમેન્ટ'.repeat(9);
    const compartments = ['12', '7', `${longName} 1`, `${longName} 2`];
    await insertTestRecords(
      services,
      'tree',
      compartments.map(compartment => ({ compartment })),
    );
    const kills = [];
    for (const ownerName of ['Owner 1', 'Owner 2', 'Owner 2']) {
      kills.push(
        await saveTestRecord(services, 'livestockKill', { ownerName }),
      );
    }
    const names = [];
    for (const [selection, options] of [
      ...compartments.map(compartment => [{ type: 'tree', compartment }]),
      ...kills.map(({ type, id }) => [{ type, recordId: id }]),
      ...kills.map(({ type, id }) => [{ type, recordIds: [id] }]),
      [{ type: 'tree' }],
      [{ type: 'tree' }, { isAbstractOnly: true }],
      [{ type: 'tree' }, { omitsCoordinates: true }],
    ]) {
      const { files } = await generateTestReport(services, selection, options);
      names.push(basename(files[0].path));
    }
    expect([...new Set(names)]).toEqual(names);
    expect(names[0]).toBe(
      'Trees_2026-03-01_2026-03-31_Sample-Forester_Compartment-12.pdf',
    );
    expect(names[4]).toContain('Owner-1');
    expect(names.at(-1)).toMatch(/_No-location\.pdf$/);
  });

  it('keeps the name within 255 bytes', async () => {
    await saveProfile(services, {
      details: { ...SAMPLE_PROFILE, name: 'વનપાલ'.repeat(200) },
    });
    const compartment = 'વન'.repeat(200);
    await insertTestRecords(services, 'tree', [{ compartment }]);
    const { files } = await generateTestReport(
      services,
      { type: 'tree', compartment },
      { language: 'gu', omitsCoordinates: true },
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

describe('a write during an export', () => {
  function writeBeforeAppends(writeData) {
    const { files } = services.adapters;
    const { appendToFile } = files;
    files.appendToFile = async (...parameters) => {
      await writeData();
      return appendToFile(...parameters);
    };
  }
  const exportTrees = () =>
    generateTestReport(services, { type: 'tree' }, { format: 'csv' });

  it('is in the file whole, also where the export had passed', async () => {
    await insertTestRecords(services, 'tree', Array(300).fill({}));
    const newTrees = ['01', '31'].map(day => ({
      observedAt: `2026-03-${day}T10:00:00+05:30`,
      notes: 'Added meanwhile',
    }));
    writeBeforeAppends(
      jest
        .fn()
        .mockReturnValueOnce()
        .mockImplementationOnce(() =>
          insertTestRecords(services, 'tree', newTrees),
        ),
    );
    const { files } = await exportTrees();
    const text = readFileSync(files[0].path, 'utf8');
    expect(text.match(/Added meanwhile/g)).toHaveLength(2);
    expect(text.match(/Teak/g)).toHaveLength(302);
  });

  it('ends in an error and no file when the writes do not stop', async () => {
    await insertTestRecords(services, 'tree', [{}]);
    writeBeforeAppends(() => saveTestRecord(services, 'sighting'));
    await expect(exportTrees()).rejects.toMatchObject({
      code: 'reportDataChanged',
    });
    expect(await listTemporaryEntries()).toEqual([]);
  });
});

it('converts a first statement once, although it writes its methods', async () => {
  await insertTestRecords(services, 'tree', [{ tallyId: 'a' }]);
  const spy = jest.spyOn(services.adapters.pdfPrinter, 'printPdf');
  await generateTestReport(services, { type: 'tree', tallyId: 'a' });
  expect(spy).toHaveBeenCalledTimes(1);
});

it('refuses a KML file without locations', async () => {
  await insertTestRecords(services, 'tree', [{}]);
  await expect(
    generateTestReport(
      services,
      { type: 'tree' },
      { format: 'kml', omitsCoordinates: true },
    ),
  ).rejects.toMatchObject({ code: 'reportNeedsLocation' });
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
  // The filter twice, the name three times, three fields and the abstract.
  expect(listElements('body')[0].textContent.split(text)).toHaveLength(9 + 1);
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
      {
        location: TEST_LOCATION,
        releaseLocation: TEST_LOCATION,
        notes: 'Den at 21.1243, 70.8242',
        toPlace: '21.1243 70.8242',
      },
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
