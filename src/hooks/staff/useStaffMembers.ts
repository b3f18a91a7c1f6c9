import { listStaffMembers } from '../../repositories/staff/staffMemberRepository';
import { useDatabaseQuery } from '../useDatabaseQuery';

export function useStaffMembers() {
  return useDatabaseQuery('staffMembers', listStaffMembers);
}
