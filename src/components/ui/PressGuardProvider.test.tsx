import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { PressGuardProvider } from './PressGuardProvider';
import { Touchable } from './Touchable';

let pressedTestIds;

beforeEach(() => {
  jest.useFakeTimers();
  pressedTestIds = [];
  render(
    <PressGuardProvider>
      {['save', 'delete', 'plus'].map(testId => (
        <Touchable
          key={testId}
          isRepeatable={testId === 'plus'}
          onPress={() => pressedTestIds.push(testId)}
          testID={testId}
        />
      ))}
    </PressGuardProvider>,
  );
});

/** Goes straight to the control, like a touch that a phone queued before the shield was drawn. */
function pressAt(testId, pageX = 100, pageY = 200) {
  fireEvent.press(screen.getByTestId(testId), {
    nativeEvent: { pageX, pageY },
  });
}

it('ignores a second press near the first one for 400 ms, whichever control receives it', () => {
  pressAt('save');
  pressAt('save');
  act(() => jest.advanceTimersByTime(399));
  pressAt('delete', 125, 180);
  pressAt('plus');
  expect(pressedTestIds).toEqual(['save']);
  expect(screen.getByTestId('press-shield')).toHaveStyle({
    left: 68,
    top: 168,
    width: 64,
    height: 64,
  });

  act(() => jest.advanceTimersByTime(1));
  expect(screen.queryByTestId('press-shield')).toBeNull();
  pressAt('delete');
  expect(pressedTestIds).toEqual(['save', 'delete']);
});

it('ignores a second press that arrives before the next render', () => {
  act(() => {
    pressAt('save');
    pressAt('save');
  });
  expect(pressedTestIds).toEqual(['save']);
});

it('ignores a second press that a blocked thread handles after its overdue timers', () => {
  pressAt('save');
  jest.setSystemTime(Date.now() + 3000);
  act(() => jest.runOnlyPendingTimers());
  pressAt('delete');
  expect(pressedTestIds).toEqual(['save']);
});

it('accepts a press on the adjacent touch target at once', () => {
  pressAt('save');
  pressAt('delete', 148);
  expect(pressedTestIds).toEqual(['save', 'delete']);
});

it('counts every press of a repeatable control', () => {
  pressAt('plus');
  pressAt('plus');
  expect(pressedTestIds).toEqual(['plus', 'plus']);
});

it('accepts presses from a keyboard or a screen reader', () => {
  pressAt('save', 0, 0);
  fireEvent.press(screen.getByTestId('delete'), { nativeEvent: {} });
  expect(pressedTestIds).toEqual(['save', 'delete']);
});
