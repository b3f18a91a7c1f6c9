import { cacheResults } from '../collections';
import type { FieldDefinition } from '../records/definition';
import {
  getDefinition,
  getFieldValue,
  type FieldRecord,
  type RecordType,
} from '../records/record';
import { listCompounds, splitIntoWords } from './words';

function listValueTerms(field: FieldDefinition, value: unknown): string[] {
  if (value === null) {
    return [];
  }
  // Only names get compounds: those of notes would double the index.
  const isName = 'historyCategory' in field && typeof value === 'string';
  const texts = [
    ...(field.codec.listSearchTexts?.(value, field.name) ?? []),
    ...(isName ? listCompounds(splitIntoWords(value)) : []),
  ];
  return splitIntoWords(texts.join(' '));
}

/**
 * Returns a function that lists the words that find a record: its text, and its species and options
 * in every language. It caches the terms of each value, so use it for one batch of records.
 */
export function createTermLister(): (record: FieldRecord) => string[] {
  const listSearchedFields = cacheResults((type: RecordType) =>
    getDefinition(type)
      .fields.filter(({ codec }) => codec.listSearchTexts)
      .map(field => ({
        field,
        listTerms: cacheResults(value => listValueTerms(field, value)),
      })),
  );
  return record => {
    const terms = new Set<string>();
    for (const { field, listTerms } of listSearchedFields(record.type)) {
      listTerms(getFieldValue(record, field)).forEach(term => terms.add(term));
    }
    return [...terms];
  };
}
