import { decimalCodec } from '../fields/numberCodecs';
import type { FormatContext } from '../formatContext';
import { convertGirthToUnit, formatGirth, girthCodec } from './girthCodec';
import { calculateBasalAreaM2, type GirthClass } from './volume';

/** No tree in Gujarat fills a cylinder of its girth and this height. A figure in cubic feet does. */
const MAX_CYLINDER_HEIGHT_M = 40;

export type ClassFieldName = keyof GirthClass;
export type ClassInput = Record<ClassFieldName, string>;

export function createClassInput(
  { minGirthCm, maxGirthCm, volumeM3 }: Partial<GirthClass>,
  context: FormatContext,
): ClassInput {
  return {
    minGirthCm: girthCodec.createInput(minGirthCm ?? null, context),
    maxGirthCm: girthCodec.createInput(maxGirthCm ?? null, context),
    volumeM3: decimalCodec.createInput(volumeM3 ?? null, context),
  };
}

/** Returns the row that continues inputs with the width and spacing of their last classes. */
export function createNextClassInput(
  inputs: readonly ClassInput[],
  context: FormatContext,
): ClassInput {
  function readLimit(index: number, name: 'minGirthCm' | 'maxGirthCm') {
    const result = girthCodec.parseInput(
      inputs.at(index)?.[name] ?? '',
      context,
    );
    return result.ok ? result.value : undefined;
  }
  const minCm = readLimit(-1, 'minGirthCm');
  const maxCm = readLimit(-1, 'maxGirthCm');
  if (minCm === undefined || maxCm === undefined) {
    return createClassInput({}, context);
  }
  // A first class such as 31–45 follows an implied one that ends at 30.
  const previousMaxCm =
    readLimit(-2, 'maxGirthCm') ?? minCm - Number(minCm % 5 === 1);
  const stepCm = maxCm - previousMaxCm;
  return createClassInput(
    stepCm > 0
      ? { minGirthCm: minCm + stepCm, maxGirthCm: maxCm + stepCm }
      : {},
    context,
  );
}

/** Returns the classes whose volume is below that of a thinner class, or more than any stem holds. */
export function listImplausibleClasses(
  classes: readonly GirthClass[],
): GirthClass[] {
  return classes.filter(
    ({ maxGirthCm, volumeM3 }, index) =>
      volumeM3 < (classes[index - 1]?.volumeM3 ?? 0) ||
      volumeM3 >
        calculateBasalAreaM2(maxGirthCm ?? Infinity) * MAX_CYLINDER_HEIGHT_M,
  );
}

export function formatGirthRange(
  { minGirthCm, maxGirthCm }: Omit<GirthClass, 'volumeM3'>,
  context: FormatContext,
): string {
  return maxGirthCm === null
    ? context.t('volume.openRange', { girth: formatGirth(minGirthCm, context) })
    : `${convertGirthToUnit(minGirthCm, context.girthUnit)}–${formatGirth(maxGirthCm, context)}`;
}
