import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { getBackupStatusQuery } from '../home/homeQueries';

export function useBackupStatus() {
  return useQuery(getBackupStatusQuery(useServices().database)).data;
}
