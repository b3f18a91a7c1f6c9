import type { Language } from '../../src/i18n/messages';

export type BeatText = ReturnType<typeof createBeatText>;

/** Returns the names of a beat in Gir. People have roles, and a repeated item is more frequent. */
export function createBeatText(language: Language) {
  const selectText = (en: string, gu: string) => ({ en, gu })[language];
  const lion = selectText('Asiatic lion', 'સિંહ');
  const leopard = selectText('Leopard', 'દીપડો');
  const teak = selectText('Teak', 'સાગ');
  const patrolling = selectText('Patrolling', 'પેટ્રોલિંગ');
  const nearestVillage = selectText('Bhalchhel', 'ભાલછેલ');
  return {
    name: selectText('Forest guard', 'વનરક્ષક'),
    circle: selectText('Junagadh Wildlife', 'જૂનાગઢ વન્યપ્રાણી'),
    division: selectText('Gir West', 'ગીર પશ્ચિમ'),
    range: selectText('Sasan', 'સાસણ'),
    beat: selectText('Dedakadi', 'દેડકડી'),
    lion,
    leopard,
    nearestVillage,
    villages: [
      nearestVillage,
      nearestVillage,
      selectText('Haripur', 'હરિપુર'),
      selectText('Bhojde', 'ભોજદે'),
      selectText('Chitrod', 'ચિત્રોડ'),
    ],
    owners: [selectText('Maldhari', 'માલધારી'), selectText('Farmer', 'ખેડૂત')],
    trees: [
      teak,
      teak,
      teak,
      selectText('Axlewood', 'ધાવડો'),
      selectText('Tendu', 'ટીમરુ'),
    ],
    animals: [
      { species: lion, maxFemaleCount: 3 },
      { species: lion, maxFemaleCount: 2 },
      { species: leopard, maxFemaleCount: 1 },
      { species: selectText('Spotted deer', 'ચિત્તલ'), maxFemaleCount: 14 },
      { species: selectText('Sambar', 'સાબર'), maxFemaleCount: 3 },
      { species: selectText('Nilgai', 'નીલગાય'), maxFemaleCount: 4 },
    ],
    rescues: [
      { species: leopard, reason: 'well_fall' },
      { species: lion, reason: 'injured' },
      { species: selectText('Mugger crocodile', 'મગર'), reason: 'conflict' },
      { species: selectText('Indian rock python', 'અજગર'), reason: 'trapped' },
    ],
    tours: [
      {
        place: selectText('Kamleshwar dam', 'કમલેશ્વર ડેમ'),
        purpose: patrolling,
        workDone: selectText('Followed pugmarks', 'સગડ તપાસ્યા'),
      },
      {
        place: selectText('Hiran river', 'હિરણ નદી'),
        purpose: selectText('Water point checking', 'પાણીના પોઇન્ટની તપાસ'),
        workDone: selectText('Cleaned two troughs', 'બે કુંડી સાફ કરી'),
      },
      {
        place: nearestVillage,
        purpose: selectText('Beat checking', 'બીટ ચેકિંગ'),
        workDone: selectText('Checked boundary pillars', 'હદના પથ્થર તપાસ્યા'),
      },
      {
        place: selectText('Devalia', 'દેવળિયા'),
        purpose: selectText('Fire line work', 'ફાયર લાઇનનું કામ'),
        workDone: '',
      },
      { place: selectText('Sasan', 'સાસણ'), purpose: patrolling, workDone: '' },
    ],
  };
}
