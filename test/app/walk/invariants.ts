import { StyleSheet } from 'react-native';
import { RECORD_TABLES } from '../../../src/domain/backup/archiveLayout';
import { isCancellation } from '../../../src/services/tasks/cancellation';
import { throwConsoleError } from '../../setup';
import { listFileIds } from '../../support/inspectUserTables';
import { listCurrentFileIds } from '../../support/listCurrentFileIds';
import { getQueryClient } from '../support/renderApp';
import { getText } from './readScreen';

/** Answers to the walk's own input and interruptions. Any other logged error is a fault. */
const EXPECTED_ERROR_CODES = [
  'archiveNotRecognized',
  'baseMapUnsupported',
  'driveNotConfigured',
  'overlayUnsupported',
  'photoImportInterrupted',
  'photoUnreadable',
  'registerUnsupported',
  'reportEmpty',
  'reportHasNoLocations',
  'reportNeedsLocation',
  'staffFileNotRecognized',
  'staffFileOwn',
  'summaryPeriodTooLong',
  'undoExpired',
];
const ERROR_VIEW_PATTERN =
  /^(screen-error|error-retry|recovery|damaged-rows|camera-error)$/;
/** A missing value, an unfilled placeholder or a message's key. */
const BROKEN_TEXT_PATTERN =
  /undefined|NaN|Infinity|\bnull\b|\[object|Invalid Date|{{|^[a-z]\w+(\.(?!csv|jpg|kml|zip)[a-z]\w+)+$/;
/** FlashList draws at least this many rows in its test window. */
const DRAWN_ROW_COUNT = 8;

/** Holds at any moment, also while the app is busy. */
export function assertNoError(phone, { views, findViews }) {
  throwConsoleError();
  for (const error of phone.loggedErrors.splice(0)) {
    if (!isCancellation(error) && !EXPECTED_ERROR_CODES.includes(error?.code)) {
      throw error?.cause ?? error;
    }
  }
  expect(findViews(ERROR_VIEW_PATTERN).map(getText)).toEqual([]);
  const brokenTexts = views.flatMap(({ type, children }) =>
    (children ?? []).filter(
      child =>
        typeof child === 'string' &&
        (type !== 'Text' || BROKEN_TEXT_PATTERN.test(child)),
    ),
  );
  expect(brokenTexts).toEqual([]);
}

/** A growing view needs MAX_GROWN_WIDTH. Chromium does not show the fault. */
export function assertViewsCanGrow({ views }) {
  const limitedViews = views.filter(({ props }) => {
    const { flex, flexGrow, maxWidth } = StyleSheet.flatten(props.style) ?? {};
    return (flexGrow ?? flex) > 0 && maxWidth === '100%';
  });
  expect(limitedViews.map(getText)).toEqual([]);
}

/** Holds once the app is idle. */
export function assertScreenMatchesTables({ findViews }, tables) {
  const countRows = tableName => Object.keys(tables[tableName]).length;
  expect(findViews(/^loading$/).length).toBe(0);
  for (const [type, tableName] of Object.entries(RECORD_TABLES)) {
    for (const view of findViews(new RegExp(`^count-${type}$`))) {
      expect({ type, count: getText(view) }).toEqual({
        type,
        count: String(countRows(tableName)),
      });
    }
  }
  for (const view of findViews(/^match-count$/)) {
    const matchCount = Number(/\d+/.exec(getText(view)));
    const rowCount = findViews(/^record-row$/).length;
    expect(rowCount).toBeLessThanOrEqual(matchCount);
    expect(rowCount).toBeGreaterThanOrEqual(
      Math.min(matchCount, DRAWN_ROW_COUNT),
    );
  }
  if (findViews(/^home-camera$/).length > 0) {
    expect({
      hasDrafts: findViews(/^open-drafts$/).length > 0,
      hasPhotoSets: findViews(/^unfiled-photos$/).length > 0,
    }).toEqual({
      hasDrafts: countRows('drafts') > 0,
      hasPhotoSets: countRows('photoSets') > 0,
    });
  }
}

/** Holds after the sweep that follows a launch. */
export async function assertNoUnreferencedFile(phone, tables) {
  const [fileIds] = await Promise.all([
    listCurrentFileIds(phone),
    phone.waitUntilIdle(),
  ]);
  expect(fileIds.sort()).toEqual(listFileIds(tables));
}

/** Holds while no form is open: loading the screen's data again changes nothing. */
export async function assertCurrentQueries({ waitUntilIdle }) {
  const queries = getQueryClient()
    .getQueryCache()
    .findAll({
      type: 'active',
      predicate: query => !query.meta?.isUnaffectedByActions,
    });
  const readData = () =>
    Object.fromEntries(
      queries.map(query => [query.queryHash, JSON.stringify(query.state.data)]),
    );
  const shownData = readData();
  await Promise.all([...queries.map(query => query.fetch()), waitUntilIdle()]);
  expect(shownData).toEqual(readData());
}

/** Holds after typing in a record's form: one draft has the text of all its inputs. */
export function assertDraftMatchesForm({ controls }, tables) {
  const inputs = controls.filter(
    ({ kind, props }) => kind === 'input' && !props.mode,
  );
  const hasTexts = ({ values }) =>
    inputs.every(({ name, props }) =>
      /coordinates/i.test(name)
        ? Object.values(values).some(input => input.typedText === props.value)
        : values[name.replace('field-', '')] === props.value,
    );
  if (!Object.values(tables.drafts).some(hasTexts)) {
    const texts = inputs.map(({ name, props }) => `${name}=${props.value}`);
    throw new Error(`No draft has the form's texts: ${texts.join(', ')}`);
  }
}
