import type { Steps } from '../tasks/task';
import { NAME_COLUMN, type OverlayFeature } from './mapOverlay';

const SAMPLE_COUNT = 5;
const NAME_SUFFIX = '(n|nm|na|nam|name|no|num|number)?(e|en|eng|g|gu|guj)?';
/** From fine to coarse. A shapefile cuts a key to ten letters, hence the short forms. */
const PLACE_KEY_PATTERNS = [
  'name|title|label|નામ',
  // These units are known by a number, so their id is no row number.
  '(pillar|plot|coupe?|survey|khasra|પ્લોટ|સર્વે)(id)?',
  'sub(compartment|compt*|cm?pt)(id)?',
  '(compartm(en?t?)?|compt*|cm?pt|ક(મ્|ં)પાર્ટમેન્ટ)(id)?',
  'vidi|site|place|hamlet|ward|sector|વીડી',
  'village|vill?|gam|town|ગામ',
  'beat|બીટ',
  'block|round|રાઉન્ડ',
  'taluka?|tehsil|subdist(rict)?|zone|તાલુકો|તાલુકા',
  'range|રેન્જ',
  'district|dist|dt|જિલ્લો|જિલ્લા',
  'division|divi?|વિભાગ',
  'circle|વર્તુળ',
  'state|st',
].map(
  unit =>
    new RegExp(
      `^(nameof|forest|revenue|f)?(${unit})(${NAME_SUFFIX}|(નું)?નામ|નંબર|નં)$`,
    ),
);
const OTHER_NAME_KEY_PATTERN = /(name?|desc|નામ)$/;
const PERSON_KEY_PATTERN =
  /owner|offic|guard|forester|ranger|staff|farmer|holder|khatedar|benef|applic|claim|father|husband|surveyor|user|person|charge|sarpanch|talati|contact|employ|member|observer|corporator|first|last|surname|^(rfo|dcf|acf|dfo|bg|fg|mla|mp|emp)|માલિક|ખેડૂત|ખાતેદાર|અધિકારી|રક્ષક/;
/** A title, two initials, or a Gujarati honorific ending. */
const PERSON_VALUE_PATTERN =
  /^(shri|smt|mrs?|ms|dr|શ્રી)[. ]|^([a-z]\. ?){2}[a-z]{3}|(bhai|ben|sinh|kumar|ભાઈ|બેન|સિંહ)( |$)/i;

export interface OverlayColumn {
  key: string;
  /** At most SAMPLE_COUNT, unless the key suggests a label. */
  distinctCount: number;
  /** The first distinct values. */
  samples: string[];
}

function describeKey(key: string) {
  const letters = key.toLowerCase().replace(/[^\p{L}\p{M}]/gu, '');
  return {
    letters,
    rank: PLACE_KEY_PATTERNS.findIndex(pattern => pattern.test(letters)),
    isOtherName: OTHER_NAME_KEY_PATTERN.test(letters),
  };
}

/** The distinct values of all columns would not fit the heap. */
function createColumn(key: string) {
  const { rank, isOtherName } = describeKey(key);
  return {
    maxCount: rank >= 0 || isOtherName ? Infinity : SAMPLE_COUNT,
    values: new Set<string>(),
  };
}

/** Lists the columns that have a value, with NAME_COLUMN first. */
export function* summarizeColumns(
  features: readonly Pick<OverlayFeature, 'properties'>[],
): Steps<OverlayColumn[]> {
  const columns = new Map([[NAME_COLUMN, createColumn(NAME_COLUMN)]]);

  function addValue(key: string, value: string | undefined) {
    if (value) {
      let column = columns.get(key);
      if (!column) {
        columns.set(key, (column = createColumn(key)));
      }
      if (column.values.size < column.maxCount) {
        column.values.add(value);
      }
    }
  }

  for (const { properties } of features) {
    if (!properties.partIndex) {
      addValue(NAME_COLUMN, properties.name);
      const { attributes } = properties;
      for (const key in attributes) {
        addValue(key, attributes[key]);
      }
      yield;
    }
  }
  return Array.from(columns, ([key, { values }]) => ({
    key,
    distinctCount: values.size,
    samples: Array.from(values).slice(0, SAMPLE_COUNT),
  })).filter(({ distinctCount }) => distinctCount > 0);
}

function describeCandidate(column: OverlayColumn) {
  const { letters, rank, isOtherName } = describeKey(column.key);
  const hasMostly = (pattern: RegExp) =>
    column.samples.filter(sample => pattern.test(sample)).length * 2 >
    column.samples.length;
  return {
    ...column,
    rank,
    isNumeric: /(no|num|number)$/.test(letters) || hasMostly(/^[\d.]+$/),
    isOtherName,
    isPersonal:
      PERSON_KEY_PATTERN.test(letters) || hasMostly(PERSON_VALUE_PATTERN),
  };
}

/** Returns the key of the finest place column that tells featureCount features apart. */
function selectLabelKey(
  columns: readonly OverlayColumn[],
  featureCount: number,
): string | undefined {
  const candidates = columns
    .map(describeCandidate)
    .filter(({ isPersonal }) => !isPersonal);
  // Converters fill a Name column with row numbers, so a numeric one ranks last.
  const getOrder = ({ rank, isNumeric }: (typeof candidates)[number]) =>
    isNumeric ? (rank || PLACE_KEY_PATTERNS.length) + 0.5 : rank;
  const places = candidates
    .filter(({ rank }) => rank >= 0)
    .sort((first, second) => getOrder(first) - getOrder(second));
  const maxDistinctCount = Math.max(
    ...places.map(({ distinctCount }) => distinctCount),
  );
  const column =
    places.find(
      ({ distinctCount }) =>
        distinctCount >= Math.min(2, featureCount) &&
        distinctCount * 2 >= maxDistinctCount,
    ) ??
    candidates.find(
      ({ isOtherName, isNumeric, distinctCount }) =>
        isOtherName && !isNumeric && distinctCount > maxDistinctCount,
    ) ??
    places[0];
  return column?.key;
}

export function getColumnValue(
  properties: OverlayFeature['properties'],
  key: string,
): string {
  const value =
    key === NAME_COLUMN ? properties.name : properties.attributes?.[key];
  // A key such as `constructor` finds a member of Object.prototype in a row that lacks it.
  return typeof value === 'string' ? value : '';
}

/** Sets properties.name of each feature that has no name of its own. */
export function* assignDefaultLabels(
  features: readonly Pick<OverlayFeature, 'properties'>[],
): Steps {
  // An archive can hold layers with different columns, so the remainder gets its own choice.
  let unnamed = features.filter(
    ({ properties }) => 'attributes' in properties && !properties.name,
  );
  while (unnamed.length > 0) {
    const key = selectLabelKey(
      yield* summarizeColumns(unnamed),
      unnamed.length,
    );
    if (!key) {
      break;
    }
    for (const { properties } of unnamed) {
      const name = getColumnValue(properties, key);
      Object.assign(properties, name && { name });
      yield;
    }
    unnamed = unnamed.filter(({ properties }) => !properties.name);
  }
  yield;
  features.forEach(({ properties }, index) => {
    const name = features[index - (properties.partIndex ?? 0)]?.properties.name;
    if (name) {
      properties.name = name;
    }
  });
}
