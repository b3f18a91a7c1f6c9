import { act, render, screen } from '@testing-library/react-native';
import { GoogleLines } from './GoogleLines';

jest.mock('react-native-maps', () => ({ Polyline: 'Polyline' }));
jest.useFakeTimers();

const createLines = (lineCount, lat) =>
  Array.from({ length: lineCount }, (_, index) => [{ lat, lng: index / 100 }]);
const listDrawnLines = () =>
  screen
    .UNSAFE_queryAllByType('Polyline')
    .map(({ props: { coordinates } }) => [
      { lat: coordinates[0].latitude, lng: coordinates[0].longitude },
    ]);

function runTurns() {
  for (let turnCount = 0; turnCount < 10; turnCount++) {
    act(() => jest.runOnlyPendingTimers());
  }
}

it('draws more than 1,500 lines in batches, and leaves none behind', () => {
  render(<GoogleLines lines={createLines(1700, 21)} />);
  expect(listDrawnLines()).toEqual(createLines(200, 21));
  runTurns();
  expect(listDrawnLines()).toEqual(createLines(1700, 21));
  screen.rerender(<GoogleLines lines={createLines(450, 22)} />);
  runTurns();
  expect(listDrawnLines()).toEqual(createLines(450, 22));
});
