import { LANGUAGES, MESSAGES } from '../../i18n/messages';
import { groupItems } from '../collections';
import type { FormatContext } from '../formatContext';
import { getIncidentId, summarizeIncident } from '../incidents/incident';
import { summarizeRecord } from '../records/formatRecord';
import { countTreesBySpecies } from '../records/groupRecords';
import { RECORD_TYPES, type FieldRecord } from '../records/record';

export const WORK_RECORD_TYPES = RECORD_TYPES.filter(
  type => type !== 'tourDiary',
);

/** Keeps a census day's summary within one cell of the printed diary. */
const MAX_ITEM_COUNT = 10;
const ITEM_SEPARATOR = '; ';
const LINE_PATTERN = /^(.+?) \((\d+)\): (.*)$/;
/** The part of an item that the app wrote, as opposed to what the user typed after it. */
const TREE_ITEM_PATTERN = /^[^×]+ × \d+/;
const RECORD_ITEM_PATTERN =
  /^[^×]+?(?: × \d+(?:, [^×]+ × \d+)*)?(?: \((?:[^()]|\([^()]*\))*\))+/;

type WorkRecordType = (typeof WORK_RECORD_TYPES)[number];

/**
 * Trees are added up by species, and the claims of one incident are one item. Sightings stay
 * apart: pugmarks must not count as animals seen.
 */
function listItems(
  records: readonly FieldRecord[],
  context: FormatContext,
): string[] {
  if (records.every(record => record.type === 'tree')) {
    return countTreesBySpecies(records, context).map(
      ({ name, treeCount }) => `${name} × ${treeCount}`,
    );
  }
  const summaries = records.every(record => record.type === 'livestockKill')
    ? groupItems(records, getIncidentId).map(claims =>
        summarizeIncident(claims, context),
      )
    : records.map(record => summarizeRecord(record, context));
  return summaries.map(({ title, subtitle }) => `${title} (${subtitle})`);
}

function isSummaryLine(line: string, type: WorkRecordType): boolean {
  const heading = LINE_PATTERN.exec(line)?.[1];
  return LANGUAGES.some(
    language => MESSAGES[language].workSummary[type] === heading,
  );
}

export function listSummarizedTypes(workDone: string): WorkRecordType[] {
  const lines = workDone.split('\n');
  return WORK_RECORD_TYPES.filter(type =>
    lines.some(line => isSummaryLine(line, type)),
  );
}

function findOmissionText(item: string): string | undefined {
  const omittedCount = /\d+/.exec(item)?.[0] ?? '0';
  return LANGUAGES.map(language =>
    MESSAGES[language].workSummary.omitted.replace(
      '{{omittedCount}}',
      omittedCount,
    ),
  ).find(text => item.startsWith(text));
}

/** Splits each item of a summary line into the text that the app wrote and the user's addition. */
function parseItems(line: string, type: WorkRecordType) {
  const [, , recordCount, body] = LINE_PATTERN.exec(line) ?? [];
  const pattern = type === 'tree' ? TREE_ITEM_PATTERN : RECORD_ITEM_PATTERN;
  const itemCount = Math.min(Number(recordCount), MAX_ITEM_COUNT);
  return (body?.split(ITEM_SEPARATOR) ?? []).map((item, index) => {
    const text =
      (index < itemCount ? pattern.exec(item)?.[0] : findOmissionText(item)) ??
      '';
    return { text, addition: item.slice(text.length) };
  });
}

/** Returns the line for the records of type, with what the user added to previousLine. */
function formatLine(
  type: WorkRecordType,
  allRecords: readonly FieldRecord[],
  previousLine: string,
  context: FormatContext,
): string {
  const { t } = context;
  const records = allRecords.filter(record => record.type === type);
  const texts = listItems(records, context);
  const count = type === 'tree' ? records.length : texts.length;
  const omittedCount = texts.splice(MAX_ITEM_COUNT).length;
  if (omittedCount > 0) {
    texts.push(t('workSummary.omitted', { omittedCount }));
  }
  const heading = count > 0 ? `${t(`workSummary.${type}`)} (${count}): ` : '';
  if (
    heading &&
    previousLine.startsWith(heading + texts.join(ITEM_SEPARATOR))
  ) {
    return previousLine;
  }
  const previousItems = parseItems(previousLine, type);
  const items = texts.map(text => {
    // An addition in brackets is parsed as part of the text.
    const index = previousItems.findIndex(item =>
      `${item.text} `.startsWith(`${text} `),
    );
    const [item] = index < 0 ? [] : previousItems.splice(index, 1);
    return item ? item.text + item.addition : text;
  });
  const additions = previousItems.map(({ addition }) =>
    addition.replace(/^[\s.,]+/, ''),
  );
  return (
    heading + [...items, ...additions].filter(Boolean).join(ITEM_SEPARATOR)
  );
}

/** Returns workDone with one current summary of records. It replaces one in either language. */
export function mergeWorkSummary(
  workDone: string,
  records: readonly FieldRecord[],
  context: FormatContext,
  types = WORK_RECORD_TYPES,
): string {
  const lines = workDone.trim().split('\n');
  for (const type of types) {
    const index = lines.findIndex(line => isSummaryLine(line, type));
    const line = formatLine(type, records, lines[index] ?? '', context);
    if (index >= 0) {
      lines.splice(index, 1, ...(line ? [line] : []));
    } else if (!workDone.includes(line)) {
      lines.push(line);
    }
  }
  return lines.join('\n').trim();
}

/** Returns workDone in which no summary line lists any of previousRecords that records lacks. */
export function removeLostRecords(
  workDone: string,
  previousRecords: readonly FieldRecord[],
  records: readonly FieldRecord[],
  context: FormatContext,
): string {
  const ids = new Set(records.map(({ id }) => id));
  const types = listSummarizedTypes(workDone).filter(type =>
    previousRecords.some(record => record.type === type && !ids.has(record.id)),
  );
  return types.length > 0
    ? mergeWorkSummary(workDone, records, context, types)
    : workDone;
}
