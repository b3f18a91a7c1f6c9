import { isDeepStrictEqual } from 'node:util';
import {
  assertConsistentTables,
  readUserTables,
} from '../../support/inspectUserTables';
import { SYSTEM_EVENTS } from './actions';
import {
  assertCurrentQueries,
  assertDraftMatchesForm,
  assertNoError,
  assertNoUnreferencedFile,
  assertScreenMatchesTables,
  assertViewsCanGrow,
} from './invariants';
import { readScreen } from './readScreen';

/** Screens that show stored data, and never lie above a form. */
const OVERVIEW_PATTERN =
  /^(home-camera|record-add|record-edit|tally-add|calendar-month)$/;

function listChanges(previousTables, tables) {
  return Object.entries(tables).flatMap(([tableName, rowsById]) =>
    Object.keys({ ...previousTables[tableName], ...rowsById })
      .map(id => ({
        tableName,
        before: previousTables[tableName][id],
        after: rowsById[id],
      }))
      .filter(({ before, after }) => !isDeepStrictEqual(before, after))
      .map(change => ({ ...change, rows: Object.values(rowsById) })),
  );
}

/** Returns checkStep, which asserts the invariants of an idle app after the described actions, and returns the changed rows. */
export async function createStepChecker(phone) {
  let tables = await readUserTables(phone.database);
  let hasUncheckedChanges = false;
  return async function checkStep(descriptions) {
    const screenState = readScreen();
    const previousTables = tables;
    tables = await readUserTables(phone.database);
    assertNoError(phone, screenState);
    assertViewsCanGrow(screenState);
    assertScreenMatchesTables(screenState, tables);
    await assertConsistentTables(phone, tables);
    if (descriptions.at(-1) === 'restart') {
      await assertNoUnreferencedFile(phone, tables);
    }
    if (
      descriptions.every(text => text.startsWith('type ')) &&
      screenState.findViews(/^record-form-body$/).length > 0
    ) {
      assertDraftMatchesForm(screenState, tables);
    }
    const changes = listChanges(previousTables, tables);
    if (descriptions.every(description => description in SYSTEM_EVENTS)) {
      // Only a control changes a saved record.
      expect(changes.filter(({ before }) => before?.type)).toEqual([]);
    }
    hasUncheckedChanges ||= changes.length > 0;
    if (
      hasUncheckedChanges &&
      screenState.findViews(OVERVIEW_PATTERN).length > 0
    ) {
      await assertCurrentQueries(phone);
      hasUncheckedChanges = screenState.findViews(/^home-camera$/).length === 0;
    }
    const isUndo = descriptions.some(text => text.endsWith('notice-undo'));
    return changes.map(change => ({ ...change, isUndo }));
  };
}
