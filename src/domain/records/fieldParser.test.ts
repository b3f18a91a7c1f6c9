import {
  buildTestRecord,
  TEST_DATE_TIME,
  TEST_LOCATION,
} from '../../../test/support/recordFixtures';
import { createFieldParser } from './fieldParser';
import { getDefinition, RECORD_TYPES } from './record';

/** Each is valid for some fields, and some of them break a rule that spans fields. */
const VALUES = [
  ...[undefined, null, true, -1, 5, 2500, NaN, [], {}],
  ...['', 'leave', '../id', '07:00', '2020-01-01', TEST_DATE_TIME],
  ...[TEST_LOCATION, { ...TEST_LOCATION, lat: 91 }],
];

it.each(RECORD_TYPES)(
  'gives the result of the whole schema for any change to a valid %s',
  type => {
    const { schema } = getDefinition(type);
    const parseFields = createFieldParser(schema);
    const validFields = buildTestRecord(type);
    for (const name of Object.keys(schema.shape)) {
      for (const value of VALUES) {
        const row = { ...validFields, [name]: value, unknownField: 1 };
        const expectedResult = schema.safeParse(row);
        const { data, error } = parseFields(row, validFields);
        expect([name, value, data, !error]).toEqual([
          name,
          value,
          expectedResult.data,
          expectedResult.success,
        ]);
      }
    }
  },
);
