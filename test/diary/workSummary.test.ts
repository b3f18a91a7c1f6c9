import { mergeWorkSummary } from '../../src/domain/diary/summarizeWork';
import { createI18n } from '../../src/i18n/createI18n';
import {
  listDiaryEntries,
  listTourRecords,
} from '../../src/repositories/diary/diaryRepository';
import { saveDiaryEntry } from '../../src/usecases/diary/saveDiaryEntry';
import { openTestServices } from '../support/openTestServices';
import { buildTestRecord, saveTestRecord } from '../support/recordFixtures';

const [english, gujarati] = ['en', 'gu'].map(language => ({
  t: createI18n(language).t,
  language,
  girthUnit: 'cm',
}));
const leopard = buildTestRecord('sighting', {});
const sambar = buildTestRecord('sighting', { species: 'Sambar' });
const teak = buildTestRecord('tree', { species: 'Teak' });
const LEOPARD_ITEM = 'Leopard × 1 (Direct sighting)';
const SAMBAR_ITEM = 'Sambar × 1 (Direct sighting)';

describe('adding the records again', () => {
  const others = [
    buildTestRecord('rescue', {}),
    buildTestRecord('livestockKill', {}),
  ];
  const goats = buildTestRecord('livestockKill', {
    ownerName: 'Owner 1',
    village: 'Talala',
    livestockType: 'goat',
    number: 3,
  });
  const claims = [
    goats,
    {
      ...goats,
      id: 'claim2',
      incidentId: goats.id,
      ownerName: 'Owner 2',
      livestockType: 'cow',
      number: 1,
    },
  ];

  it('counts the claims of one incident as one kill', () => {
    expect(mergeWorkSummary('', claims, english)).toBe(
      'Livestock kills (1): Goat × 3, Cow × 1 (Owner 1, Owner 2, Talala)',
    );
  });

  it.each([
    ['an added claim', [goats], claims],
    ['a removed claim', claims, [goats]],
    ['a new record', [leopard, teak], [leopard, sambar, teak, teak]],
    ['a corrected record', [leopard], [{ ...leopard, count: 2 }]],
    ['a deleted record', [leopard, sambar, teak], [sambar]],
    ['more than ten records', Array(11).fill(leopard), Array(13).fill(leopard)],
    ['a second rescue and kill', others, [...others, others[0], goats]],
  ])('lists each once after %s, in either language', (_, earlier, later) => {
    const expectedText = mergeWorkSummary('Fire line', later, english);
    for (const context of [english, gujarati]) {
      const text = mergeWorkSummary('Fire line', earlier, context);
      expect(mergeWorkSummary(text, later, english)).toBe(expectedText);
    }
    expect(mergeWorkSummary(expectedText, later, english)).toBe(expectedText);
  });

  it.each([
    [' at the well', `${LEOPARD_ITEM} at the well; ${SAMBAR_ITEM}`],
    [' (limping)', `${LEOPARD_ITEM} (limping); ${SAMBAR_ITEM}`],
    ['; told RFO (phone)', `${LEOPARD_ITEM}; ${SAMBAR_ITEM}; told RFO (phone)`],
    ['\nFire line', `${LEOPARD_ITEM}; ${SAMBAR_ITEM}\nFire line`],
  ])('keeps the typed addition %j', (addition, expectedItems) => {
    const text = `Sightings (1): ${LEOPARD_ITEM}${addition}`;
    expect(mergeWorkSummary(text, [leopard, sambar], english)).toBe(
      `Sightings (2): ${expectedItems}`,
    );
  });
});

describe('several tours', () => {
  const TOURS = {
    night: {
      date: '2026-03-09',
      startTime: '22:00',
      endTime: '04:00',
      endsNextDay: true,
    },
    morning: { date: '2026-03-10', startTime: '08:00', endTime: '12:00' },
    evening: { date: '2026-03-10', startTime: '16:00', endTime: '19:00' },
  };

  it.each([
    ['night', 'morning', 'evening'],
    ['morning', 'evening', 'night'],
  ])('list each record once when written as %s, %s, %s', async (...ids) => {
    const services = await openTestServices();
    await saveTestRecord(services, 'rescue', {
      rescuedAt: '2026-03-10T00:40:00+05:30',
    });
    for (const [time, species] of [
      ['13:00', 'Leopard'],
      ['19:00', 'Sambar'],
    ]) {
      const observedAt = `2026-03-10T${time}:30+05:30`;
      await saveTestRecord(services, 'sighting', { observedAt, species });
    }
    for (const id of ids) {
      const tour = { ...buildTestRecord('tourDiary', TOURS[id]), id };
      const records = await listTourRecords(services.database, tour);
      const fields = {
        ...tour,
        workDone: mergeWorkSummary(id, records, english),
      };
      await saveDiaryEntry(
        services,
        { id, type: 'tourDiary', fields },
        english,
      );
    }
    const entries = await listDiaryEntries(
      services.database,
      '2026-03-09',
      '2026-03-10',
    );
    expect(entries.map(({ workDone }) => workDone).sort()).toEqual([
      `evening\nSightings (1): ${SAMBAR_ITEM}`,
      `morning\nSightings (1): ${LEOPARD_ITEM}`,
      'night\nRescues (1): Leopard (Fell into a well)',
    ]);
  });
});
