import fc from 'fast-check';
import { RECORD_TYPES } from '../../src/domain/records/record';

/** Records and drafts map an id to `{ text, photos }`, where photos are the files' contents. */
export const EMPTY_STATE = { records: {}, drafts: {} };

// Few ids and photo names, so that actions often meet the same record and keep some of its photos.
const id = fc.constantFrom(...RECORD_TYPES.map(type => `${type}-1`), 'tree-2');
const entry = {
  id,
  text: fc.constantFrom('alpha', 'bravo', 'દીપડો', "quo'te"),
  photos: fc.shuffledSubarray(['photo-a', 'photo-b', 'photo-c', 'photo-d']),
};

export const actionArbitrary = fc.oneof(
  { weight: 5, arbitrary: fc.record({ kind: fc.constant('save'), ...entry }) },
  { weight: 2, arbitrary: fc.record({ kind: fc.constant('draft'), ...entry }) },
  {
    weight: 3,
    arbitrary: fc.record({
      kind: fc.constant('delete'),
      id,
      endsUndo: fc.boolean(),
    }),
  },
  { weight: 1, arbitrary: fc.record({ kind: fc.constant('discard'), id }) },
  { weight: 1, arbitrary: fc.constant({ kind: 'restore' }) },
  { weight: 1, arbitrary: fc.constant({ kind: 'merge' }) },
);

function omitKey(object, omittedKey) {
  return Object.fromEntries(
    Object.entries(object).filter(([key]) => key !== omittedKey),
  );
}

/** A draft gains the photos of a record that the merge adds, so that saving it keeps them. */
function predictMergedDrafts({ records, drafts }, archivedState) {
  const mergedDrafts = { ...archivedState.drafts };
  for (const [recordId, draft] of Object.entries(drafts)) {
    const addedRecord = records[recordId]
      ? undefined
      : archivedState.records[recordId];
    mergedDrafts[recordId] = {
      ...draft,
      photos: [...draft.photos, ...(addedRecord?.photos ?? [])],
    };
  }
  return mergedDrafts;
}

/** Returns the state after action. A restore returns to archivedState, and a merge adds from it. */
export function predictState(state, action, archivedState) {
  const { records, drafts } = state;
  const changedEntry = {
    [action.id]: { text: action.text, photos: action.photos },
  };
  switch (action.kind) {
    case 'save':
      return {
        records: { ...records, ...changedEntry },
        drafts: omitKey(drafts, action.id),
      };
    case 'draft':
      return { records, drafts: { ...drafts, ...changedEntry } };
    case 'delete':
      return {
        records: omitKey(records, action.id),
        drafts: omitKey(drafts, action.id),
      };
    case 'discard':
      return { records, drafts: omitKey(drafts, action.id) };
    case 'restore':
      return archivedState;
    case 'merge':
      return {
        records: { ...archivedState.records, ...records },
        drafts: predictMergedDrafts(state, archivedState),
      };
    case 'upload':
      return state;
  }
}
