import { cacheResults } from '../../domain/collections';
import { getLocalDate, getLocalTime } from '../../domain/time/dateTime';
import { formatSerialDate } from '../../domain/time/serialDate';

/** Day 0 of the 1904 date system, in the 1900 system. */
const SERIAL_DATE_OF_1904 = 1462;
/** 31 December 9999. */
const MAX_SERIAL_DATE = 2_958_465;
/** Quoted and escaped text, colours, conditions and locales. */
const FORMAT_LITERAL_PATTERN = /"[^"]*"|[\\_*].|\[(?!h+\])[^\]]*\]/gi;
/** The noise of a formula's result, as in 110.00000000000001. */
const NOISE_PATTERN = /\.\d*(0{9}|9{9})\d+$/;

function inspectFormat(format: string) {
  const codes = format.replace(FORMAT_LITERAL_PATTERN, '');
  const [, integerZeros = '', fractionZeros = ''] =
    /^(0+)(?:\.(00))?$/.exec(codes) ?? [];
  return {
    hasDate: /[dy]|mmm/i.test(codes),
    hasTime: /h/i.test(codes),
    digitCount: integerZeros.length,
    decimalCount: fractionZeros.length,
  };
}

/** Returns a function that gives the text of a number cell, without losing a digit that its format hides. */
export function createNumberCellFormatter(uses1904: boolean) {
  const getFormatFacts = cacheResults(inspectFormat);
  return (value: number, format: string): string => {
    const { hasDate, hasTime, digitCount, decimalCount } =
      getFormatFacts(format);
    if ((hasDate || hasTime) && value >= 0 && value < 1) {
      return hasDate && value === 0
        ? ''
        : getLocalTime(formatSerialDate(value));
    }
    // In a cell for a time, a typed 9.30 is stored as nine days and a fraction.
    if (
      (hasDate || (hasTime && value > 2400)) &&
      value >= 1 &&
      value <= MAX_SERIAL_DATE
    ) {
      const text = formatSerialDate(
        value + (uses1904 ? SERIAL_DATE_OF_1904 : 0),
      );
      return hasTime || !Number.isInteger(value) ? text : getLocalDate(text);
    }
    // The zeros tell tree 007 from tree 7, and the time 10.50 from 10.5.
    if (
      digitCount > 0 &&
      value >= 0 &&
      Number(value.toFixed(decimalCount)) === value
    ) {
      return value.toFixed(decimalCount).padStart(digitCount, '0');
    }
    const text = String(value);
    return NOISE_PATTERN.test(text)
      ? String(Number(value.toPrecision(15)))
      : text;
  };
}
