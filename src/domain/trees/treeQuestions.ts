import type { FormatContext } from '../formatContext';
import {
  listFieldQuestions,
  type SaveAttempt,
  type SaveQuestion,
} from '../forms/saveQuestions';
import type { TreeFields } from '../records/tree';
import { CM_PER_UNIT, formatGirth } from './girthCodec';
import { isAccuracyCovered, type TallyState } from './tallyDraft';

/** Height divided by diameter. Bamboo reaches about 300; below 1 a stem is wider than tall. */
const MAX_SLENDERNESS = 400;
const MIN_SLENDERNESS = 1;

export function isGirthImplausible({ girthCm, heightM }: TreeFields): boolean {
  const slenderness = (heightM * CM_PER_UNIT.m) / (girthCm / Math.PI);
  return slenderness > MAX_SLENDERNESS || slenderness < MIN_SLENDERNESS;
}

export function listTreeQuestions(
  attempt: SaveAttempt<TreeFields> & {
    isNumberDuplicate: boolean;
    tallyState?: TallyState;
  },
  context: FormatContext,
): SaveQuestion[] {
  const { t } = context;
  const { fields, savedFields, isNumberDuplicate, tallyState } = attempt;
  const { treeNumber, compartment, girthCm, heightM, location } = fields;
  const questions: SaveQuestion[] = [];
  if (isNumberDuplicate) {
    questions.push({
      code: 'duplicateNumber',
      title: t('trees.duplicateNumberTitle'),
      message: compartment
        ? t('trees.duplicateNumber', { treeNumber, compartment })
        : t('trees.duplicateNumberOnDate', { treeNumber }),
    });
  }
  const isChanged =
    savedFields?.girthCm !== girthCm || savedFields.heightM !== heightM;
  if (isChanged && isGirthImplausible(fields)) {
    questions.push({
      code: 'implausibleGirth',
      title: t('trees.implausibleGirthTitle'),
      message: t('trees.implausibleGirth', {
        girth: formatGirth(girthCm, context),
        heightM,
      }),
    });
  }
  if (tallyState?.positionDoubt && location?.source === 'gps') {
    questions.push({
      code: tallyState.positionDoubt,
      title: t('tally.positionTitle'),
      message: t(`tally.${tallyState.positionDoubt}`),
    });
  }
  const isAccepted =
    tallyState && isAccuracyCovered(location?.accuracyM ?? null, tallyState);
  return [...questions, ...listFieldQuestions(attempt, context)].filter(
    ({ code }) => code !== 'poorAccuracy' || !isAccepted,
  );
}
