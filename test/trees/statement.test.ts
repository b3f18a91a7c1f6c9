import { basename } from 'node:path';
import { loadTallyDetails } from '../../src/repositories/trees/tallyRepository';
import { undoChange } from '../../src/services/storage/undo';
import {
  deleteTally,
  saveTallyHeading,
} from '../../src/usecases/trees/changeTally';
import {
  applyCurrentMethods,
  deleteVolumeTable,
  saveFormFactor,
  saveVolumeTable,
} from '../../src/usecases/trees/changeVolumeMethods';
import {
  createTestArchive,
  mergeTestArchive,
  restoreTestArchive,
} from '../support/backupFixtures';
import { openTestServices } from '../support/openTestServices';
import { saveTestRecord } from '../support/recordFixtures';
import {
  generateTestReport,
  insertTestRecords,
  readPrintedHtml,
} from '../support/reportFixtures';

let services;
beforeEach(async () => {
  services = await openTestServices();
  const trees = [
    ['Teak', 100, 10],
    ['સાગ', 50, 8],
    ['Neem', 80, 10],
  ].map(([species, girthCm, heightM], index) => ({
    species,
    girthCm,
    heightM,
    treeNumber: `A-${index + 1}`,
    compartment: 'C-20',
    tallyId: 'a',
  }));
  await insertTestRecords(services, 'tree', [...trees, { tallyId: 'b' }, {}]);
});

function addTable(species, rows) {
  const classes = rows.map(([minGirthCm, maxGirthCm, volumeM3]) => ({
    minGirthCm,
    maxGirthCm,
    volumeM3,
  }));
  return saveVolumeTable(services, {
    id: species,
    species,
    source: 'Plan, p. 12',
    classes,
  });
}

async function printStatement(phone = services) {
  const { files } = await generateTestReport(
    phone,
    { type: 'tree', tallyId: 'a' },
    { omitsCoordinates: true },
  );
  const { html, getRows, sections } = readPrintedHtml(files[0]);
  const treeRows = sections
    .flatMap(({ rows }) => rows)
    .filter(row => /^\d+ \|/.test(row));
  return { html, treeRows, totalRows: getRows('Totals by species') };
}

it('prints the heading once, and labels an estimate as not for valuation', async () => {
  await saveTallyHeading(services, {
    heading: {
      id: 'a',
      village: 'Talala',
      surveyNumber: '45/2',
      applicant: 'A <b> & Sons',
    },
  });
  const { html, treeRows, totalRows } = await printStatement();
  for (const text of ['C-20', 'Talala', '45/2', 'Sons']) {
    expect(html.split(text)).toHaveLength(2);
  }
  expect(html).not.toContain('A <b>');
  expect(html).toContain(
    'not for valuation: basal area × height × form factor 0.42',
  );
  expect(treeRows).toEqual([
    '1 | A-1 | Teak | 100 | 10 | Healthy | 0.334 | Rough estimate',
    '2 | A-2 | Teak | 50 | 8 | Healthy | 0.067 | Rough estimate',
    '3 | A-3 | Neem | 80 | 10 | Healthy | 0.214 | Rough estimate',
  ]);
  expect(totalRows).toEqual([
    'Species | Total trees | Rough estimate of volume (m³)',
    'Neem / Azadirachta indica | 1 | 0.214',
    'Teak / Tectona grandis | 2 | 0.401',
    'Total | 3 | 0.615',
  ]);
});

it('names the source, and no estimate, when the tables cover every tree', async () => {
  await addTable('Teak', [
    [30, 60, 0.08],
    [60, 120, 0.45],
  ]);
  await addTable('Neem', [[60, 90, 0.2]]);
  const { html, totalRows } = await printStatement();
  expect(html).toContain('Plan, p. 12 (Teak, Neem)');
  expect(html).not.toMatch(/estimate/i);
  expect(totalRows.at(-1)).toBe('Total | 3 | 0.730');
});

it('keeps the two methods apart, and says that the total mixes them', async () => {
  await addTable('Teak', [[30, 60, 0.08]]);
  await saveFormFactor(services, 0.5);
  const { html, treeRows, totalRows } = await printStatement();
  expect(html).toContain('The total mixes two methods');
  expect(html).toContain('form factor 0.5.');
  expect(treeRows[1]).toContain('0.080 | Volume table');
  expect(totalRows.slice(1)).toEqual([
    'Neem / Azadirachta indica | 1 | – | 0.255 | 0.255',
    'Teak / Tectona grandis | 2 | 0.080 | 0.398 | 0.478',
    'Total | 3 | 0.080 | 0.653 | 0.733',
  ]);
});

it('gives each tree its compartment when the tally has several', async () => {
  await saveTestRecord(services, 'tree', { tallyId: 'a', compartment: 'C-21' });
  const { html, treeRows } = await printStatement();
  expect(html).toContain('C-20, C-21');
  expect(treeRows.map(row => row.split(' | ')[1])).toEqual([
    'C-20',
    'C-20',
    'C-20',
    'C-21',
  ]);
});

it('does not print a tree without a compartment under that of the others', async () => {
  await saveTestRecord(services, 'tree', { tallyId: 'a', compartment: null });
  const { treeRows } = await printStatement();
  expect(treeRows.filter(row => row.includes('C-20'))).toHaveLength(3);
  expect(treeRows).toHaveLength(4);
});

it.each([true, false])(
  'applies omitsCoordinates=%s to coordinates in the heading and the file name',
  async omitsCoordinates => {
    await saveTallyHeading(services, {
      heading: {
        id: 'a',
        applicant: '21.1777, 70.8777',
        village: 'https://maps.app.goo.gl/x1777',
        surveyNumber: '21/2, 70/1',
      },
    });
    const { files } = await generateTestReport(
      services,
      { type: 'tree', tallyId: 'a' },
      { omitsCoordinates },
    );
    const { html } = readPrintedHtml(files[0]);
    for (const text of [html, basename(files[0].path)]) {
      expect(/[.x-]1777/.test(text)).toBe(!omitsCoordinates);
    }
    expect(html).toContain('21/2, 70/1');
  },
);

describe('a tally that has had a statement', () => {
  let signedHtml;
  beforeEach(async () => {
    await addTable('Teak', [[30, 60, 0.08]]);
    signedHtml = (await printStatement()).html;
  });

  const loadCurrentVolume = async () =>
    (await loadTallyDetails(services.database, 'a')).currentTotals?.total
      .volumeM3;

  it.each([
    ['another form factor', () => saveFormFactor(services, 0.5), 0.733],
    ['a changed table', () => addTable('Teak', [[30, 60, 0.1]]), 0.648],
    ['a new table', () => addTable('Neem', [[60, 90, 0.2]]), 0.614],
    ['a deleted table', () => deleteVolumeTable(services, 'Teak'), 0.615],
  ])(
    'reprints unchanged after %s, until the user applies it',
    async (_name, changeMethods, expectedVolume) => {
      await changeMethods();
      expect((await printStatement()).html).toBe(signedHtml);
      expect(await loadCurrentVolume()).toBeCloseTo(expectedVolume, 6);

      const undoId = await applyCurrentMethods(services, 'a');
      expect((await printStatement()).totalRows.at(-1)).toContain(
        `| ${expectedVolume}`,
      );
      expect(await loadCurrentVolume()).toBeUndefined();
      await undoChange(services, undoId);
      expect((await printStatement()).html).toBe(signedHtml);
    },
  );

  it('offers no change that leaves its volumes as they are, and holds back no other tally', async () => {
    await addTable('Teak', [
      [30, 60, 0.08],
      [300, null, 7],
    ]);
    expect(await loadCurrentVolume()).toBeUndefined();
    expect(
      (await loadTallyDetails(services.database, 'b')).totals.total.volumeM3,
    ).toBe(7);
  });

  it('keeps its methods through a deletion with Undo, a restore and a merge', async () => {
    await saveFormFactor(services, 0.5);
    await undoChange(services, await deleteTally(services, 'a'));
    const archivePath = await createTestArchive(services);
    const [restoredPhone, mergedPhone] = [
      await openTestServices(),
      await openTestServices(),
    ];
    await restoreTestArchive(restoredPhone, archivePath);
    await insertTestRecords(mergedPhone, 'sighting', [{}]);
    await saveFormFactor(mergedPhone, 0.3);
    await mergeTestArchive(mergedPhone, archivePath);
    for (const phone of [restoredPhone, mergedPhone]) {
      expect((await printStatement(phone)).html).toBe(signedHtml);
    }

    await applyCurrentMethods(restoredPhone, 'a');
    await mergeTestArchive(services, await createTestArchive(restoredPhone));
    expect((await printStatement()).html).toContain('form factor 0.5.');
  });
});
