import { generateRecords } from '../../../dev/sampleData/generateRecords';
import { createI18n } from '../../i18n/createI18n';
import { listInputFields } from '../records/definition';
import { getDefinition } from '../records/record';
import { convertRecordToValues, createInitialValues } from './draft';
import { createFormSchema, describeIssue } from './formSchema';

function parseInputs(type, inputs) {
  const context = { t: createI18n('en').t, girthUnit: 'cm' };
  const definition = getDefinition(type);
  return createFormSchema(definition, context).safeParse(
    { ...createInitialValues(type, new Date()), ...inputs },
    { error: issue => describeIssue(issue, context, definition.fields) },
  );
}

it('reports unreadable, out-of-range and missing inputs in one pass', () => {
  const { error } = parseInputs('tree', {
    species: ' \u200B',
    girthCm: '2001',
    heightM: '1,250',
  });
  expect(
    Object.fromEntries(
      error.issues.map(({ path, message }) => [path[0], message]),
    ),
  ).toEqual({
    location: 'This is required.',
    species: 'This is required.',
    condition: 'This is required.',
    girthCm: 'Must be at most 2000 cm.',
    heightM: expect.stringContaining('comma'),
  });
});

it('needs only the date of a leave day, and drops its journey', () => {
  const { data } = parseInputs('tourDiary', {
    isLeave: true,
    fromPlace: 'Sasan',
    distanceKm: '12',
  });
  expect(data).toMatchObject({
    isLeave: true,
    startTime: '00:00',
    endTime: '00:00',
    mode: 'other',
    fromPlace: '',
    distanceKm: null,
  });
});

it.each(['cm', 'm'])(
  'returns a saved record unchanged from an untouched form in %s',
  girthUnit => {
    for (const record of generateRecords(200, 7)) {
      const definition = getDefinition(record.type);
      const fields = createFormSchema(definition, { girthUnit }).parse(
        convertRecordToValues(record, girthUnit),
      );
      for (const { name } of listInputFields(definition)) {
        expect(fields[name]).toEqual(record[name]);
      }
    }
  },
);
