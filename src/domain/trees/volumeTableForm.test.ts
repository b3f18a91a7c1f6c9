import { createI18n } from '../../i18n/createI18n';
import { createNextClassInput, listImplausibleClasses } from './girthClasses';
import { convertTableDraftUnit } from './volumeTableDraft';
import { parseVolumeTableInput } from './volumeTableForm';

const context = { t: createI18n('en').t, language: 'en', girthUnit: 'cm' };

/** Takes rows as "from|to|volume". */
function buildInputs(rows) {
  return rows.map(row => {
    const [minGirthCm, maxGirthCm, volumeM3] = row.split('|');
    return { minGirthCm, maxGirthCm, volumeM3 };
  });
}

function parseRows(rows, girthUnit = 'cm') {
  const input = { species: 'Teak', source: 'Plan', classes: buildInputs(rows) };
  return parseVolumeTableInput(input, [], { ...context, girthUnit });
}

it('sorts the classes, reads metres and Gujarati digits, and drops an unused last row', () => {
  expect(
    parseRows(['1.1||૦.૫', '0.3|1.1|0.1', '2|3|'], 'm').table.classes,
  ).toEqual([
    { minGirthCm: 30, maxGirthCm: 110, volumeM3: 0.1 },
    { minGirthCm: 110, maxGirthCm: null, volumeM3: 0.5 },
  ]);
});

it.each([
  [['30|60|'], 'volumeM3-0'],
  [['30|60|', '60|90|0.3'], 'volumeM3-0'],
  [['x|60|0.1'], 'minGirthCm-0'],
  [['60|30|0.1'], 'maxGirthCm-0'],
  [['30|60|0.1', '59|90|0.3'], 'minGirthCm-1'],
  [['30||0.1', '60|90|0.3'], 'minGirthCm-1'],
])('refuses %j at %s', (rows, expectedKey) => {
  expect(parseRows(rows)).toEqual({
    table: null,
    errors: { [expectedKey]: expect.any(String) },
  });
});

it('needs a source, and a species that has no table under any name', () => {
  const input = {
    species: 'સાગ',
    source: ' ',
    classes: buildInputs(['30|60|0.1']),
  };
  const { errors } = parseVolumeTableInput(
    input,
    [{ species: 'Teak' }],
    context,
  );
  expect(Object.keys(errors).sort()).toEqual(['source', 'species']);
});

it.each([
  [['30|60|1'], '60|90|'],
  [['31|45|1'], '46|60|'],
  [['0|30|1', '31|45|1'], '46|60|'],
  [['90||1'], '||'],
])('continues %j with %s', (rows, expectedRow) => {
  expect([createNextClassInput(buildInputs(rows), context)]).toEqual(
    buildInputs([expectedRow]),
  );
});

it('questions a volume in cubic feet, and one that falls with girth', () => {
  const { classes } = parseRows([
    '30|60|0.1',
    '60|90|0.03',
    '90|120|0.6',
    '120|150|35',
  ]).table;
  expect(listImplausibleClasses(classes)).toEqual([classes[1], classes[3]]);
});

it('converts the girths of a draft to another unit, and keeps text that is no number', () => {
  const draft = {
    girthUnit: 'cm',
    classes: buildInputs(['31|45|0.1', '4x||']),
  };
  expect(convertTableDraftUnit(draft, 'm')).toEqual({
    girthUnit: 'm',
    classes: buildInputs(['0.31|0.45|0.1', '4x||']),
  });
});
