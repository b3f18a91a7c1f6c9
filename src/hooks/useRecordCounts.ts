import { countRecordsByType } from '../repositories/recordRepository';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useRecordCounts() {
  return useDatabaseQuery('recordCounts', countRecordsByType);
}
