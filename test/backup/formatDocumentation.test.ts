import { readFileSync } from 'node:fs';
import { METADATA_SCHEMAS } from '../../src/domain/backup/archiveManifest';
import { getDefinition } from '../../src/domain/records/record';
import { USER_TABLES } from '../../src/repositories/storage/userTables';

const PAGE_TEXT = readFileSync(
  `${__dirname}/../../docs/backup-format.md`,
  'utf8',
);

const listCodeWords = text =>
  Array.from(text.matchAll(/`(\w+)`/g), ([, word]) => word);

/** Returns the property names of every object in schema, at any depth. */
function listPropertyNames(schema) {
  const { shape = {}, options = [], items = [], ...definition } = schema.def;
  const children = [
    ...Object.values(shape),
    ...options,
    ...items,
    ...['innerType', 'element', 'valueType', 'in'].flatMap(
      name => definition[name] ?? [],
    ),
  ];
  return [...Object.keys(shape), ...children.flatMap(listPropertyNames)];
}

it.each([
  ...USER_TABLES.map(({ archiveName, recordType, schema }) => [
    archiveName,
    recordType ? getDefinition(recordType).schema : schema,
  ]),
  ...Object.entries(METADATA_SCHEMAS),
])(
  'lists exactly the fields of %s, and names each nested property',
  (archiveName, schema) => {
    const line = PAGE_TEXT.split('\n').find(text =>
      text.startsWith(`| \`${archiveName}\` `),
    );
    const [required, optional] = line
      .split('|')
      .slice(2, 4)
      .map(cell => listCodeWords(cell).sort());
    const { shape } = schema.def.in ?? schema;
    const names = Object.keys(shape).sort();
    const isOptional = name => shape[name].safeParse(undefined).success;
    expect({ required, optional }).toEqual({
      required: names.filter(name => !isOptional(name)),
      optional: names.filter(isOptional),
    });
    const documentedNames = listCodeWords(PAGE_TEXT);
    expect(
      listPropertyNames(schema).filter(name => !documentedNames.includes(name)),
    ).toEqual([]);
  },
);
