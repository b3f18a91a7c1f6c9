import { act, renderHook, waitFor } from '@testing-library/react-native';
import { openTestServices } from '../../../test/support/openTestServices';
import { ScreenProviders } from '../../../test/support/ScreenProviders';
import { createQueryClient } from '../../context/createQueryClient';
import { createInputDraft } from '../../domain/forms/inputDraft';
import { writeInputDraft } from '../../repositories/forms/inputDraftRepository';
import { useInputDraft } from './useInputDraft';

const ROWS = [
  { girth: '31', volume: '0.05' },
  { girth: '46', volume: '0.1' },
];
const SAVED_VALUES = {
  name: 'Saved',
  source: 'Plan',
  rows: ROWS,
  site: { location: { lat: 21.1, lng: 70.1 } },
};

/** Renders a form that has resumed a change to `name`. */
async function renderResumedForm() {
  const services = await openTestServices();
  const draft = createInputDraft(SAVED_VALUES, { name: 'Resumed' });
  await writeInputDraft(services.database, 'form', 'row', draft);
  const providerProps = { services, queryClient: createQueryClient() };
  const form = renderHook(values => useInputDraft('form', 'row', values), {
    initialProps: SAVED_VALUES,
    wrapper: props => <ScreenProviders {...providerProps} {...props} />,
  });
  await waitFor(() => expect(form.result.current.values.name).toBe('Resumed'));
  return form;
}

it.each([
  ['an edited cell', { rows: [ROWS[0], { ...ROWS[1], volume: '0.2' }] }],
  ['a removed row', { rows: [ROWS[1]] }],
  ['a moved location', { site: { location: { lat: 21.2, lng: 70.1 } } }],
  ['a cleared location', { site: { location: null } }],
  ['a reverted text', { name: SAVED_VALUES.name }],
])(
  'keeps the whole input with %s when the saved values change',
  async (_name, changes) => {
    const { result, rerender } = await renderResumedForm();
    await act(async () => result.current.changeValues(changes));
    const newValues = {
      ...SAVED_VALUES,
      source: 'New plan',
      rows: [{ girth: '', volume: '' }],
      site: { location: { lat: 23.5, lng: 72.5 } },
    };
    rerender(newValues);
    await waitFor(() =>
      expect(result.current.values).toEqual({
        ...newValues,
        name: 'Resumed',
        ...changes,
      }),
    );
  },
);
