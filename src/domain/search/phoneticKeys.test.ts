import fc from 'fast-check';
import { createPhoneticKeys, getInitialConsonant } from './phoneticKeys';

it.each([
  ['લીમડો', 'l'],
  ['જ્ઞાન', 'g'],
  ['civet', 's'],
  ['cobra', 'k'],
  ['chital', 'c'],
  ['hyena', ''],
])('reads the initial consonant of %s as "%s"', (word, expectedInitial) => {
  expect(getInitialConsonant(word)).toBe(expectedInitial);
});

it.each([/^[a-z]{1,6}$/, /^[acehity]{1,6}$/, /^[ક-હ]\u0ACD?[અ-હ]{0,4}$/])(
  'agrees with the consonant key for any word of the form %s',
  pattern =>
    fc.assert(
      fc.property(fc.stringMatching(pattern), word =>
        createPhoneticKeys(word).consonantKey.startsWith(
          getInitialConsonant(word),
        ),
      ),
      { numRuns: 2000, seed: 1 },
    ),
);
