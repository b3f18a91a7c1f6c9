import { loadBackupStatus } from '../../repositories/backupRepository';
import { useDatabaseQuery } from '../useDatabaseQuery';

export function useBackupStatus() {
  return useDatabaseQuery('backupStatus', loadBackupStatus).data;
}
