import { createAttributePacker } from './packAttributes';

it('keeps the properties of a wide layer equal, and packs only its later rows', () => {
  const rows = Array.from({ length: 1200 }, (_, index) => ({
    name: `Plot ${index}`,
    attributes: Object.fromEntries(
      Array.from({ length: 99 + (index % 3) }, (__, column) => [
        `ખાનું ${column}`,
        ['0', `સાસણ ${index}`, '"a"\n\\', `${index}`][(index + column) % 4],
      ]),
    ),
  }));
  const packedRows = rows.map(createAttributePacker());
  expect(JSON.stringify(packedRows)).toBe(JSON.stringify(rows));
  expect(packedRows[0]).toBe(rows[0]);
  expect(packedRows.at(-1).attributes).not.toBe(rows.at(-1).attributes);
});
