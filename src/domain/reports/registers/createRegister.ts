import type { RecordType } from '../../records/record';
import type { PeriodSelection, ReportContext } from '../reportRequest';
import { createLivestockKillRegister } from './livestockKillRegister';
import type { Register } from './register';
import { createRescueRegister } from './rescueRegister';
import { createSightingRegister } from './sightingRegister';
import { createTourDiaryRegister } from './tourDiaryRegister';
import { createTreeRegister } from './treeRegister';

const REGISTER_FACTORIES: Record<
  RecordType,
  (context: ReportContext, selection: PeriodSelection) => Register
> = {
  tree: createTreeRegister,
  tourDiary: createTourDiaryRegister,
  sighting: createSightingRegister,
  livestockKill: createLivestockKillRegister,
  rescue: createRescueRegister,
};

export function createRegister(
  selection: PeriodSelection,
  context: ReportContext,
): Register {
  return REGISTER_FACTORIES[selection.type](context, selection);
}
