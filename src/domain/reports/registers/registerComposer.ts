import type { RecordType } from '../../records/record';
import type { StaffMember } from '../../staff/staffMember';
import { toStaffRegister } from '../../staff/staffRegister';
import {
  formatDamagedRecordTime,
  type DamagedRecord,
} from '../../storage/storedRecord';
import { formatDateRange } from '../../time/formatDate';
import type { DocumentFrame } from '../partSplitter';
import type { RecordSelection } from '../recordSelection';
import type { ReportBlock } from '../reportDocument';
import type { PeriodSelection, ReportContext } from '../reportRequest';
import {
  buildProfileBlock,
  buildSignaturesBlock,
  type RecordPosting,
  type ReportAuthor,
} from '../staffBlocks';
import { createLivestockKillRegister } from './livestockKillRegister';
import type { Register } from './register';
import { createRescueRegister } from './rescueRegister';
import { createSightingRegister } from './sightingRegister';
import { createTourDiaryRegister } from './tourDiaryRegister';
import { createTreeRegister } from './treeRegister';

const REGISTER_FACTORIES: Record<
  RecordType,
  (context: ReportContext, selection: PeriodSelection) => Register
> = {
  tree: createTreeRegister,
  tourDiary: createTourDiaryRegister,
  sighting: createSightingRegister,
  livestockKill: createLivestockKillRegister,
  rescue: createRescueRegister,
};

/** One document: the records of one type under one posting. */
export interface RegisterPlan {
  selection: PeriodSelection;
  posting: RecordPosting;
  register: Register;
}

/** Returns a register with empty totals. It reads nothing: the caller passes it records. */
export function createRegister(
  selection: PeriodSelection,
  context: ReportContext,
  staffMembers: readonly StaffMember[] = [],
): Register {
  const ownRegister = REGISTER_FACTORIES[selection.type](context, selection);
  const register =
    selection.source === 'staff'
      ? toStaffRegister(ownRegister, selection, staffMembers, context)
      : ownRegister;
  // A report on chosen records must not add others.
  return selection.recordIds ? { ...register, appendix: undefined } : register;
}

export function isAbstract(
  { type }: RecordSelection,
  { isAbstractOnly, format }: ReportContext,
): boolean {
  return isAbstractOnly && type === 'tree' && format === 'pdf';
}

/** Returns a line for each condition of selection other than its type and dates. */
export function describeFilters(
  { source, compartment, statuses, recordIds }: Omit<RecordSelection, 'type'>,
  { t }: ReportContext,
): string[] {
  const statusNames = statuses?.map(status => t(`options.${status}`));
  return [
    source === 'staff' ? t('staff.title') : '',
    compartment ? `${t('fields.compartment')}: ${compartment}` : '',
    statusNames ? `${t('fields.status')}: ${statusNames.join(', ')}` : '',
    recordIds ? t('reports.selectedRecords') : '',
  ].filter(Boolean);
}

export function buildRegisterFrame(
  { selection, posting, register }: RegisterPlan,
  author: ReportAuthor,
  context: ReportContext,
): DocumentFrame {
  const { t, language } = context;
  return {
    title: isAbstract(selection, context)
      ? t('reports.abstractTitle')
      : (register.title ?? t(`reports.${selection.type}Register`)),
    subtitles: [
      formatDateRange(selection.dateRange, language),
      ...describeFilters(selection, context),
    ],
    blocks: [
      buildProfileBlock(author, posting, context),
      ...(register.headingBlocks ?? []),
    ],
    signatures: buildSignaturesBlock(author, posting, context),
  };
}

/** Names the damaged records, so that nobody signs an incomplete list unawares. */
export function buildDamageBlocks(
  damagedRecords: Iterable<DamagedRecord>,
  context: ReportContext,
): ReportBlock[] {
  const { t } = context;
  const facts = [...damagedRecords].map(record => ({
    label: t(`recordNames.${record.type}`),
    text: formatDamagedRecordTime(record, context),
  }));
  return facts.length > 0
    ? [{ kind: 'facts', title: t('damage.reportTitle'), facts }]
    : [];
}
