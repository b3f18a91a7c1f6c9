export interface NumberToken {
  kind: 'number';
  /** Digits and full stops, without a sign. */
  digits: string;
  decimalCount: number;
  /** `dash` may be a minus sign or punctuation, as in "Lat:-21.5". */
  prefix: 'minus' | 'dash' | null;
  /** 0 for degrees, 1 for minutes, 2 for seconds; null without a unit mark. */
  unitIndex: number | null;
  /** True when an unknown word touches the number, as a letter typed for a digit does. */
  isMistyped: boolean;
}

export interface MarkerToken {
  kind: 'label' | 'hemisphere';
  axis: 'lat' | 'lng';
  /** Only a hemisphere has one. */
  sign?: 1 | -1;
}

/** `stop` is a full stop, colon or bracket that ends a phrase; `word` and `symbol` are unknown text. */
export type Token =
  | NumberToken
  | MarkerToken
  | { kind: 'separator' | 'stop' | 'word' | 'symbol' };

export function isNumber(token?: Token): token is NumberToken {
  return token?.kind === 'number';
}

export function isMarker(token?: Token): token is MarkerToken {
  return token?.kind === 'label' || token?.kind === 'hemisphere';
}

/** Counts, measurements and times have at most two decimals. */
export function hasLongFraction({ decimalCount }: NumberToken): boolean {
  return decimalCount > 2;
}

/** True for tokens that an ordinary sentence would not contain. */
export function hasCoordinateNotation(tokens: readonly Token[]): boolean {
  const numbers = tokens.filter(isNumber);
  return (
    numbers.some(hasLongFraction) ||
    (numbers.length > 1 && numbers.some(number => number.unitIndex === 0)) ||
    (numbers.length > 0 && tokens.some(isMarker))
  );
}
