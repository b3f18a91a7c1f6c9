import { groupItems, joinDetails } from '../collections';
import { clampNumber, sumBy } from '../numbers';
import { formatFieldLines, type RecordBody } from '../reports/recordDocument';
import { createColumnFactory } from '../reports/registers/columnFactory';
import { createKindColumn } from '../reports/registers/livestockKillRegister';
import { createRecordTableBuilder } from '../reports/registers/recordTable';
import type {
  LabeledText,
  TableBlock,
  TableCell,
} from '../reports/reportDocument';
import { listReportedFields } from '../reports/reportFields';
import type { ReportContext } from '../reports/reportRequest';
import {
  FACT_NAMES,
  listClaimDetails,
  listWitnessNames,
  mergeFacts,
  type Claim,
  type ClaimList,
} from './incident';
import { formatKilledAnimals, getLivestockKind } from './livestockKind';

const MIN_WITNESS_COUNT = 2;
/** The rows share this height, which leaves the first page room for two rows of other signatures. */
const CLAIM_ROWS_HEIGHT_MM = 80;
/** Enough for a thumbprint. */
const MAX_ROW_HEIGHT_MM = 16;
/** A ruled line of a register. */
const MIN_ROW_HEIGHT_MM = 9;

function listFacts(
  names: readonly string[],
  claims: ClaimList,
  context: ReportContext,
): LabeledText[] {
  const facts = mergeFacts(claims);
  const fields = listReportedFields('livestockKill', context);
  return names
    .flatMap(name => fields.find(field => field.name === name) ?? [])
    .map(field => ({
      label: field.label,
      text: formatFieldLines(facts, field, context).join(' · '),
    }));
}

/** Returns a row for each claim, in which its owner signs. */
function buildClaimTable(
  claims: ClaimList,
  signatureHeightMm: number,
  context: ReportContext,
): TableBlock {
  const facts = mergeFacts(claims);
  const { createColumn } = createColumnFactory('livestockKill', context);
  const columns = [
    createColumn(['ownerName']),
    createKindColumn(context, 16),
    createColumn(['number'], { widthPercent: 8, style: 'number' }),
    createColumn(['injuredCount'], { widthPercent: 8, style: 'number' }),
    createColumn(['compensationStatus'], { widthPercent: 13.5 }),
    createColumn(['claimAmountInr'], { widthPercent: 8.5, style: 'number' }),
  ];
  const shownNames = [
    'location',
    ...columns.flatMap(({ fieldNames }) => fieldNames),
  ];
  const buildTable = createRecordTableBuilder(columns, context, claim =>
    listClaimDetails(claim as Claim, facts, context).filter(
      ({ name }) => !shownNames.includes(name),
    ),
  );
  const table = buildTable(claims);
  const heading = context.t('incidents.ownerSignature');
  return {
    ...table,
    title: context.t('incidents.claims'),
    columns: [...table.columns, { heading, widthPercent: 17.5 }],
    signatureHeightMm,
  };
}

/** Returns the number killed of each kind. */
function formatAnimals(
  claims: readonly Claim[],
  context: ReportContext,
): string {
  return groupItems(claims, getLivestockKind)
    .map(group =>
      formatKilledAnimals(
        { ...group[0], number: sumBy(group, claim => claim.number) },
        context,
      ),
    )
    .join(', ');
}

/** Returns what every page repeats, because any page can hold signatures. */
function listSubtitles(claims: ClaimList, context: ReportContext): string[] {
  const places = listFacts(['village', 'location'], claims, context);
  const predators = listFacts(['suspectedPredator'], claims, context);
  return [
    joinDetails(places.map(({ text }) => text)),
    joinDetails([
      formatAnimals(claims, context),
      ...predators.map(({ label, text }) => text && `${label}: ${text}`),
    ]),
  ];
}

function listWitnessSignatories(
  claims: ClaimList,
  { t }: ReportContext,
): TableCell[] {
  const witnessNames = listWitnessNames(claims);
  const witnessCount = Math.max(MIN_WITNESS_COUNT, witnessNames.length);
  return Array.from({ length: witnessCount }, (_, index) => [
    t('incidents.witnessSignature', { witnessNumber: index + 1 }),
    witnessNames[index] ?? `${t('reports.staffName')}:`,
  ]);
}

/** The spaces for signatures shrink as the claims increase, so that the first page holds more. */
export function buildIncidentBody(
  claims: ClaimList,
  context: ReportContext,
): RecordBody {
  const { t } = context;
  const facts = [
    ...listFacts(FACT_NAMES, claims, context).map(({ label, text }) => ({
      label,
      text: text || t('reports.notRecorded'),
    })),
    {
      label: t('fields.number'),
      text: String(sumBy(claims, claim => claim.number)),
    },
  ];
  const rowHeightMm = clampNumber(
    CLAIM_ROWS_HEIGHT_MM / claims.length,
    MIN_ROW_HEIGHT_MM,
    MAX_ROW_HEIGHT_MM,
  );
  return {
    subtitles: listSubtitles(claims, context),
    blocks: [
      { kind: 'facts', title: t('incidents.facts'), facts },
      buildClaimTable(claims, rowHeightMm, context),
    ],
    signatures: {
      siteSignatories: listWitnessSignatories(claims, context),
      isCompact: rowHeightMm < MAX_ROW_HEIGHT_MM,
    },
  };
}
