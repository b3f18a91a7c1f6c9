import fc from 'fast-check';
import { createReading } from '../../../test/support/createReading';
import { averageFixes } from './averageFixes';
import { calculateDistanceM } from './distance';

const createFixes = (offsetsM, accuracyM) =>
  offsetsM.map(northM => createReading(northM, accuracyM));
const getOffsetM = location =>
  calculateDistanceM(createReading(0, 0), location);

it('drops an outlier together with the accuracy that it claims', () => {
  const average = averageFixes([
    ...createFixes([-2, -1, 0, 1, 2], 8),
    createReading(300, 3),
  ]);
  expect(getOffsetM(average)).toBeCloseTo(0, 1);
  expect(average.accuracyM).toBe(8);
});

it('weights each fix by the inverse square of its accuracy', () => {
  const average = averageFixes([createReading(0, 5), createReading(10, 10)]);
  expect(getOffsetM(average)).toBeCloseTo(2, 1);
});

it('reports the spread when the user walked', () => {
  const average = averageFixes(createFixes([0, 10, 20, 30, 40], 4));
  expect(average.accuracyM).toBe(14.2);
});

it('returns null when no fix has an accuracy', () => {
  expect(averageFixes([])).toBeNull();
  expect(averageFixes(createFixes([0, 1], null))).toBeNull();
});

it('is marked as mocked when any of its fixes is', () => {
  const fix = createReading(0, 5);
  expect(averageFixes([fix, { ...fix, isMocked: true }]).isMocked).toBe(true);
});

it('never claims better accuracy than its best fix', () => {
  const anyFix = fc
    .tuple(fc.nat(100), fc.integer({ min: 100, max: 9000 }))
    .map(([northM, accuracyCm]) => createReading(northM, accuracyCm / 100));
  fc.assert(
    fc.property(fc.array(anyFix, { minLength: 1 }), fixes => {
      expect(averageFixes(fixes).accuracyM).toBeGreaterThanOrEqual(
        Math.min(...fixes.map(fix => fix.accuracyM)),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});
