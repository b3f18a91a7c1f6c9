import { generateRecords } from '../../dev/sampleData/generateRecords';
import { getDefinition, RECORD_TYPES } from './records/record';
import { createRowParser, UNCOMPILED_PARSE_COUNT } from './schemas';

const RECORDS = generateRecords(100, 5);
const REPLACEMENTS = [
  undefined,
  null,
  '',
  'text',
  '2026-02-30',
  -1,
  0,
  1.5,
  1e9,
  true,
  [],
  {},
];

it.each(RECORD_TYPES)(
  'parses valid and damaged %s rows alike before and after compiling',
  type => {
    const { schema } = getDefinition(type);
    const record = RECORDS.find(candidate => candidate.type === type);
    const parseRow = createRowParser(schema);
    for (let index = 0; index <= UNCOMPILED_PARSE_COUNT; index++) {
      parseRow(record);
    }
    const rows = Object.keys(record).flatMap(name =>
      REPLACEMENTS.map(value => ({ ...record, [name]: value })),
    );
    const getOutcome = ({ data, error }) => ({ data, issues: error?.issues });
    expect(rows.map(row => getOutcome(parseRow(row)))).toStrictEqual(
      rows.map(row => getOutcome(schema.safeParse(row))),
    );
    // A row is stored as JSON, and counts as changed when that text differs.
    expect(JSON.stringify(parseRow(record).data)).toBe(
      JSON.stringify(schema.parse(record)),
    );
  },
);

it('keeps parsing when the engine refuses to compile code', () => {
  const record = RECORDS.find(({ type }) => type === 'tree');
  const parseRow = createRowParser(getDefinition('tree').schema);
  const expected = parseRow(record);
  const functionSpy = jest
    .spyOn(globalThis, 'Function')
    .mockImplementation(() => {
      throw new EvalError('Code generation is disabled');
    });
  const results = Array.from({ length: UNCOMPILED_PARSE_COUNT + 1 }, () =>
    parseRow(record),
  );
  const callCount = functionSpy.mock.calls.length;
  functionSpy.mockRestore();
  expect(callCount).toBeGreaterThan(0);
  expect(results.at(-1)).toEqual(expected);
});
