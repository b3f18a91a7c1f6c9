import { normalizeText, toComparisonKey } from './normalizeText';

it.each([
  ['મ\u0ABE\u0AC7ર', 'મોર'],
  ['મ\u0AC7\u0ABEર', 'મોર'],
  ['ગ\u0ABE\u0AC8ચર', 'ગૌચર'],
  ['ક\u0ABE\u0AC5લ', 'કૉલ'],
  ['અ\u0ABE\u0A82બો', 'આંબો'],
  ['અ\u0AC7ક', 'એક'],
  ['અ\u0ABE\u0AC7ખા', 'ઓખા'],
  ['આ\u0AC7ખા', 'ઓખા'],
  ['અ\u200D\u0ACBખા', 'ઓખા'],
  ['સ\u0A82\u0ABFહ', 'સિંહ'],
  ['અંજાર', 'અંજાર'],
])('composes the vowels of %s as in %s', (text, expectedKey) => {
  expect(toComparisonKey(text)).toBe(expectedKey);
});

it('composes every letter of a long text, wherever its chunks end', () => {
  for (let offset = 0; offset < 12; offset++) {
    const text =
      'x'.repeat(offset) + 'e\u0301\u{1F981}a\u0302\u0323 '.repeat(300).trim();
    expect(normalizeText(text)).toBe(text.normalize('NFC'));
  }
});

it('bounds the input of String.normalize, and drops no combining mark', () => {
  const normalize = jest.spyOn(String.prototype, 'normalize');
  const text = normalizeText('\u0301\u0316'.repeat(5000));
  const inputLengths = normalize.mock.contexts.map(({ length }) => length);
  normalize.mockRestore();
  expect(text).toHaveLength(10000);
  expect(Math.max(...inputLengths)).toBe(400);
});
