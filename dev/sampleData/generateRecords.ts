import { v4 as createUuid } from 'uuid';
import { roundNumber } from '../../src/domain/numbers';
import {
  COMPENSATION_STATUSES,
  LIVESTOCK_TYPES,
} from '../../src/domain/records/livestockKill';
import {
  getDefinition,
  parseRecord,
  type FieldRecord,
  type RecordType,
} from '../../src/domain/records/record';
import { EVIDENCE_KINDS } from '../../src/domain/records/sighting';
import { getLocalDate, toDateTime } from '../../src/domain/time/dateTime';
import { createRandom, type Random } from './random';
import { createSampleText } from './sampleText';

const TYPE_CYCLE: RecordType[] = [
  'tree',
  'tourDiary',
  'sighting',
  'livestockKill',
  'rescue',
  'tree',
  'sighting',
  'tree',
  'tourDiary',
  'tree',
];
const MS_PER_DAY = 86400000;
const MAX_SPAN_DAYS = 3650;

function createFields(type: RecordType, dateTime: string, random: Random) {
  const { getFraction, getInteger, pickItem } = random;
  const text = createSampleText(random);
  const location = {
    lat: roundNumber(21.1243 + (getFraction() - getFraction()) * 0.2, 6),
    lng: roundNumber(70.8242 + (getFraction() - getFraction()) * 0.3, 6),
    accuracyM: getInteger(3, 20),
    source: 'gps',
  };
  const shared = { observedAt: dateTime, location, notes: text.createNotes() };
  switch (type) {
    case 'tree': {
      const girthCm = getInteger(30, 320);
      return {
        ...shared,
        species: text.pickSpecies('tree'),
        girthCm,
        heightM: roundNumber(4 + girthCm / 16, 1),
        condition: pickItem(['healthy', 'healthy', 'damaged', 'dead']),
        compartment: String(getInteger(1, 40)),
        treeNumber: String(getInteger(1, 9999)),
      };
    }
    case 'tourDiary':
      return {
        date: getLocalDate(dateTime),
        startTime: `0${getInteger(6, 9)}:00`,
        endTime: `${getInteger(11, 18)}:30`,
        fromPlace: text.pickPlace(),
        toPlace: text.pickPlace(),
        mode: pickItem(['foot', 'vehicle']),
        distanceKm: getInteger(2, 24),
        purpose: text.pickPurpose(),
        workDone: shared.notes,
        location,
      };
    case 'sighting':
      return {
        ...shared,
        species: text.pickSpecies('animal'),
        count: getInteger(1, 8),
        evidence: pickItem(['direct', 'direct', ...EVIDENCE_KINDS]),
      };
    case 'livestockKill':
      return {
        ...shared,
        ownerName: `Owner ${getInteger(1, 500)}`,
        village: text.pickPlace(),
        livestockType: pickItem(LIVESTOCK_TYPES),
        number: getInteger(1, 3),
        suspectedPredator: text.pickSpecies('animal', true),
        verified: getFraction() < 0.7,
        compensationStatus: pickItem(COMPENSATION_STATUSES),
      };
    case 'rescue': {
      const action = pickItem([
        null,
        'shifted_to_centre',
        'treated_released',
        'treated_released',
        'died',
      ]);
      return {
        ...shared,
        rescuedAt: dateTime,
        species: text.pickSpecies('animal'),
        reason: pickItem(['injured', 'well_fall', 'trapped']),
        action,
        releasedAt: action === 'treated_released' ? dateTime : null,
      };
    }
  }
}

/** Returns valid records in Gir, oldest first, over one day for each record or at most ten years. */
export function generateRecords(
  recordCount: number,
  seed: number,
  endDate = new Date(),
): FieldRecord[] {
  const random = createRandom(seed);
  const intervalMs =
    (Math.min(recordCount, MAX_SPAN_DAYS) * MS_PER_DAY) / recordCount;
  return Array.from({ length: recordCount }, (_, index) => {
    const type = TYPE_CYCLE[index % TYPE_CYCLE.length] ?? 'tree';
    const dateTime = toDateTime(
      new Date(
        endDate.getTime() -
          (recordCount - index - random.getFraction()) * intervalMs,
      ),
    );
    const id = createUuid({
      random: Uint8Array.from({ length: 16 }, () => random.getInteger(0, 255)),
    });
    const record = parseRecord(type, {
      ...createFields(type, dateTime, random),
      id,
      createdAt: dateTime,
      updatedAt: dateTime,
    });
    return Object.assign(record, getDefinition(type).deriveValues?.(record));
  });
}
