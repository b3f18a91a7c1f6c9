import { z } from 'zod';
import type { KeyValueStore } from '../../adapters/platform';
import { baseMapSchema } from '../../domain/map/baseMap';
import { guidanceTargetSchema } from '../../domain/map/guidance';
import { MAP_LAYERS, type MapLayer } from '../../domain/map/mapLayer';
import { measurementSchema } from '../../domain/map/measurement';

/** A value in the key-value store that outlasts its screen and a restart. Backups leave it out. */
export interface DeviceStateEntry<Value> {
  key: string;
  /** text is null when nothing is stored. Throws for text that is invalid. */
  parseValue(text: string | null): Value;
  /** Null removes the key. */
  formatValue(value: Value): string | null;
}

function createJsonEntry<Value>(
  key: string,
  schema: z.ZodType<Value>,
): DeviceStateEntry<Value> {
  return {
    key,
    parseValue: text =>
      schema.parse(text === null ? undefined : JSON.parse(text)),
    formatValue: value => JSON.stringify(value),
  };
}

export const MAP_LAYER_ENTRY: DeviceStateEntry<MapLayer> = {
  key: 'mapLayer',
  parseValue: text => MAP_LAYERS.find(layer => layer === text) ?? 'road',
  formatValue: layer => layer,
};

/** Null until the user has chosen. It is no preference, which a restore brings from another phone: each phone asks once. */
export const ROUTE_CONSENT_ENTRY = createJsonEntry(
  'recordsPatrolRoute',
  z.boolean().nullable().default(null),
);

export const GUIDANCE_TARGET_ENTRY = createJsonEntry(
  'guidanceTarget',
  guidanceTargetSchema.nullable().default(null),
);

export const MEASUREMENT_ENTRY = createJsonEntry(
  'measurement',
  measurementSchema.nullable().default(null),
);

export const BASE_MAPS_ENTRY = createJsonEntry(
  'baseMaps',
  z.array(baseMapSchema).default([]),
);

export async function loadDeviceState<Value>(
  store: KeyValueStore,
  { key, parseValue }: DeviceStateEntry<Value>,
): Promise<Value> {
  return parseValue(await store.getItem(key));
}

export function writeDeviceState<Value>(
  store: KeyValueStore,
  { key, formatValue }: DeviceStateEntry<Value>,
  value: Value,
): Promise<void> {
  const text = formatValue(value);
  return text === null ? store.removeItem(key) : store.setItem(key, text);
}
