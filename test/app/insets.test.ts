import { fireEvent, waitFor } from '@testing-library/react-native';
import { ScrollView, StyleSheet, TextInput } from 'react-native';
import {
  expectView,
  findView,
  pressViews,
  renderApp,
  typeText,
} from './support/renderApp';
import {
  hideKeyboard,
  INSETS,
  KEYBOARD_INSET,
  showKeyboard,
} from './support/systemEvents';

const SYSTEM_INSETS = [INSETS.top, INSETS.bottom, KEYBOARD_INSET];

/** Returns each system inset that an ancestor of the view applies as styleName. */
async function listAppliedInsets(testId, styleName) {
  const values = [];
  for (let view = await findView(testId); view; view = view.parent) {
    if (typeof view.type === 'string') {
      values.push(StyleSheet.flatten(view.props.style)?.[styleName]);
    }
  }
  return values.filter(value => SYSTEM_INSETS.includes(value));
}

it.each([
  ['a list', ['tile-tree'], 'header-back', 'record-add'],
  ['a form', ['tile-tree', 'record-add'], 'header-back', 'record-save'],
  ['a sheet', ['open-map', 'map-go-to'], 'sheet-close', 'map-go-to-submit'],
  [
    'the profile popup',
    ['open-settings', 'open-profile'],
    'sheet-close',
    'profile-save',
  ],
])(
  'keeps %s clear of the system bars and the keyboard, and applies each inset once',
  async (_name, path, topId, bottomId) => {
    await renderApp();
    await pressViews(...path);
    expect(await listAppliedInsets(topId, 'paddingTop')).toEqual([INSETS.top]);
    showKeyboard();
    expect(await listAppliedInsets(bottomId, 'paddingBottom')).toEqual([
      KEYBOARD_INSET,
    ]);
    hideKeyboard();
    expect(await listAppliedInsets(bottomId, 'paddingBottom')).toEqual([
      INSETS.bottom,
    ]);
  },
);

it('keeps Home, the camera and a dialog clear of the system bars', async () => {
  await renderApp();
  expect((await findView('home')).children[0].props.style).toContainEqual({
    paddingTop: INSETS.top,
  });
  await pressViews('tile-tree', 'record-add', 'photo-camera');
  expect(await listAppliedInsets('camera-preview', 'paddingTop')).toEqual([
    INSETS.top,
  ]);
  const { style } = (await findView('camera-bar')).props;
  expect(StyleSheet.flatten(style).paddingBottom).toBeGreaterThan(
    INSETS.bottom,
  );

  await pressViews('header-back');
  await typeText('field-girthCm', '120');
  await pressViews('record-discard');
  expect(await listAppliedInsets('dialog', 'paddingTop')).toEqual([INSETS.top]);
  expect(await listAppliedInsets('dialog', 'paddingBottom')).toEqual([
    INSETS.bottom,
  ]);
});

it('raises the next form of a tally, which mounts under the open keyboard', async () => {
  await renderApp();
  await pressViews('tile-tree', 'record-add', 'location-line');
  showKeyboard();
  const inputs = {
    species: 'Teak',
    girthCm: '120',
    heightM: '15',
    coordinates: '21.1243, 70.8242',
  };
  for (const [name, text] of Object.entries(inputs)) {
    await typeText(`field-${name}`, text);
  }
  await pressViews('field-condition-healthy', 'record-save-next');
  await expectView('tally-tree');
  expect(await listAppliedInsets('tally-finish', 'paddingBottom')).toEqual([
    KEYBOARD_INSET,
  ]);
});

it('scrolls to a focused input only when the keyboard hides it', async () => {
  await renderApp();
  await pressViews('tile-tree', 'record-add', 'location-line');
  const input = await findView('field-coordinates');
  const focusSpy = jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({
      measureLayout: (_ancestor, onSuccess) => onSuccess(0, 900, 300, 48),
    });
  const scrollTo = ScrollView.prototype.scrollTo.mockClear();
  const resizeViewport = height =>
    fireEvent(input, 'layout', { nativeEvent: { layout: { height } } });
  fireEvent.scroll(input, { nativeEvent: { contentOffset: { y: 600 } } });
  showKeyboard();

  resizeViewport(400);
  resizeViewport(200);
  await waitFor(() => expect(scrollTo).toHaveBeenCalled());
  expect(scrollTo.mock.calls).toEqual([[{ y: 772, animated: false }]]);
  focusSpy.mockRestore();
});
