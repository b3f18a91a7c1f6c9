import { screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';
import {
  pressViews,
  renderApp,
  typeText,
} from '../../../test/app/support/renderApp';

function isBackSwipeEnabled() {
  const { props } = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);
  return props.gestureEnabled !== false;
}

it('turns off the back swipe of iOS while it holds unsaved input', async () => {
  await renderApp();
  await pressViews('open-map', 'map-go-to');
  expect(isBackSwipeEnabled()).toBe(true);
  await typeText('field-coordinates', '21.1');
  expect(isBackSwipeEnabled()).toBe(false);
  await pressViews('sheet-close', 'dialog-confirm');
  expect(isBackSwipeEnabled()).toBe(true);
});
