import everydayNames from './everydayNames.json';
import {
  findSpecies,
  findTaxon,
  formatSpeciesName,
  getSpeciesKey,
  listAliases,
  listTaxa,
} from './speciesCatalog';

it.each([
  ['animal', 'Asiatic lion', ['Lion', 'lioness', 'સિંહણ', 'સાવજ', 'સીંહ']],
  ['animal', 'Indian peafowl', ['Peacock', 'ઢેલ', 'મ\u0ABE\u0AC7ર']],
  ['animal', 'Nilgai', ['Blue bull', 'bluebull', 'નીલ ગાય', 'રોઝડુ']],
  ['animal', 'Indian rock python', ['Python']],
  ['animal', 'Mugger crocodile', ['Crocodile']],
  ['animal', 'Grey langur', ['Monkey', 'વાંદરો']],
  ['animal', "Russell's viper", ['Russell’s viper', 'russells viper']],
  ['tree', 'Mango', ['અ\u0ABEંબ\u0ABE\u0AC7', 'કેરી']],
  ['tree', 'Flame of the forest', ['કેસુડો', 'કેસૂડો', 'Kesudo']],
])('counts each everyday name of the %s %s as it', (kind, name, aliases) => {
  for (const alias of aliases) {
    expect(formatSpeciesName(alias, kind, 'en')).toBe(name);
    expect(getSpeciesKey(alias, kind)).toBe(getSpeciesKey(name, kind));
  }
});

it.each(['Gidh', 'ગીધ', 'vulture'])(
  'totals %s under one name, and as no single species',
  name => {
    expect(findSpecies(name, 'animal')).toBeNull();
    expect(getSpeciesKey(name, 'animal')).toBe('vulture');
    expect(formatSpeciesName(name, 'animal', 'en')).toBe('Vulture');
    expect(formatSpeciesName(name, 'animal', 'gu')).toBe('ગીધ');
  },
);

it.each(['વાંદરો', 'Vandro', 'Grey langur'])(
  'prints %s as typed, because its species has no Gujarati name',
  name => expect(formatSpeciesName(name, 'animal', 'gu')).toBe(name),
);

it.each(['tree', 'animal'])(
  'resolves each %s alias to its taxon, or to a collective name that covers it',
  kind => {
    const conflictingAliases = listTaxa(kind).flatMap(taxon =>
      listAliases(taxon).filter(alias => {
        const match = findTaxon(alias, kind);
        return (
          match !== taxon && !match.members?.includes(taxon.scientificName)
        );
      }),
    );
    expect(conflictingAliases).toEqual([]);
  },
);

it('refers only to scientific names of the catalog', () => {
  const taxa = [...listTaxa('tree'), ...listTaxa('animal')];
  expect(taxa.map(({ scientificName }) => scientificName)).toEqual(
    expect.arrayContaining([
      ...Object.keys(everydayNames),
      ...taxa.flatMap(({ members = [] }) => members),
    ]),
  );
});
