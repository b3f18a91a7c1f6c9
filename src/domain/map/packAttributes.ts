import { cacheResults } from '../collections';
import type { OverlayFeature } from './mapOverlay';

/** These take under 10 MB, and cover the usual layer, which then pays nothing for packing. */
const MAX_UNPACKED_CELL_COUNT = 100_000;
const NON_ASCII_PATTERN = /[^ -~]/;

type Properties = OverlayFeature['properties'];

/** A number in valuesJson is an index into nonAsciiJson. */
function createAttributeGetter(
  keysJson: string,
  valuesJson: string,
  nonAsciiJson: string,
) {
  return () => {
    const keys: string[] = JSON.parse(keysJson);
    const values: (string | number)[] = JSON.parse(valuesJson);
    const nonAsciiValues: string[] = JSON.parse(nonAsciiJson);
    const attributes: Properties['attributes'] = {};
    values.forEach((value, index) => {
      attributes[keys[index]!] =
        typeof value === 'number' ? nonAsciiValues[value]! : value;
    });
    return attributes;
  };
}

/**
 * Returns a function that takes the properties of each feature of a layer, which can have millions
 * of cells. It returns the later ones with their attributes as JSON, which each read parses.
 */
export function createAttributePacker() {
  const internText = cacheResults((text: string) => text);
  let cellCount = 0;
  return (source: Properties): Properties => {
    const { attributes = {}, ...properties } = source;
    const keys = Object.keys(attributes);
    cellCount += keys.length;
    if (keys.length === 0 || cellCount <= MAX_UNPACKED_CELL_COUNT) {
      return source;
    }
    // These are kept apart, because one Gujarati letter doubles the size of a string.
    const nonAsciiValues: string[] = [];
    const values = Object.values(attributes).map(value =>
      NON_ASCII_PATTERN.test(value) ? nonAsciiValues.push(value) - 1 : value,
    );
    return Object.defineProperty(properties, 'attributes', {
      enumerable: true,
      get: createAttributeGetter(
        internText(JSON.stringify(keys)),
        JSON.stringify(values),
        JSON.stringify(nonAsciiValues),
      ),
    });
  };
}
