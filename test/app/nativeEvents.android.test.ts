import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { findView, pressViews, renderApp } from './support/renderApp';

const FIELD_TOP = 900;
const FIELD_SCROLL = { y: FIELD_TOP, animated: false };

/** Puts every field below the viewport of the scroll view around testId, and returns the scrollTo mock. */
async function layOutForm(testId) {
  View.prototype.measureLayout.mockImplementation((_ancestor, onSuccess) =>
    onSuccess(0, FIELD_TOP, 300, 80),
  );
  fireEvent(await findView(testId), 'layout', {
    nativeEvent: { layout: { height: 300 } },
  });
  return ScrollView.prototype.scrollTo.mockClear();
}

it.each([
  [
    'a claim',
    ['tile-livestockKill', 'record-add'],
    'record-form-body',
    'claim-add',
    'field-ownerName_2',
  ],
  [
    'a girth class',
    ['tile-tree', 'open-tallies', 'open-volume-methods', 'volume-table-add'],
    'class-add',
    'class-add',
    /^field-.*-1$/,
  ],
])(
  'scrolls to the input of %s that takes the focus after the last layout event',
  async (_name, path, bodyId, buttonId, inputId) => {
    await renderApp();
    await pressViews(...path);
    const scrollTo = await layOutForm(bodyId);
    await pressViews(buttonId);
    const inputs = screen
      .getAllByTestId(inputId)
      .filter(({ props }) => props.autoFocus);
    expect(inputs).toHaveLength(1);
    fireEvent(inputs[0], 'focus');
    await waitFor(() => expect(scrollTo).toHaveBeenCalledWith(FIELD_SCROLL));
  },
);

it('scrolls to More details only after the frame that mounts its fields', async () => {
  await renderApp();
  await pressViews('tile-tree', 'record-add');
  const scrollTo = await layOutForm('record-form-body');
  const frameCallbacks = [];
  const frameSpy = jest
    .spyOn(global, 'requestAnimationFrame')
    .mockImplementation(callback => frameCallbacks.push(callback));
  const runFrame = () =>
    act(async () => frameCallbacks.splice(0).forEach(callback => callback()));

  await pressViews('more-details');
  // The first frame can pass during the render, when there is nothing to mount yet.
  await runFrame();
  const earlyCallCount = scrollTo.mock.calls.length;
  await runFrame();
  frameSpy.mockRestore();
  expect(earlyCallCount).toBe(0);
  expect(scrollTo).toHaveBeenCalledWith(FIELD_SCROLL);
});

it('gives a form every scroll event, since Android throttles from 17 ms with no trailing event', async () => {
  await renderApp();
  await pressViews('tile-tree', 'record-add');
  const { props } = await findView('record-form-body');
  expect(props.scrollEventThrottle).toBeLessThan(17);
});

it('keeps the chosen columns of an import when a picker reports its selected option again', async () => {
  const { documents, files } = await renderApp();
  const path = `${files.cacheDirectory}/trees.csv`;
  await files.writeText(
    path,
    'Species,Girth (cm),Height (m),Other\nTeak,120,15,Neem',
  );
  documents.pickedPaths = [path];
  await pressViews(
    'open-settings',
    'open-import',
    'import-choose-file',
    'import-columns',
  );
  async function selectOption(testId, getPosition) {
    const picker = await findView(testId);
    const position = getPosition(picker.props);
    await act(async () =>
      fireEvent(picker, 'select', { nativeEvent: { position } }),
    );
  }

  await selectOption('field-column-species', ({ items }) => items.length - 1);
  await selectOption('field-headingRow', ({ selected }) => selected);
  expect(await findView('hint-column-species')).toHaveTextContent(/Neem/);
});
