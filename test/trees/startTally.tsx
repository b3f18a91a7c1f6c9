import { act, cleanupAsync, render } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createQueryClient } from '../../src/context/createQueryClient';
import { useFormSource } from '../../src/hooks/forms/useFormSource';
import { useTreeForm } from '../../src/hooks/trees/useTreeForm';
import { useTreeSource } from '../../src/hooks/trees/useTreeSource';
import { reloadQueries } from '../../src/hooks/useAction';
import { listDrafts } from '../../src/repositories/forms/draftRepository';
import { selectRecords } from '../../src/repositories/records/recordRepository';
import { saveRecord } from '../../src/usecases/records/saveRecord';
import { createReading } from '../support/createReading';
import { openTestServices } from '../support/openTestServices';
import { ScreenProviders } from '../support/ScreenProviders';

const TALLY_ID = 'tally';

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date('2027-01-08T09:00:00+05:30'),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  AppState.currentState = 'active';
});
afterEach(() => jest.useRealTimers());

/** Returns the metres north of the start at which tree was saved. */
export function getNorthM({ location }) {
  const startLat = createReading(0, 5).lat;
  return (
    Math.round(
      (location.lat - startLat) / (createReading(1, 5).lat - startLat),
    ) + 0
  );
}

/** Runs the hooks of the tree form on the real services, with a receiver that reports each second. */
export async function startTally(prepareServices = _services => undefined) {
  let services = await openTestServices();
  await prepareServices(services);
  const { adapters } = services;
  const receiver = { northM: 0, accuracyM: 5, hasSignal: true };
  const dialogs = [];
  let queryClient, treeForm;

  async function showDialog({ title, message }) {
    dialogs.push(`${title} ${message}`);
    return 'confirm';
  }

  function SingleForm({ source, openNextTree }) {
    treeForm = useTreeForm(source, { openNextTree });
    return null;
  }

  function Form({ source, tallyId }) {
    const props = useTreeSource(source, tallyId);
    return <SingleForm key={props.source.draft.recordId} {...props} />;
  }

  function FormScreen({ recordId }) {
    const source = useFormSource('tree', recordId).data;
    return (
      source && (
        <Form source={source} tallyId={recordId ? undefined : TALLY_ID} />
      )
    );
  }

  async function runStep(action = () => undefined) {
    await act(async () => action());
    do {
      await act(() => jest.advanceTimersByTimeAsync(1));
    } while (queryClient.isFetching() > 0);
    await act(() => jest.advanceTimersByTimeAsync(1));
  }

  /** Resumes the tally's draft, as its screen does, or else opens the next tree. */
  async function openForm() {
    const [draft] = await listDrafts(services.database);
    queryClient = createQueryClient();
    treeForm = null;
    render(
      <ScreenProviders {...{ services, queryClient, showDialog }}>
        <FormScreen recordId={draft?.recordId} />
      </ScreenProviders>,
    );
    while (!treeForm?.progress) {
      await runStep();
    }
  }

  const listTrees = () => selectRecords(services.database, 'ORDER BY row_id');
  const changeField = (name, input) =>
    act(() => treeForm.form.changeField(name, input));

  function typeKeys(name, keys) {
    for (const key of keys) {
      const text = treeForm.form.getValues()[name];
      changeField(name, key === '\b' ? text.slice(0, -1) : text + key);
    }
  }

  function walkNorth(distanceM, durationS) {
    return act(async () => {
      for (let second = 0; second < durationS; second++) {
        jest.advanceTimersByTime(1000);
        receiver.northM += distanceM / durationS;
        if (receiver.hasSignal) {
          adapters.gps.emitReading(
            createReading(receiver.northM, receiver.accuracyM),
          );
        }
      }
    });
  }

  await openForm();
  await walkNorth(0, 1);
  return {
    receiver,
    walkNorth,
    changeField,
    typeKeys,
    listTrees,
    getValues: () => treeForm.form.getValues(),
    /** Confirms any question, and returns its text with the saved tree. */
    async saveTree() {
      await runStep(treeForm.saveAndAddNext);
      return {
        question: dialogs.pop() ?? '',
        tree: (await listTrees()).at(-1),
      };
    },
    correctTree: ({ id }, fields) =>
      runStep(async () => {
        await saveRecord(services, { id, type: 'tree', fields });
        reloadQueries(queryClient);
      }),
    async restartApp(changeServices = _services => undefined) {
      await cleanupAsync();
      await services.draftWriter.flushWrites();
      services.gpsTracker.setForeground(false);
      services = await openTestServices(services.rootDirectory, adapters);
      await changeServices(services);
      await openForm();
    },
  };
}
