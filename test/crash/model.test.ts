import fc from 'fast-check';
import { renameSync } from 'node:fs';
import { createTestArchive } from '../support/backupFixtures';
import {
  openTestServices,
  restartTestServices,
} from '../support/openTestServices';
import { assertCleanStorage, readState } from './inspectStorage';
import { actionArbitrary, EMPTY_STATE, predictState } from './model';
import { runAction } from './runAction';

const stepArbitrary = fc.oneof(
  { weight: 6, arbitrary: actionArbitrary },
  {
    weight: 1,
    arbitrary: fc.constantFrom({ kind: 'backup' }, { kind: 'restart' }),
  },
);

it('agrees with an in-memory model after every step of a random sequence', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
    async steps => {
      let services = await openTestServices();
      const archivePath = `${services.rootDirectory}/backup.zip`;
      let expectedState = EMPTY_STATE;
      let archivedState;
      for (const step of [{ kind: 'backup' }, ...steps, { kind: 'restart' }]) {
        if (step.kind === 'backup') {
          renameSync(await createTestArchive(services), archivePath);
          archivedState = expectedState;
        } else if (step.kind === 'restart') {
          services = await restartTestServices(services);
          await assertCleanStorage(services);
        } else {
          await runAction(services, step, archivePath);
          expectedState = predictState(expectedState, step, archivedState);
        }
        expect(await readState(services)).toEqual(expectedState);
      }
    },
  );
  const mergeUnderDraftSteps = [
    { kind: 'save', id: 'tree-1', text: 'alpha', photos: ['photo-a'] },
    { kind: 'backup' },
    { kind: 'delete', id: 'tree-1', endsUndo: true },
    { kind: 'draft', id: 'tree-1', text: 'bravo', photos: ['photo-b'] },
    { kind: 'merge' },
  ];
  await fc.assert(property, {
    seed: 20270107,
    numRuns: 31,
    examples: [[mergeUnderDraftSteps]],
  });
});
