import { NavigationRouteContext } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { openTestServices } from '../../../../test/support/openTestServices';
import {
  buildTestDraft,
  buildTestRecord,
} from '../../../../test/support/recordFixtures';
import {
  FOCUSED_NAVIGATION,
  ScreenProviders,
} from '../../../../test/support/ScreenProviders';
import { DraftsLink } from '../../../components/records/DraftsLink';
import { createQueryClient } from '../../../context/createQueryClient';
import { convertRecordToValues } from '../../../domain/forms/draft';
import { appendLine } from '../../../domain/incidents/claimLines';
import { writeDraft } from '../../../repositories/forms/draftRepository';
import { selectRecords } from '../../../repositories/records/recordRepository';
import { RecordFormScreen } from './RecordFormScreen';

const mockValidatedTexts = [];

// Every record type has a field with this schema, so it counts the validations of a record.
jest.mock('../../../domain/schemas', () => {
  const schemas = jest.requireActual('../../../domain/schemas');
  return {
    ...schemas,
    optionalTextSchema: schemas.optionalTextSchema.refine(text =>
      mockValidatedTexts.push(text),
    ),
  };
});

beforeEach(() => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
});
afterEach(() => jest.useRealTimers());

/** Opens the form of draft and presses a button. Returns the saved records, and the texts validated until their commit. */
async function saveForm(
  draft,
  buttonTestId = 'record-save',
  queryClient = createQueryClient(),
) {
  const services = await openTestServices();
  const { database } = services;
  const route = { params: draft };
  async function waitForQueries() {
    do {
      await act(() => jest.advanceTimersByTimeAsync(1));
    } while (queryClient.isFetching() > 0);
  }

  await writeDraft(database, draft);
  render(
    <ScreenProviders services={services} queryClient={queryClient}>
      <DraftsLink />
      <NavigationRouteContext value={route}>
        <RecordFormScreen route={route} navigation={FOCUSED_NAVIGATION} />
      </NavigationRouteContext>
    </ScreenProviders>,
  );
  while (!screen.queryByTestId(buttonTestId)) {
    await waitForQueries();
  }

  let validatedTexts;
  const { runTransaction } = database;
  jest.spyOn(database, 'runTransaction').mockImplementationOnce(action =>
    runTransaction(action).finally(() => {
      validatedTexts = mockValidatedTexts.filter(Boolean);
    }),
  );
  mockValidatedTexts.length = 0;
  await act(() => fireEvent.press(screen.getByTestId(buttonTestId)));
  while (!validatedTexts) {
    await waitForQueries();
  }
  await waitForQueries();
  return {
    validatedTexts,
    records: await selectRecords(database, 'ORDER BY row_id'),
  };
}

function buildFilledDraft(type, fields) {
  const values = convertRecordToValues(buildTestRecord(type, fields), 'cm');
  return buildTestDraft(type, { values });
}

it.each([
  ['tree', { notes: 'Hollow' }, {}],
  ['sighting', { notes: 'Limping' }, {}],
  ['tourDiary', { workDone: 'Fire line' }, {}],
  ['rescue', { notes: 'Open well', action: 'died' }, { status: 'died' }],
])('validates a saved %s once', async (type, fields, derivedFields) => {
  const { validatedTexts, records } = await saveForm(
    buildFilledDraft(type, fields),
  );
  const [expectedText] = Object.values(fields);
  expect(validatedTexts.filter(text => text === expectedText)).toHaveLength(1);
  expect(records).toMatchObject([{ ...fields, ...derivedFields }]);
});

it('validates the tree that starts a tally once', async () => {
  const draft = buildFilledDraft('tree', { notes: 'Hollow' });
  const { validatedTexts, records } = await saveForm(draft, 'record-save-next');
  expect(validatedTexts).toEqual(['Hollow']);
  expect(records).toMatchObject([{ notes: 'Hollow', tallyId: draft.recordId }]);
});

it('validates each claim of an incident once', async () => {
  const draft = buildFilledDraft('livestockKill', { notes: 'First' });
  const incidentId = draft.recordId;
  Object.assign(
    draft.values,
    appendLine(
      { ids: [incidentId], removedIds: [] },
      buildTestRecord('livestockKill', { notes: 'Second' }),
    ),
  );
  const { validatedTexts, records } = await saveForm(draft);
  expect(validatedTexts).toEqual(['First', 'Second']);
  expect(records).toMatchObject([
    { notes: 'First', incidentId },
    { notes: 'Second', incidentId },
  ]);
});

it('opens Detail without the saved draft, which it would show as an unsaved edit', async () => {
  const queryClient = createQueryClient();
  const popTo = jest
    .spyOn(FOCUSED_NAVIGATION, 'popTo')
    .mockImplementationOnce(() => queryClient.getQueryData(['drafts']));
  await saveForm(buildFilledDraft('tree', {}), 'record-save', queryClient);
  expect(popTo).toHaveReturnedWith([]);
});
