import { loadProfile } from '../repositories/profileRepository';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useProfile() {
  return useDatabaseQuery('profile', loadProfile);
}
