import type { RescueFields, RescueStatus } from '../records/rescue';

/** The statuses of a rescue that still needs work. */
export const ACTIVE_RESCUE_STATUSES: readonly RescueStatus[] = [
  'open',
  'in_care',
];

/** Each status that an event gives the animal, with that event and its action. */
export const CARE_STAGES = [
  { status: 'in_care', kind: 'shifted', action: 'shifted_to_centre' },
  { status: 'released', kind: 'released', action: 'treated_released' },
  { status: 'died', kind: 'died', action: 'died' },
] as const;

export function findCareStage(status: RescueStatus) {
  return CARE_STAGES.find(stage => stage.status === status);
}

/** `status` is the saved status. */
export function deriveRescueStatus({
  action,
  releasedAt,
  status,
}: Pick<RescueFields, 'action' | 'releasedAt' | 'status'>): RescueStatus {
  if (status === 'closed') {
    return 'closed';
  }
  if (action === 'died') {
    return 'died';
  }
  if (action === 'treated_released' && releasedAt !== null) {
    return 'released';
  }
  if (action === 'shifted_to_centre' || (action && status === 'in_care')) {
    return 'in_care';
  }
  return 'open';
}
