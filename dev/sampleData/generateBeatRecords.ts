import { addDays, differenceInCalendarDays, set } from 'date-fns';
import { v4 as createUuid } from 'uuid';
import { CLAIM_PAPERS } from '../../src/domain/incidents/claimPapers';
import { roundNumber } from '../../src/domain/numbers';
import {
  getDefinition,
  parseRecord,
  type FieldRecord,
  type RecordType,
} from '../../src/domain/records/record';
import { getLocalDate, toDateTime } from '../../src/domain/time/dateTime';
import type { BeatText } from './beatText';
import { createRandom } from './random';

export const BEAT_TALLY_ID = 'beat-tally';

const TALLY_TREE_COUNT = 24;
const CLAIM_DURATION_DAYS = 50;
const CARE_DURATION_DAYS = 30;

/** Returns a guard's records on workDates, which are in ascending order. The last has a tally. */
export function generateBeatRecords(
  workDates: readonly Date[],
  text: BeatText,
): FieldRecord[] {
  const { getFraction, getInteger, pickItem } = createRandom(1);
  const records: FieldRecord[] = [];

  function createLocation(spanDeg = 0.07) {
    return {
      lat: roundNumber(21.1243 + (getFraction() - 0.5) * spanDeg, 6),
      lng: roundNumber(70.8242 + (getFraction() - 0.5) * spanDeg, 6),
      accuracyM: getInteger(3, 12),
      source: 'gps',
    };
  }

  function addRecord(type: RecordType, date: Date, fields: object) {
    const dateTime = toDateTime(date);
    const record = parseRecord(type, {
      id: createUuid(),
      createdAt: dateTime,
      updatedAt: dateTime,
      observedAt: dateTime,
      rescuedAt: dateTime,
      date: getLocalDate(dateTime),
      location: createLocation(),
      ...fields,
    });
    records.push(
      Object.assign(record, getDefinition(type).deriveValues?.(record)),
    );
  }

  function createTourFields() {
    const { place, purpose, workDone } = pickItem(text.tours);
    const isOnFoot = getFraction() < 0.7;
    return {
      startTime: pickItem(['06:15', '06:40', '07:00', '07:20']),
      endTime: pickItem(['11:30', '12:10', '12:45', '13:20']),
      fromPlace: text.beat,
      toPlace: place,
      mode: isOnFoot ? 'foot' : 'vehicle',
      distanceKm: isOnFoot ? getInteger(6, 12) : getInteger(15, 30),
      purpose,
      workDone,
      location: null,
    };
  }

  function createSightingFields() {
    const { species, maxFemaleCount } = pickItem(text.animals);
    const maleCount = getInteger(0, 1);
    const femaleCount = getInteger(1, maxFemaleCount);
    const young = getInteger(0, femaleCount);
    return {
      species,
      maleCount,
      femaleCount,
      young,
      count: maleCount + femaleCount + young,
      evidence: 'direct',
      placeName: pickItem(text.tours).place,
    };
  }

  function createKillFields(date: Date, isPending: boolean) {
    return {
      ownerName: pickItem(text.owners),
      village: pickItem(text.villages),
      livestockType: pickItem(['cow', 'cow', 'buffalo', 'goat']),
      number: pickItem([1, 1, 2]),
      suspectedPredator: pickItem([text.lion, text.lion, text.leopard]),
      verified: true,
      compensationStatus: isPending ? 'applied' : 'paid',
      appliedDate: getLocalDate(toDateTime(addDays(date, 1))),
      decidedDate: isPending
        ? null
        : getLocalDate(toDateTime(addDays(date, CLAIM_DURATION_DAYS))),
      papers: CLAIM_PAPERS.slice(0, isPending ? getInteger(3, 5) : undefined),
    };
  }

  function createRescueFields(date: Date, isInCare: boolean) {
    return {
      ...pickItem(text.rescues),
      action: isInCare ? 'shifted_to_centre' : 'treated_released',
      releasedAt: isInCare ? null : toDateTime(addDays(date, 2)),
    };
  }

  function createTreeFields(treeNumber: number) {
    const girthCm = getInteger(55, 150);
    return {
      species: pickItem(text.trees),
      girthCm,
      heightM: Math.round(girthCm / 16) + getInteger(4, 6),
      condition: getFraction() < 0.85 ? 'healthy' : 'damaged',
      compartment: '15',
      treeNumber: String(treeNumber),
      tallyId: BEAT_TALLY_ID,
      location: createLocation(0.001),
    };
  }

  workDates.forEach((day, index) => {
    const ageDays = differenceInCalendarDays(new Date(), day);
    const date = set(day, { hours: 8, minutes: getInteger(0, 20) });
    addRecord('tourDiary', date, createTourFields());
    if (getFraction() < 0.3) {
      addRecord('sighting', date, createSightingFields());
    }
    if (getFraction() < 0.09) {
      const isPending = ageDays <= CLAIM_DURATION_DAYS;
      addRecord('livestockKill', date, createKillFields(date, isPending));
    }
    if (getFraction() < 0.03) {
      const isInCare = ageDays <= CARE_DURATION_DAYS;
      addRecord('rescue', date, createRescueFields(date, isInCare));
    }
    if (index === workDates.length - 1) {
      for (let number = 1; number <= TALLY_TREE_COUNT; number++) {
        const treeDate = set(day, { hours: 15, minutes: 2 * number });
        addRecord('tree', treeDate, createTreeFields(number));
      }
    }
  });
  return records;
}
