import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { loadProfile } from '../../repositories/profile/profileRepository';
import { defineQuery } from '../useDatabaseQuery';

export const getProfileQuery = defineQuery('profile', loadProfile);

export function useProfile() {
  return useQuery(getProfileQuery(useServices().database));
}
