import {
  groupItems,
  joinChunks,
  joinDetails,
  splitIntoChunks,
} from './collections';

it('splits items into chunks, of which only the last can be short', () => {
  expect(splitIntoChunks([1, 2, 3, 4, 5], 2)).toEqual([[1, 2], [3, 4], [5]]);
  expect(splitIntoChunks([], 2)).toEqual([]);
});

it('joins byte chunks in order', () => {
  const chunks = [[1, 2], [], [3]].map(values => Uint8Array.from(values));
  expect([...joinChunks(chunks)]).toEqual([1, 2, 3]);
});

it('groups items in the order of their first keys, also for numeric keys', () => {
  expect(groupItems(['9a', '1b', '9c'], item => item[0])).toEqual([
    ['9a', '9c'],
    ['1b'],
  ]);
});

it('leaves missing details out of a line', () => {
  expect(joinDetails(['Sasan', '', null, false, 'Beat 4'])).toBe(
    'Sasan · Beat 4',
  );
});
