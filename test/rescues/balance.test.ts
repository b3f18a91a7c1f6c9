import { SAMPLE_PROFILE } from '../../dev/sampleData/insertSampleRecords';
import { createRandom } from '../../dev/sampleData/random';
import { RESCUE_STATUSES } from '../../src/domain/records/rescue';
import { ACTIVE_RESCUE_STATUSES } from '../../src/domain/rescues/rescueStatus';
import { getPresetDateRange } from '../../src/domain/time/dateRange';
import { toDateTime } from '../../src/domain/time/dateTime';
import { selectRecords } from '../../src/repositories/records/recordRepository';
import { saveProfile } from '../../src/usecases/profile/saveProfile';
import { updateRecord } from '../../src/usecases/records/saveRecord';
import { setClock } from '../support/followUpFixtures';
import { openTestServices } from '../support/openTestServices';
import { saveTestRecord } from '../support/recordFixtures';
import { generateTestReport, readPrintedHtml } from '../support/reportFixtures';

const MONTHS = ['2026-10', '2026-11', '2026-12', '2027-01', '2027-02'];

let services;
beforeEach(async () => {
  services = await openTestServices();
  await saveProfile(services, { details: SAMPLE_PROFILE });
});
afterEach(() => jest.useRealTimers());

function getMonthRange(month) {
  return getPresetDateRange('thisMonth', new Date(`${month}-15`));
}

async function printMonth(month) {
  const { files } = await generateTestReport(services, {
    type: 'rescue',
    dateRange: getMonthRange(month),
  });
  return readPrintedHtml(files[0]);
}

function saveRescueNow(fields) {
  return saveTestRecord(services, 'rescue', {
    rescuedAt: toDateTime(new Date()),
    ...fields,
  });
}

it.each([
  [
    'released',
    /Released \(08\/01\/2027, 12:00\) \| Released$/,
    '2 | – | 2 | – | – | –',
  ],
  ['died', /Died \(08\/01\/2027, 12:00\) \| Died$/, '2 | – | – | 2 | – | –'],
])(
  'lists an animal that is %s in January as in care in December',
  async (status, expectedRow, expectedBalance) => {
    setClock('2026-11-20');
    const { id: recordId } = await saveRescueNow({
      action: 'shifted_to_centre',
      animalCount: 2,
    });
    setClock('2027-01-08');
    await updateRecord(services, { recordId, fields: { status } });
    const december = await printMonth('2026-12');
    expect(december.getRows('Earlier rescues')[1]).toMatch(/Leopard.*In care$/);
    expect(december.getRows('Balance')[1]).toBe(
      'Leopard | 2 | – | – | – | – | 2',
    );
    const january = await printMonth('2027-01');
    expect(january.getRows('Earlier rescues')[1]).toMatch(expectedRow);
    expect(january.getRows('Balance')[1]).toBe(`Leopard | ${expectedBalance}`);
    await expect(printMonth('2027-02')).rejects.toMatchObject({
      code: 'reportEmpty',
    });
  },
);

/** Saves a rescue, and gives some saved ones a later event. Leaving `died` would be a correction. */
async function simulateDay({ pickItem, getInteger }) {
  await saveRescueNow({
    species: pickItem(['Leopard', 'Chital']),
    animalCount: pickItem([null, 2, 5]),
    action: pickItem([
      null,
      'other',
      'treated_released',
      'shifted_to_centre',
      'died',
    ]),
  });
  for (let count = getInteger(0, 4); count > 0; count--) {
    const { id, action } = pickItem(
      await selectRecords(services.database, 'ORDER BY row_id'),
    );
    const status = pickItem(
      action === 'died' ? ['open', 'closed'] : RESCUE_STATUSES,
    );
    await updateRecord(services, { recordId: id, fields: { status } });
  }
}

it.each([1, 2, 3, 4])(
  'balances every month, and never changes a past one, with seed %i',
  async seed => {
    const random = createRandom(seed);
    const printedHtml = [];
    let expectedBroughtForward = 0;
    for (const month of MONTHS) {
      const { startDate, endDate } = getMonthRange(month);
      for (const date of [startDate, `${month}-09`, `${month}-17`, endDate]) {
        setClock(date);
        await simulateDay(random);
      }
      const { html, getRows } = await printMonth(month);
      const [
        ,
        broughtForward,
        admitted,
        released,
        died,
        closed,
        carriedForward,
      ] = getRows('Balance')
        .at(-1)
        .split(' | ')
        .map(cell => Number(cell) || 0);
      const activeCount = (await selectRecords(services.database, ''))
        .filter(({ status }) => ACTIVE_RESCUE_STATUSES.includes(status))
        .reduce((sum, { animalCount }) => sum + (animalCount ?? 1), 0);
      expect(broughtForward + admitted - released - died - closed).toBe(
        carriedForward,
      );
      expect([broughtForward, carriedForward]).toEqual([
        expectedBroughtForward,
        activeCount,
      ]);
      expectedBroughtForward = carriedForward;
      printedHtml.push(html);
    }
    for (const [index, month] of MONTHS.entries()) {
      expect((await printMonth(month)).html.split('<tr')).toEqual(
        printedHtml[index].split('<tr'),
      );
    }
  },
);
