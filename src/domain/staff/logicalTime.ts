import { z } from 'zod';

/**
 * Orders the states of one person's data: [generation, startedAtMs, revision]. Each restore or
 * merge starts a generation after that of its backup. The wall clock's startedAtMs only separates
 * two phones of one generation, whose revision counters are unrelated.
 */
export const logicalTimeSchema = z.tuple([
  z.int().min(0),
  z.int(),
  z.int().min(0),
]);

export type LogicalTime = z.infer<typeof logicalTimeSchema>;

/** The time of a spreadsheet's rows, which precedes that of every staff file. */
export const UNKNOWN_LOGICAL_TIME: LogicalTime = [0, 0, 0];

export function compareLogicalTimes(
  first: LogicalTime,
  second: LogicalTime,
): number {
  return first[0] - second[0] || first[1] - second[1] || first[2] - second[2];
}
