import { calculateMedian } from '../numbers';
import {
  calculateLength,
  calculateOffsetM,
  type TrackFix,
  type Vector,
} from './trackFix';

/** The longest that fixes are withheld while the filter waits for a jump to return. */
export const MAX_JUMP_DURATION_MS = 20000;
/** A jump gives one wrong step of each sign, so a median of 9 steps ignores four jumps. */
const VELOCITY_SAMPLE_COUNT = 9;
const MIN_JUMP_M = 20;
const JUMP_ACCURACY_FACTOR = 3;
/** A real step deviates from the predicted one by this speed, plus half of the current speed. */
const SPEED_CHANGE_MPS = 2;
/** A jump that never returns is no travel when it exceeds both values. */
const MIN_RELOCATION_M = 100;
const MIN_RELOCATION_SPEED_MPS = 30;

export interface FilteredFix {
  fix: TrackFix;
  /** True when fix cannot have been reached from the previous one. */
  isRelocated: boolean;
}

interface QueuedFix extends FilteredFix {
  /** The deviation of the step to fix from the predicted step; null when it is plausible. */
  jump: Vector | null;
}

/** Returns the index of the fix whose step cancels the jump at the head of queue, or -1. */
function findReturnIndex(queue: readonly QueuedFix[], jump: Vector): number {
  const maxOffsetM = calculateLength(jump) / 2;
  const offset = { x: 0, y: 0 };
  return queue.findIndex(entry => {
    offset.x += entry.jump?.x ?? 0;
    offset.y += entry.jump?.y ?? 0;
    return calculateLength(offset) < maxOffsetM;
  });
}

/** Removes the fixes between a jump, as a reflected signal causes, and the step that undoes it. */
export function createJumpFilter(): (fix: TrackFix) => FilteredFix[] {
  const queue: QueuedFix[] = [];
  const velocities = Array<Vector>(VELOCITY_SAMPLE_COUNT).fill({ x: 0, y: 0 });
  let previousFix: TrackFix | undefined;

  function classifyStep(origin: TrackFix, fix: TrackFix): QueuedFix {
    const durationS = (fix.timestampMs - origin.timestampMs) / 1000;
    const step = calculateOffsetM(origin, fix);
    const velocity = {
      x: calculateMedian(velocities.map(({ x }) => x)),
      y: calculateMedian(velocities.map(({ y }) => y)),
    };
    velocities.shift();
    velocities.push({ x: step.x / durationS, y: step.y / durationS });
    const deviation = {
      x: step.x - velocity.x * durationS,
      y: step.y - velocity.y * durationS,
    };
    const deviationM = calculateLength(deviation);
    const accuracyM = Math.min(origin.accuracyM, fix.accuracyM);
    const toleranceM =
      Math.max(MIN_JUMP_M, JUMP_ACCURACY_FACTOR * accuracyM) +
      (SPEED_CHANGE_MPS + calculateLength(velocity) / 2) * durationS;
    return {
      fix,
      jump: deviationM > toleranceM ? deviation : null,
      isRelocated:
        deviationM >
        Math.max(MIN_RELOCATION_M, MIN_RELOCATION_SPEED_MPS * durationS),
    };
  }

  return function filterFix(fix) {
    if (previousFix && fix.timestampMs <= previousFix.timestampMs) {
      return [];
    }
    queue.push(
      previousFix
        ? classifyStep(previousFix, fix)
        : { fix, jump: null, isRelocated: false },
    );
    previousFix = fix;

    const acceptedFixes: FilteredFix[] = [];
    for (let head = queue[0]; head; head = queue[0]) {
      const returnIndex = head.jump ? findReturnIndex(queue, head.jump) : 0;
      const returnedEntry = queue[returnIndex];
      if (returnedEntry) {
        acceptedFixes.push({ fix: returnedEntry.fix, isRelocated: false });
        queue.splice(0, returnIndex + 1);
      } else if (
        fix.timestampMs - head.fix.timestampMs >=
        MAX_JUMP_DURATION_MS
      ) {
        acceptedFixes.push(head);
        queue.shift();
      } else {
        break;
      }
    }
    return acceptedFixes;
  };
}
