import {
  buildTestDraft,
  TEST_DATE_TIME,
  TEST_LOCATION,
} from '../../../test/support/recordFixtures';
import { createI18n } from '../../i18n/createI18n';
import { draftSchema } from '../forms/draftSchema';
import { formatFieldValue } from '../records/formatRecord';
import { getFieldLocation } from '../records/record';
import { girthCodec } from '../trees/girthCodec';
import { booleanCodec, createOptionCodec } from './choiceCodecs';
import { locationCodec } from './locationCodec';
import { decimalCodec, integerCodec, rupeeCodec } from './numberCodecs';
import { createSpeciesCodec } from './textCodecs';
import { dateCodec, dateTimeCodec } from './timeCodecs';

const context = {
  t: createI18n('en').t,
  language: 'en',
  girthUnit: 'm',
  coordinateFormat: 'decimalDegrees',
};

it.each([
  ['1.5', decimalCodec, 1.5],
  ['0', integerCodec, 0],
  ['1,25,000', rupeeCodec, 125000],
  ['1.1', girthCodec, 110],
  ['No', booleanCodec, false],
  ['On foot', createOptionCodec('picker', ['foot']), 'foot'],
  ['Teak', createSpeciesCodec('tree'), 'સાગ'],
  ['10 Mar 2026', dateCodec, '2026-03-10'],
  ['10 Mar 2026, 09:30', dateTimeCodec, TEST_DATE_TIME],
  [
    '21.124300, 70.824200 (Mock location)',
    locationCodec,
    { ...TEST_LOCATION, isMocked: true },
  ],
])('formats "%s", and parses its input back', (expectedText, codec, value) => {
  expect(codec.formatValue(value, context)).toBe(expectedText);
  expect(codec.parseInput(codec.createInput(value, context), context)).toEqual({
    ok: true,
    value,
  });
});

it('does not treat an object of another kind as a location', () => {
  const field = { name: 'tags', codec: { formatValue: list => list.join() } };
  const fields = { tags: ['form', 'photo'] };
  expect(formatFieldValue(fields, field, context)).toBe('form,photo');
  expect(getFieldLocation(fields, field)).toBeNull();
  const draft = buildTestDraft('rescue', { values: fields });
  expect(draftSchema.parse(draft)).toStrictEqual(draft);
});
