import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { getProfileQuery } from '../home/homeQueries';

export function useProfile() {
  return useQuery(getProfileQuery(useServices().database));
}
