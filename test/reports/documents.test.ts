import { addSampleRoutes } from '../../dev/patrol/addSampleRoutes';
import {
  insertSampleRecords,
  SAMPLE_PROFILE,
} from '../../dev/sampleData/insertSampleRecords';
import { countReportEntries } from '../../src/services/reports/planRegisters';
import { saveProfile } from '../../src/usecases/profile/saveProfile';
import { openTestServices } from '../support/openTestServices';
import { buildTestRecord, saveTestRecord } from '../support/recordFixtures';
import {
  generateTestReport,
  insertTestRecords,
  MARCH_2026,
  readPrintedHtml,
} from '../support/reportFixtures';

const MARCH = '1 Mar 2026 – 31 Mar 2026';

let services;
beforeEach(async () => {
  services = await openTestServices();
});

async function printParts(selection, options) {
  const { files } = await generateTestReport(services, selection, options);
  return files.map(file => ({ ...file, ...readPrintedHtml(file) }));
}

function listSerialNumbers(rows = []) {
  return rows
    .slice(1)
    .map(row => Number(row.split(' | ')[0]))
    .filter(Boolean);
}

function createSequence(length) {
  return Array.from({ length }, (_, index) => index + 1);
}

describe('the month pack', () => {
  it('is one PDF with the diary and each register that has entries', async () => {
    for (const type of ['tree', 'rescue', 'tourDiary']) {
      await insertTestRecords(services, type, [{}]);
    }
    await insertTestRecords(services, 'sighting', [
      { observedAt: '2026-04-01T00:10:00+05:30' },
    ]);
    expect(await printParts({ type: 'pack' }, { format: 'csv' })).toMatchObject(
      [
        {
          mimeType: 'application/pdf',
          path: expect.stringMatching(
            /Diary-and-Registers_2026-03-01_2026-03-31_Sample-Forester\.pdf$/,
          ),
          headers: [
            `Tour Diary / ${MARCH}`,
            `Wildlife Rescue Register / ${MARCH}`,
            `Tree Measurement Register / ${MARCH}`,
          ],
        },
      ],
    );
  });

  it.each([
    [false, ['Tour Diary', 'Patrol Route Map']],
    [true, ['Tour Diary']],
  ])(
    'with omitsCoordinates %s, a routed tour gives %j',
    async (omitsCoordinates, expectedTitles) => {
      const entries = [buildTestRecord('tourDiary', { mode: 'vehicle' })];
      await addSampleRoutes(services, entries, 1, 3);
      await insertSampleRecords(services, entries);
      const [{ headers, html }] = await printParts(
        { type: 'pack' },
        { omitsCoordinates },
      );
      expect(headers).toEqual(
        expectedTitles.map(title => `${title} / ${MARCH}`),
      );
      expect(html.includes('<svg')).toBe(!omitsCoordinates);
    },
  );

  it('is refused for a period without any entry', async () => {
    await insertTestRecords(services, 'tourDiary', [{ date: '2026-04-01' }]);
    await expect(printParts({ type: 'pack' })).rejects.toMatchObject({
      code: 'reportEmpty',
    });
  });

  it('has the rescue register when the only event is the release of an earlier rescue', async () => {
    await insertTestRecords(services, 'rescue', [
      {
        rescuedAt: '2026-02-10T10:00:00+05:30',
        releasedAt: '2026-03-05T10:00:00+05:30',
        action: 'treated_released',
        status: 'released',
      },
    ]);
    const [{ headers, html }] = await printParts({ type: 'pack' });
    expect(headers).toEqual([`Wildlife Rescue Register / ${MARCH}`]);
    expect(html).toContain('05/03/2026');
  });
});

it('gives each posting its own period, list, totals and signatures', async () => {
  await insertTestRecords(
    services,
    'tree',
    ['14', '15', '31'].map(day => ({
      observedAt: `2026-03-${day}T00:10:00+05:30`,
      girthCm: 100,
    })),
  );
  for (const [range, transferDate] of [
    ['Talala', '2026-03-15'],
    ['Jamvala', '2026-04-01'],
  ]) {
    await saveProfile(services, {
      details: { ...SAMPLE_PROFILE, range },
      transferDate,
    });
  }
  const [{ html, headers, sections }] = await printParts({ type: 'tree' });
  expect(headers).toEqual([
    'Tree Measurement Register / 1 Mar 2026 – 14 Mar 2026',
    'Tree Measurement Register / 15 Mar 2026 – 31 Mar 2026',
  ]);
  expect(
    html.match(/Sasan|Talala|Jamvala|\d\d\/03\/2026|Checked by/g).join(' '),
  ).toMatch(
    /^(Sasan )+14\/03\/2026 Checked by .*Talala 15\/03\/2026 31\/03\/2026 Checked by$/,
  );
  const abstracts = sections.filter(({ title }) =>
    title.startsWith('Abstract'),
  );
  expect(abstracts.map(({ rows }) => rows.slice(1))).toEqual([
    ['Teak / Tectona grandis | 1 | 1 | 0.0796'],
    ['Teak / Tectona grandis | 2 | 2 | 0.1592'],
  ]);
});

it('prints the dates of a posting that has no diary entry', async () => {
  await insertTestRecords(services, 'tourDiary', [{ date: '2026-03-10' }]);
  await saveProfile(services, {
    details: { ...SAMPLE_PROFILE, range: 'Talala' },
    transferDate: '2026-03-20',
  });
  const [{ html, headers }] = await printParts({ type: 'pack' });
  expect(headers).toEqual([
    'Tour Diary / 1 Mar 2026 – 19 Mar 2026',
    'Tour Diary / 20 Mar 2026 – 31 Mar 2026',
  ]);
  expect(new Set(html.match(/\d\d\/03\/2026/g)).size).toBe(31);
});

it("prints earlier pending claims, and does not count them as the period's kills", async () => {
  await insertTestRecords(services, 'sighting', [{}]);
  await insertTestRecords(services, 'livestockKill', [
    { observedAt: '2026-02-10T10:00:00+05:30' },
  ]);
  const selection = { type: 'pack', dateRange: MARCH_2026 };
  expect(
    await countReportEntries(services.database, { selection, language: 'en' }),
  ).toEqual([{ type: 'sighting', count: 1 }]);
  expect((await printParts(selection))[0].html).toContain('10/02/2026');
});

it('prints a total basal area that is the sum of its rounded rows', async () => {
  await insertTestRecords(services, 'tree', [
    { girthCm: 30 },
    { species: 'Neem', girthCm: 100 },
  ]);
  const { files } = await generateTestReport(services, { type: 'tree' });
  const rows = readPrintedHtml(files[0]).getRows('Abstract');
  expect(rows.join().match(/0\.\d{4}/g)).toEqual([
    '0.0796',
    '0.0072',
    '0.0868',
  ]);
});

it('reports on chosen records alone, over their own dates', async () => {
  await insertTestRecords(services, 'livestockKill', [
    { ownerName: 'Owner 9' },
  ]);
  const recordIds = [];
  for (const day of ['02', '20']) {
    const fields = { observedAt: `2026-03-${day}T10:00:00+05:30` };
    recordIds.push(
      (await saveTestRecord(services, 'livestockKill', fields)).id,
    );
  }
  const [{ html, headers }] = await printParts({
    type: 'livestockKill',
    recordIds,
    dateRange: undefined,
  });
  expect(headers).toEqual([
    'Livestock Kill Register / 2 Mar 2026 – 20 Mar 2026 / Selected records',
  ]);
  expect(html.match(/Owner \d/g)).toEqual(['Owner 1', 'Owner 1']);
});

describe('parts', () => {
  async function printRecords(type, recordCount, fields = {}) {
    await insertTestRecords(services, type, Array(recordCount).fill(fields));
    return printParts({ type });
  }

  it('keeps 500 short rows in one file', async () => {
    expect(await printRecords('tree', 500)).toMatchObject([
      { headers: [`Tree Measurement Register / ${MARCH}`] },
    ]);
  });

  it('splits fewer rows with long notes, continues serial numbers, and totals all parts', async () => {
    const notes = 'Bark stripped on one side. '.repeat(60);
    const parts = await printRecords('tree', 201, { girthCm: 100, notes });
    expect(
      parts.flatMap(part => listSerialNumbers(part.sections[1].rows)),
    ).toEqual(createSequence(201));
    expect(parts[1].headers[0]).toContain(
      'Continued from part 1 · Continues in part 3',
    );
    expect(parts[1].path).toMatch(/_Part-2-of-3\.pdf$/);
    // 201 / 4π.
    expect(parts.map(part => part.getRows('Abstract')?.at(-1))).toEqual([
      undefined,
      undefined,
      'Teak / Tectona grandis | 201 | 201 | 15.9951',
    ]);
  });

  it('continues the pending claims in another part', async () => {
    const parts = await printRecords('livestockKill', 500);
    const serialNumbers = parts.map(part =>
      listSerialNumbers(part.getRows('Pending claims')),
    );
    expect(serialNumbers.filter(numbers => numbers.length > 0)).toHaveLength(2);
    expect(serialNumbers.flat()).toEqual(createSequence(500));
  });
});
