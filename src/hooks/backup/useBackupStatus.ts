import { useServices } from '../../context/ServicesContext';
import { loadBackupStatus } from '../../repositories/backup/backupRepository';
import { defineQuery } from '../useDatabaseQuery';
import { useFocusedQuery } from '../useFocusedQuery';

export const getBackupStatusQuery = defineQuery(
  'backupStatus',
  loadBackupStatus,
);

export function useBackupStatus() {
  return useFocusedQuery(getBackupStatusQuery(useServices().database)).data;
}
