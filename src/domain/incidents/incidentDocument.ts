import { groupItems } from '../collections';
import { sumBy } from '../numbers';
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
  listOwnerNames,
  listWitnessNames,
  mergeFacts,
  type Claim,
  type ClaimList,
} from './incident';
import { formatKilledAnimals, getLivestockKind } from './livestockKind';

const MIN_WITNESS_COUNT = 2;
const SIGNED_FACT_NAMES = ['village', 'location', 'suspectedPredator'] as const;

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
      text:
        formatFieldLines(facts, field, context).join(' · ') ||
        context.t('reports.notRecorded'),
    }));
}

function buildClaimTable(
  claims: ClaimList,
  context: ReportContext,
): TableBlock {
  const facts = mergeFacts(claims);
  const { createColumn } = createColumnFactory('livestockKill', context);
  const columns = [
    createColumn(['ownerName']),
    createKindColumn(context, 19),
    createColumn(['number'], { widthPercent: 11, style: 'number' }),
    createColumn(['injuredCount'], { widthPercent: 11.5, style: 'number' }),
    createColumn(['compensationStatus'], { widthPercent: 15 }),
    createColumn(['claimAmountInr'], { widthPercent: 12, style: 'number' }),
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
  return { ...buildTable(claims), title: context.t('incidents.claims') };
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

function listSignatories(
  claims: ClaimList,
  context: ReportContext,
): TableCell[] {
  const { t } = context;
  const witnessNames = listWitnessNames(claims);
  const witnessCount = Math.max(MIN_WITNESS_COUNT, witnessNames.length);
  return [
    ...listOwnerNames(claims).map(name => [
      t('incidents.ownerSignature'),
      name,
      formatAnimals(
        claims.filter(({ ownerName }) => ownerName === name),
        context,
      ),
    ]),
    ...Array.from({ length: witnessCount }, (_, index) => [
      t('incidents.witnessSignature', { witnessNumber: index + 1 }),
      witnessNames[index] ?? `${t('reports.staffName')}:`,
    ]),
  ];
}

/** The facts, a row for each claim, and a signature for each owner and witness below what they sign. */
export function buildIncidentBody(
  claims: ClaimList,
  context: ReportContext,
): RecordBody {
  const { t } = context;
  const label = t('fields.number');
  const facts = [
    ...listFacts(FACT_NAMES, claims, context),
    { label, text: String(sumBy(claims, claim => claim.number)) },
  ];
  return {
    blocks: [
      { kind: 'facts', title: t('incidents.facts'), facts },
      buildClaimTable(claims, context),
    ],
    signatures: {
      siteSignatories: listSignatories(claims, context),
      signedFacts: [
        ...listFacts(SIGNED_FACT_NAMES, claims, context),
        { label, text: formatAnimals(claims, context) },
      ],
    },
  };
}
