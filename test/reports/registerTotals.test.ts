import { openTestServices } from '../support/openTestServices';
import {
  generateTestReport,
  insertTestRecords,
  readPrintedHtml,
} from '../support/reportFixtures';

async function printRegister(selection, fieldSets, options) {
  const services = await openTestServices();
  await insertTestRecords(services, selection.type, fieldSets);
  const { files } = await generateTestReport(services, selection, options);
  return readPrintedHtml(files[0]);
}

describe('tour diary', () => {
  const leave = { isLeave: true, startTime: '00:00', endTime: '00:00' };
  const entries = [
    {
      date: '2026-03-02',
      startTime: '14:00',
      endTime: '15:45',
      distanceKm: 0.2,
      nightHaltPlace: 'Dedakadi',
    },
    {
      date: '2026-03-02',
      startTime: '08:00',
      endTime: '12:30',
      distanceKm: 0.1,
      nightHaltPlace: 'Dedakadi',
    },
    {
      date: '2026-03-08',
      startTime: '22:00',
      endTime: '04:00',
      endsNextDay: true,
      mode: 'vehicle',
      distanceKm: 42.5,
      isHolidayDuty: true,
    },
    { date: '2026-03-09', ...leave },
    { date: '2026-03-31', startTime: '09:00', endTime: '09:50' },
    { date: '2026-02-28', distanceKm: 500 },
    { date: '2026-04-01', distanceKm: 500 },
  ];

  it('counts distinct days, and sums hours and distance by mode', async () => {
    const { getRows } = await printRegister({ type: 'tourDiary' }, entries);
    expect(getRows('Totals')).toEqual([
      'Days on tour / 3 | Days at headquarters / 0 | Weekly offs and holidays / 0 | Days of leave / 1',
      'Night halts / 1 | Days of holiday duty / 1 | Tours with no km / 1 | Days with no entry / 27',
    ]);
    // On foot: 1:45 + 4:30 + 0:50.
    expect(getRows('Hours and distance').slice(1)).toEqual([
      'On foot | 3 | 7 h 5 min | 0.3',
      'Vehicle | 1 | 6 h 0 min | 42.5',
      'Total | 4 | 13 h 5 min | 42.8',
    ]);
  });

  it('lists the entries oldest first, and a leave day without a journey', async () => {
    const { sections } = await printRegister({ type: 'tourDiary' }, entries);
    expect(sections[1].rows.filter(row => /^\d/.test(row))).toEqual([
      '1 | 02/03/2026 / Monday | Sasan / 08:00 | Dedakadi / 12:30 | On foot | 0.1 | Dedakadi | Patrolling',
      '2 | 02/03/2026 / Monday | Sasan / 14:00 | Dedakadi / 15:45 | On foot | 0.2 | Dedakadi | Patrolling',
      '3 | 08/03/2026 / Sunday / Holiday duty | Sasan / 22:00 | Dedakadi / 04:00 / (next day) | Vehicle | 42.5 | – | Patrolling',
      '4 | 09/03/2026 / Monday | – | – | – | – | – | Leave',
      '5 | 31/03/2026 / Tuesday | Sasan / 09:00 | Dedakadi / 09:50 | On foot | – | – | Patrolling',
    ]);
  });
});

describe('trees', () => {
  const trees = [
    { species: 'Teak', girthCm: 30 },
    { species: 'સાગ', girthCm: 30.5 },
    { species: ' tectona  GRANDIS', girthCm: 60 },
    { species: 'Teek', girthCm: 100 },
  ];

  it('adds all names of a species together, in classes that include their upper limit', async () => {
    const { getRows } = await printRegister({ type: 'tree' }, trees);
    // Teak: (0.09 + 0.093025 + 0.36) / 4π = 0.04321.
    expect(getRows('Abstract')).toEqual([
      'Species | 0–30 | 30–60 | 90–120 | Total trees | Basal area (sq m)',
      'Teak / Tectona grandis | 1 | 2 | – | 3 | 0.0432',
      'Teek | – | – | 1 | 1 | 0.0796',
      'Total | 1 | 2 | 1 | 4 | 0.1228',
    ]);
  });

  it('prints the abstract alone, in 15 cm classes', async () => {
    const { html, getRows } = await printRegister({ type: 'tree' }, trees, {
      isAbstractOnly: true,
      girthClassWidthCm: 15,
    });
    expect(getRows('Abstract')[0]).toContain('15–30 | 30–45 | 45–60 | 90–105');
    expect(getRows('Abstract').at(-1)).toBe(
      'Total | 1 | 1 | 1 | 1 | 4 | 0.1228',
    );
    expect(html).not.toContain('Diameter');
  });

  it('continues classes that do not fit across the page in another table', async () => {
    const { getRows } = await printRegister(
      { type: 'tree' },
      Array.from({ length: 13 }, (_, index) => ({ girthCm: 30 * (index + 1) })),
    );
    expect(getRows('Abstract:').at(-1)).toBe(
      `Teak / Tectona grandis${' | 1'.repeat(7)}`,
    );
    // 0.09 × (1² + … + 13²) / 4π = 73.71 / 4π.
    expect(getRows('Abstract, continued').at(-1)).toBe(
      `Teak / Tectona grandis${' | 1'.repeat(6)} | 13 | 5.8657`,
    );
  });

  it.each([
    ['cm', 'Girth (cm) | Diameter (cm)', 'Teak | 314 | 99.9 | 20'],
    ['m', 'Girth (m) | Diameter (m)', 'Teak | 3.14 | 0.999 | 20'],
  ])(
    'lists girth and diameter in %s',
    async (girthUnit, expectedHeadings, expectedCells) => {
      const { sections } = await printRegister({ type: 'tree' }, [{}], {
        girthUnit,
      });
      expect(sections[1].rows[0]).toContain(expectedHeadings);
      expect(sections[1].rows[1]).toContain(expectedCells);
    },
  );

  it('names species in the language of the report', async () => {
    const { getRows } = await printRegister({ type: 'tree' }, trees, {
      language: 'gu',
    });
    expect(getRows('તારીજ')).toContain(
      'સાગ / Tectona grandis | 1 | 2 | – | 3 | 0.0432',
    );
  });
});

it('keeps direct sightings apart from other evidence', async () => {
  const { getRows } = await printRegister({ type: 'sighting' }, [
    { species: 'Leopard', count: 3, adults: 1, young: 2, femaleCount: 1 },
    {
      species: 'દીપડો',
      count: 2,
      adults: 1,
      subAdults: 1,
      maleCount: 1,
      femaleCount: 1,
    },
    { species: 'Leopard', count: 7, adults: 7, evidence: 'pugmark' },
    { species: 'સિંહ', count: 4, evidence: 'camera_trap' },
    { species: 'Asiatic lion', count: 1, evidence: 'pugmark' },
  ]);
  expect(getRows('Direct sightings')).toEqual([
    'Species | Sightings | Animals seen | Adults | Sub-adults | Young | Males | Females',
    'Leopard | 2 | 5 | 2 | 1 | 2 | 1 | 2',
  ]);
  expect(getRows('Other evidence')).toEqual([
    'Species | Pugmark | Scat | Call | Camera trap | Other | Total records',
    'Asiatic lion | 1 | – | – | 1 | – | 2',
    'Leopard | 1 | – | – | – | – | 1',
    'Total | 2 | – | – | 1 | – | 3',
  ]);
});

describe('livestock kills', () => {
  const kills = [
    {
      ownerName: 'Owner 1',
      number: 1,
      suspectedPredator: 'સિંહ',
      compensationStatus: 'paid',
      claimAmountInr: 50000,
      paidAmountInr: 30000,
    },
    {
      ownerName: 'Owner 2',
      number: 2,
      suspectedPredator: 'Asiatic lion',
      compensationStatus: 'applied',
      claimAmountInr: 100000,
      claimNumber: 'C-7',
    },
    { ownerName: 'Owner 3', number: 5, livestockType: 'goat' },
    {
      ownerName: 'Owner 4',
      number: 1,
      livestockType: 'goat',
      suspectedPredator: 'Leopard',
      compensationStatus: 'rejected',
    },
  ];

  it('totals by livestock type, predator and status', async () => {
    const { getRows } = await printRegister({ type: 'livestockKill' }, kills);
    const expectedTotal = 'Total | 4 | 9 | 1,50,000 | 30,000';
    expect(getRows('Totals by livestock').slice(1)).toEqual([
      'Cow | 2 | 3 | 1,50,000 | 30,000',
      'Goat | 2 | 6 | – | –',
      expectedTotal,
    ]);
    expect(getRows('Totals by predator').slice(1)).toEqual([
      'Asiatic lion | 2 | 3 | 1,50,000 | 30,000',
      'Leopard | 1 | 1 | – | –',
      'Not recorded | 1 | 5 | – | –',
      expectedTotal,
    ]);
    expect(getRows('Totals by compensation').slice(1)).toEqual([
      'Not applied | 1 | 5 | – | –',
      'Applied | 1 | 2 | 1,00,000 | –',
      'Paid | 1 | 1 | 50,000 | 30,000',
      'Rejected | 1 | 1 | – | –',
      expectedTotal,
    ]);
  });

  it('applies a status filter to the list and the totals, and then has no pending claims', async () => {
    const { html, getRows } = await printRegister(
      { type: 'livestockKill', statuses: ['paid'] },
      kills,
    );
    expect(html).toContain('Status: Paid');
    expect(html).not.toContain('Pending claims');
    expect(html.match(/Owner \d/g)).toEqual(['Owner 1']);
    expect(getRows('Totals by predator').slice(1)).toEqual([
      'Asiatic lion | 1 | 1 | 50,000 | 30,000',
    ]);
  });
});

describe('rescues', () => {
  const createRelease = (date, status = 'released') => ({
    action: 'treated_released',
    releasedAt: `${date}T00:10:00+05:30`,
    status,
  });
  const inCare = { action: 'shifted_to_centre', status: 'in_care' };
  const earlier = { rescuedAt: '2026-02-10T10:00:00+05:30' };
  const rescues = [
    { ...createRelease('2026-03-12'), animalCount: 3 },
    { ...createRelease('2026-03-12', 'closed'), species: 'દીપડો' },
    { ...inCare, species: 'સિંહ' },
    { action: 'died', status: 'closed', species: 'સિંહ' },
    { status: 'closed' },
    {},
    { ...earlier, ...inCare, species: 'Still in care' },
    { ...earlier, ...createRelease('2026-03-01'), species: 'First day' },
    {
      ...earlier,
      ...createRelease('2026-03-31', 'closed'),
      species: 'Last day',
    },
    { ...earlier, ...createRelease('2026-02-28'), species: 'Released before' },
    { ...earlier, ...createRelease('2026-04-01'), species: 'Released after' },
    { ...earlier, action: 'died', status: 'died', species: 'Died earlier' },
    { rescuedAt: '2026-04-02T10:00:00+05:30', ...inCare, species: 'Later' },
  ];

  it('totals animals by outcome, which closing a record does not change', async () => {
    const { getRows } = await printRegister({ type: 'rescue' }, rescues);
    expect(getRows('Totals by species')).toEqual([
      'Species | Cases | Animals | Open | In care | Released | Died | Closed',
      'Asiatic lion | 2 | 2 | – | 1 | – | 1 | –',
      'Leopard | 4 | 6 | 1 | – | 4 | – | 1',
      'Total | 6 | 8 | 1 | 1 | 4 | 1 | 1',
    ]);
  });

  it('lists earlier rescues that were open or in care at any time in the period', async () => {
    const { getRows } = await printRegister({ type: 'rescue' }, rescues);
    expect(getRows('Earlier rescues').map(row => row.split(' | ')[2])).toEqual([
      'Species',
      'Still in care',
      'First day',
      'Last day',
      'Released after',
    ]);
  });
});
