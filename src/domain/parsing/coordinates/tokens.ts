export type Axis = 'lat' | 'lng';

export interface NumberToken {
  kind: 'number';
  /** Digits and full stops, without a sign. */
  digits: string;
  /** `dash` may be a minus sign or punctuation, as in "Lat:-21.5". */
  prefix: 'minus' | 'dash' | null;
  /** 0 for degrees, 1 for minutes, 2 for seconds; null without a unit mark. */
  unitIndex: number | null;
  /** True when an unknown word touches the number, as a letter typed for a digit does. */
  isMistyped: boolean;
}

export interface MarkerToken {
  kind: 'label' | 'hemisphere';
  axis: Axis;
  isNegative: boolean;
  isSingleLetter: boolean;
}

/** `stop` is a full stop, colon or bracket that ends a phrase; `word` and `symbol` are unknown text. */
export type Token =
  | NumberToken
  | MarkerToken
  | { kind: 'separator' | 'stop' | 'word' | 'symbol' };

export function isNumber(token: Token): token is NumberToken {
  return token.kind === 'number';
}

export function isMarker(token: Token): token is MarkerToken {
  return token.kind === 'label' || token.kind === 'hemisphere';
}

export function hasFraction({ digits }: NumberToken): boolean {
  return digits.includes('.');
}

/** Counts, measurements and times have at most two decimals. */
export function hasLongFraction({ digits }: NumberToken): boolean {
  return /\.\d{3}/.test(digits);
}
