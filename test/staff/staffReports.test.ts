import { read, utils } from '@e965/xlsx';
import { readFileSync } from 'node:fs';
import { generateRecords } from '../../dev/sampleData/generateRecords';
import { insertSampleRecords } from '../../dev/sampleData/insertSampleRecords';
import { createRandom } from '../../dev/sampleData/random';
import { saveRecord } from '../../src/usecases/records/saveRecord';
import {
  receiveStaffFile,
  receiveStaffFiles,
} from '../../src/usecases/staff/receiveStaffFiles';
import { buildTestRecord, saveTestRecord } from '../support/recordFixtures';
import { generateTestReport, readPrintedHtml } from '../support/reportFixtures';
import {
  buildGuardProfile,
  openPhone,
  sendTestStaffFile,
} from '../support/staffFixtures';

const QUARTER = { startDate: '2026-01-01', endDate: '2026-03-31' };

/** Adds each number in the pack's tables of totals to sums. Basal areas are left out, as each is printed rounded. */
async function addPackTotals(sums, services, source) {
  const { files } = await generateTestReport(services, {
    type: 'pack',
    source,
  });
  const tables = files
    .flatMap(file => readPrintedHtml(file).sections)
    .filter(({ title }) => / by (?!person|beat)|^Balance/.test(title));
  for (const { title, rows } of tables) {
    const [headings, ...cellRows] = rows.map(row => row.split(' | '));
    for (const cells of cellRows.filter(([label]) => label !== 'Total')) {
      headings.forEach((heading, index) => {
        if (Number(cells[index]) && !heading.startsWith('Basal')) {
          const key = `${title}, ${cells[0]}, ${heading}`;
          sums[key] = (sums[key] ?? 0) + Math.round(cells[index] * 1000);
        }
      });
    }
  }
  return sums;
}

it('gives the sum of twelve own reports from their files, opened in any order and twice', async () => {
  const officer = await openPhone();
  await saveTestRecord(officer, 'livestockKill');
  const expectedSums = {};
  const paths = [];
  for (let number = 1; number <= 12; number++) {
    const guard = await openPhone(buildGuardProfile(number));
    await insertSampleRecords(
      guard,
      generateRecords(40, number, new Date(2026, 3, 1)),
    );
    await addPackTotals(expectedSums, guard, 'own');
    paths.push(await sendTestStaffFile(guard));
  }
  const { getFraction } = createRandom(1);
  officer.adapters.documents.pickedPaths = [...paths, ...paths].sort(
    () => getFraction() - 0.5,
  );
  await receiveStaffFiles(officer);

  expect(Object.keys(expectedSums).length).toBeGreaterThan(50);
  expect(await addPackTotals({}, officer, 'staff')).toEqual(expectedSums);
});

it('sends an earlier pending claim, and repeats its payment in each later file', async () => {
  const officer = await openPhone();
  const guard = await openPhone(buildGuardProfile(1));
  await saveTestRecord(guard, 'livestockKill', { compensationStatus: 'paid' });
  const { id, type } = await saveTestRecord(guard, 'livestockKill', {
    observedAt: '2025-12-10T09:30:00+05:30',
  });
  async function printPendingClaims() {
    await receiveStaffFile(officer, await sendTestStaffFile(guard));
    const { files } = await generateTestReport(officer, {
      type,
      source: 'staff',
    });
    return readPrintedHtml(files[0]).getRows('Pending claims').slice(1);
  }
  expect(await printPendingClaims()).toEqual([
    expect.stringContaining('10/12/2025'),
  ]);

  await saveRecord(guard, { id, type, fields: { compensationStatus: 'paid' } });
  await sendTestStaffFile(guard);
  expect(await printPendingClaims()).toEqual([]);
});

it('totals a diary for each person and beat, and names who has not sent', async () => {
  const officer = await openPhone();
  for (const [number, distancesKm, dateRange] of [
    [1, [0.1, 0.2], QUARTER],
    [5, [7], { startDate: '2026-03-01', endDate: '2026-03-10' }],
    [2, [9], { startDate: '2026-02-01', endDate: '2026-02-28' }],
  ]) {
    const guard = await openPhone(buildGuardProfile(number));
    await insertSampleRecords(
      guard,
      distancesKm.map(distanceKm =>
        buildTestRecord('tourDiary', { distanceKm }),
      ),
    );
    await receiveStaffFile(
      officer,
      await sendTestStaffFile(guard, { dateRange }),
    );
  }
  const selection = { type: 'tourDiary', source: 'staff' };
  const report = readPrintedHtml(
    (await generateTestReport(officer, selection)).files[0],
  );
  expect(report.getRows('Totals by person').slice(1)).toEqual([
    'Guard 1 | G-1 | 01/03/2026 – 31/03/2026 | 1 | – | 2 | 0.3',
    'Guard 2 | G-2 | Not sent | – | – | – | –',
    'Guard 5 | G-5 | 01/03/2026 – 10/03/2026 | 1 | – | 1 | 7',
    'Total | – | – | 2 | – | 3 | 7.3',
  ]);
  expect(report.getRows('Totals by beat').slice(1)).toEqual([
    'Beat 1 | Sasan | 2 | – | 3 | 7.3',
  ]);
  expect(report.html).not.toContain('No entry');

  const { files } = await generateTestReport(officer, selection, {
    format: 'xlsx',
  });
  const [records, people, beats] = Object.values(
    read(readFileSync(files[0].path)).Sheets,
  ).map(sheet => utils.sheet_to_json(sheet));
  expect(records.map(row => row['Staff ID'])).toEqual(['G-1', 'G-1', 'G-5']);
  expect(people.map(row => row['Distance (km)'])).toEqual([0.3, 0, 7, 7.3]);
  expect(beats[0]).toMatchObject({ Beat: 'Beat 1', 'Days on tour': 2 });
});
