import { cacheResults } from '../collections';
import type { OverlayFeature } from './mapOverlay';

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
 * Returns a function that copies the properties of a feature with its attributes as JSON, since a
 * layer can have millions of cells. Each read of `attributes` parses them.
 */
export function createAttributePacker() {
  const internText = cacheResults((text: string) => text);
  return ({ attributes, ...properties }: Properties): Properties => {
    if (!attributes) {
      return properties;
    }
    // These are kept apart, because one Gujarati letter doubles the size of a string.
    const nonAsciiValues: string[] = [];
    const values = Object.values(attributes).map(value =>
      NON_ASCII_PATTERN.test(value) ? nonAsciiValues.push(value) - 1 : value,
    );
    return Object.defineProperty(properties, 'attributes', {
      enumerable: true,
      get: createAttributeGetter(
        internText(JSON.stringify(Object.keys(attributes))),
        JSON.stringify(values),
        JSON.stringify(nonAsciiValues),
      ),
    });
  };
}
