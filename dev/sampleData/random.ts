const MODULUS = 2147483647;
const MULTIPLIER = 48271;

export type Random = ReturnType<typeof createRandom>;

/** Returns a Lehmer generator: the same seed gives the same sequence in every engine. */
export function createRandom(seed: number) {
  // Spreads small seeds, whose first outputs would otherwise all be close to 0.
  let state = ((Math.abs(seed) * 2654435761) % (MODULUS - 1)) + 1;

  function getFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return (state - 1) / (MODULUS - 1);
  }

  /** Both ends are included. */
  function getInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(getFraction() * (maximum - minimum + 1));
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    return items[getInteger(0, items.length - 1)] as Item;
  }

  return { getFraction, getInteger, pickItem };
}
