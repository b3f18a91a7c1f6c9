import { SAMPLE_PROFILE } from '../../dev/sampleData/insertSampleRecords';
import { papersCodec } from '../../src/domain/incidents/claimPapers';
import { saveProfile } from '../../src/usecases/profile/saveProfile';
import { updateRecord } from '../../src/usecases/records/saveRecord';
import { saveTestIncident, setClock } from '../support/followUpFixtures';
import { openTestServices } from '../support/openTestServices';
import { addTestPhoto, saveTestRecord } from '../support/recordFixtures';
import { generateTestReport, readPrintedHtml } from '../support/reportFixtures';

const type = 'livestockKill';

let services;
beforeEach(async () => {
  services = await openTestServices();
  await saveProfile(services, { details: SAMPLE_PROFILE });
  await saveTestIncident(services);
});
afterEach(() => jest.useRealTimers());

async function printReport(selection, options) {
  const { files } = await generateTestReport(
    services,
    { type, ...selection },
    options,
  );
  return readPrintedHtml(files[0]);
}

it('prints the facts, all owners and every signature of an incident, then its photos once', async () => {
  await saveTestIncident(services, { photos: [await addTestPhoto(services)] });
  await updateRecord(services, {
    recordId: 'calf',
    fields: { claimAmountInr: 150000, notes: 'In the shed' },
  });
  const { sections, getRows, html } = await printReport({ recordId: 'calf' });
  expect(getRows('The incident').join(' | ')).toMatch(
    /09:30.*21.124300.*Talala.*Leopard.*Witness 1, Witness 2.*Number killed \/ 4$/,
  );
  expect(getRows('Owners and animals')).toEqual([
    expect.stringMatching(/ \| Signature of owner$/),
    '1 | Owner 1 | Goat | 3 | – | Not applied | – | ',
    '2 | Owner 2 | Calf | 1 | – | Not applied | 1,50,000 | ',
    ' | Notes: In the shed',
  ]);
  expect(sections.at(-2).rows.join(' | ')).toMatch(
    /Witness 1.*Witness 2.*staff member.*Checked by.*Countersigned by/,
  );
  expect(sections.at(-1).title).toBe('Photos');
  expect(html.match(/Photo \d/g)).toEqual(['Photo 1']);
});

it('names a damaged claim in the incident report, and counts it for the screen', async () => {
  await services.database.execute(
    `UPDATE records SET data = json_remove(data, '$.ownerName') WHERE id = 'calf'`,
  );
  const report = await generateTestReport(services, {
    type,
    recordId: 'goats',
  });
  expect(readPrintedHtml(report.files[0]).html).toMatch(/damaged/i);
  expect(report.damagedRecordCount).toBe(1);
});

it('leaves every location out of an incident report on request', async () => {
  await updateRecord(services, {
    recordId: 'calf',
    fields: { notes: 'Dragged to 21.1250, 70.8250' },
  });
  const { html } = await printReport(
    { recordId: 'goats' },
    { omitsCoordinates: true },
  );
  expect(html).toContain('Owner 2');
  expect(html).not.toMatch(/21\.12|70\.82/);
});

it('counts three goats and a calf of two owners as 1 incident, 2 claims and 4 animals', async () => {
  const { getRows, html } = await printReport();
  expect(getRows('Totals')).toEqual([
    'Incidents / 1 | Claims / 2 | Number killed / 4 | Number injured / 0',
  ]);
  expect(getRows('Totals by livestock').slice(1)).toEqual([
    'Calf | 1 | 1 | – | –',
    'Goat | 1 | 3 | – | –',
    'Total | 2 | 4 | – | –',
  ]);
  expect(html.match(/(?<=Incident\s)\w+/g)).toEqual(['1', '1']);
});

it('lists the pending claims up to the end of the period, oldest first, with days and missing papers', async () => {
  const saveKill = (ownerName, date, fields) =>
    saveTestRecord(services, type, {
      ownerName,
      observedAt: `${date}T23:30:00+05:30`,
      ...fields,
    });
  await saveKill('Later', '2026-04-01');
  await saveKill('Paid', '2026-01-05', { compensationStatus: 'paid' });
  await saveKill('Earlier', '2026-02-28', {
    compensationStatus: 'applied',
    appliedDate: '2026-03-02',
    claimNumber: 'C-7',
    claimAmountInr: 100000,
    papers: ['application', 'panchnama', 'bank_passbook'],
  });
  await updateRecord(services, {
    recordId: 'calf',
    fields: { compensationStatus: 'rejected' },
  });
  setClock('2026-04-02');
  const { html, getRows } = await printReport();
  expect(html).toContain('As of 02/04/2026, the day of printing');
  expect(getRows('Pending claims').slice(1)).toEqual([
    '1 | 28/02/2026 / 23:30 | Earlier / Talala | Cow | 1 | Applied / 02/03/2026 / C-7 | 1,00,000 | 33 | Vet’s report, Ownership proof',
    '2 | 10/03/2026 / 09:30 | Owner 1 / Talala | Goat | 3 | Not applied | – | 23 | All',
  ]);
});

it('prints earlier pending claims in the pack of a month with no kill, and makes no file of them alone', async () => {
  const dateRange = { startDate: '2026-04-01', endDate: '2026-04-30' };
  const emptyError = { code: 'reportEmpty' };
  await expect(printReport({ type: 'pack', dateRange })).rejects.toMatchObject(
    emptyError,
  );
  await saveTestRecord(services, 'tourDiary', { date: '2026-04-02' });
  await expect(printReport({ dateRange })).rejects.toMatchObject(emptyError);
  const { html, getRows } = await printReport({ type: 'pack', dateRange });
  expect(html).not.toContain('Totals by predator');
  expect(getRows('Pending claims').slice(1)).toEqual([
    expect.stringContaining('Owner 1'),
    expect.stringContaining('Owner 2'),
  ]);
});

it('reads papers back from their labels in either language, and refuses an unknown one', () => {
  expect(papersCodec.parseInput('પંચનામું, application').value).toEqual([
    'application',
    'panchnama',
  ]);
  expect(papersCodec.parseInput('Panchnama, Receipt').errorCode).toBe(
    'unknownPaper',
  );
});
