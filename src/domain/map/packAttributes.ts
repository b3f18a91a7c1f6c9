import { cacheResults } from '../collections';
import type { OverlayFeature } from './mapOverlay';

type Properties = OverlayFeature['properties'];

function createAttributeGetter(keysJson: string, valuesJson: string) {
  return () => {
    const values: string[] = JSON.parse(valuesJson);
    const attributes: Properties['attributes'] = {};
    JSON.parse(keysJson).forEach((key: string, index: number) => {
      attributes[key] = values[index]!;
    });
    return attributes;
  };
}

/**
 * Returns a function that copies the properties of a feature with all attribute values in one
 * string, since a layer can have millions of cells. Each read of `attributes` parses that string.
 */
export function createAttributePacker() {
  const internText = cacheResults((text: string) => text);
  return ({ attributes, ...properties }: Properties): Properties =>
    attributes
      ? Object.defineProperty(properties, 'attributes', {
          enumerable: true,
          get: createAttributeGetter(
            internText(JSON.stringify(Object.keys(attributes))),
            JSON.stringify(Object.values(attributes)),
          ),
        })
      : properties;
}
