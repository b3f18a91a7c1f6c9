import {
  listSpecies,
  type SpeciesKind,
} from '../../src/domain/species/speciesCatalog';
import type { Random } from './random';

const SCRIPTS = [
  {
    name: 'english',
    places: [
      'Sasan',
      'Dedakadi',
      'Kamleshwar dam',
      'Jamvala',
      'Talala',
      'Devalia',
      'Range office',
    ],
    purposes: [
      'Patrolling',
      'Night patrolling',
      'Beat checking',
      'Water point checking',
      'Fire line work',
    ],
    notes: [
      'near the water point',
      'beside the fire line',
      'fresh pugmarks on the track',
      'dry river bed',
      'checked the boundary pillar',
      'close to the farm',
    ],
  },
  {
    name: 'gujarati',
    places: [
      'સાસણ',
      'ડેડકડી',
      'કમલેશ્વર ડેમ',
      'જામવાળા',
      'તાલાલા',
      'દેવળિયા',
      'રેન્જ કચેરી',
    ],
    purposes: [
      'પેટ્રોલિંગ',
      'રાત્રિ પેટ્રોલિંગ',
      'બીટ ચેકિંગ',
      'પાણીના પોઇન્ટની તપાસ',
      'ફેરણું',
    ],
    notes: [
      'પાણીના પોઇન્ટ પાસે',
      'નદી કાંઠે',
      'તાજા સગડ મળ્યા',
      'નેસ નજીક',
      'હદના પથ્થર તપાસ્યા',
      'વાડી વિસ્તારમાં',
    ],
  },
  {
    name: 'romanised',
    places: [
      'Sasan gam',
      'Dedakadi naka',
      'Kamleshwar',
      'Jamvala thanu',
      'Talala road',
      'Devaliya',
      'Range kacheri',
    ],
    purposes: [
      'Feranu',
      'Ratri feranu',
      'Beat tapas',
      'Pani point tapas',
      'Vavetar kam',
    ],
    notes: [
      'pani na point pase',
      'nadi kanthe',
      'taja sagad malya',
      'ness najik',
      'had na pathar tapasya',
      'vadi vistar ma',
    ],
  },
] as const;

const LATIN_SYLLABLES = [
  'ka',
  'ma',
  'ra',
  'va',
  'li',
  'da',
  'so',
  'ne',
  'pi',
  'gho',
  'ja',
  'bho',
  'tu',
  'cha',
  'ha',
  'khe',
];
const GUJARATI_SYLLABLES = [
  'કા',
  'મા',
  'રા',
  'વા',
  'લી',
  'દા',
  'સો',
  'ને',
  'પી',
  'ઘો',
  'જા',
  'ભો',
  'તુ',
  'ચા',
  'હા',
  'ખે',
];

/** Returns generators of text in one script: English, Gujarati or romanised Gujarati. */
export function createSampleText({
  pickItem,
  getFraction,
  getInteger,
}: Random) {
  const script = pickItem(SCRIPTS);
  const syllables =
    script.name === 'gujarati' ? GUJARATI_SYLLABLES : LATIN_SYLLABLES;
  /** Synthetic words make the vocabulary grow with the number of records, as real names do. */
  const createWord = () =>
    Array.from({ length: getInteger(3, 4) }, () => pickItem(syllables)).join(
      '',
    );
  return {
    createWord,
    pickPlace: () => pickItem(script.places),
    pickPurpose: () => pickItem(script.purposes),
    createNotes: () => `${pickItem(script.notes)}, ${createWord()}`,
    pickSpecies(kind: SpeciesKind, isPredator = false): string {
      const candidates = listSpecies(kind).filter(
        species => !isPredator || species.isLivestockPredator,
      );
      // The cube favours the first species, so some are common and others rare.
      const species =
        candidates[Math.floor(getFraction() ** 3 * candidates.length)] ??
        pickItem(candidates);
      const names = {
        english: null,
        gujarati: species.gujaratiName,
        romanised: species.localNames[0],
      };
      return names[script.name] ?? species.englishName;
    },
  };
}
