import {
  buildTestRecord,
  TEST_DATE_TIME,
} from '../../../test/support/recordFixtures';
import { createI18n } from '../../i18n/createI18n';
import { stepCount } from '../fields/numberCodecs';
import { convertRecordToValues } from '../forms/draft';
import { sightingDefinition } from '../records/sighting';
import {
  hasFixedTotal,
  listSightingQuestions,
  updateTotal,
} from './sightingTotal';

/** Runs steps such as `young+`, `count-` and `count=3` on a new form, and returns its total. */
function runSteps(steps) {
  let values = {};
  let total = { isTotalFixed: false };
  for (const step of steps.split(' ')) {
    const [name, operator, text] = step.split(/([-+=])/);
    const changes = {
      [name]:
        operator === '='
          ? text
          : stepCount(values[name] ?? '', Number(`${operator}1`)),
    };
    total = updateTotal(total.isTotalFixed, changes, values);
    values = { ...values, ...total.inputs, ...changes };
  }
  return values.count;
}

it.each([
  ['maleCount=2 femaleCount=૩ young=4', '9'],
  ['maleCount=2 femaleCount=3 young=4 adults=5 subAdults+', '10'],
  ['adults=4 maleCount+', '4'],
  ['young+ young+ young-', '1'],
  ['young+ young-', ''],
  ['young=many maleCount+', '1'],
  ['count=3 adults=2 young=2', '3'],
  ['count+ count+ count+ adults+ adults+ young+ young+', '3'],
  ['adults=2 young=2 count- young+', '3'],
  ['young=2 count=', ''],
  ['count+ count- young=2', '2'],
])('%s gives the total "%s"', (steps, expectedTotal) => {
  expect(runSteps(steps)).toBe(expectedTotal);
});

it.each([
  [{ values: { count: '5', young: '2' } }, true],
  [{ values: { count: '2', young: '2' } }, false],
  [{ values: { count: '2', young: '2' }, isTotalFixed: true }, true],
])('opens %j with a fixed total: %s', (draft, expected) => {
  expect(hasFixedTotal(draft)).toBe(expected);
});

it('asks once about a total below its parts, and offers their sum', () => {
  const fields = buildTestRecord('sighting', {
    count: 5,
    maleCount: 2,
    femaleCount: 3,
    young: 4,
  });
  const now = new Date(TEST_DATE_TIME);
  const listQuestions = savedFields =>
    listSightingQuestions(
      {
        definition: sightingDefinition,
        fields,
        savedFields,
        values: convertRecordToValues(fields, 'cm'),
        openedAt: now,
        now,
      },
      { t: createI18n('en').t },
    );
  expect(listQuestions(null)).toMatchObject([
    { title: 'Is the total 5?', correction: { changes: { count: 9 } } },
  ]);
  expect(listQuestions(fields)).toEqual([]);
});
