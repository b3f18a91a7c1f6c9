import { v4 as createUuid } from 'uuid';
import type { FieldRecord } from '../domain/records/record';
import { LEAVE_VALUES } from '../domain/records/tourDiary';
import type { AppServices } from '../services/appServices';
import { saveRecord } from './saveRecord';

/** Saves a tour diary entry that records date (`yyyy-MM-dd`) as a day of leave. */
export function markLeave(
  services: AppServices,
  date: string,
): Promise<FieldRecord> {
  return saveRecord(services, {
    id: createUuid(),
    type: 'tourDiary',
    fields: { ...LEAVE_VALUES, date, isLeave: true },
  });
}
