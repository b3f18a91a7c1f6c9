import { NIL, v5 as createNamedUuid } from 'uuid';
import { excludeStoredRows } from '../../database/tables';
import { cacheResults } from '../../domain/collections';
import type { FormatContext } from '../../domain/formatContext';
import type { ColumnMapping } from '../../domain/imports/columnMapping';
import {
  readRegister,
  type AcceptedRow,
  type RegisterRows,
} from '../../domain/imports/readRegister';
import type { RegisterFile } from '../../domain/imports/sheet';
import { FACT_NAMES, getIncidentId } from '../../domain/incidents/incident';
import {
  getFieldValue,
  type RecordFields,
  type RecordType,
} from '../../domain/records/record';
import { getMemberId, getStaffRowId } from '../../domain/staff/staffRecord';
import type { TaskControls } from '../../domain/tasks/task';
import { getLocalTime } from '../../domain/time/dateTime';
import { loadProfile } from '../../repositories/profile/profileRepository';
import type { AppServices } from '../../services/appServices';
import { findEqualRows } from '../../services/imports/findEqualRows';
import { createStepRunner } from '../../services/tasks/createStepRunner';

export type ImportRow = AcceptedRow & { id: string };

export interface ImportPreview extends Omit<RegisterRows, 'acceptedRows'> {
  type: RecordType;
  newRows: ImportRow[];
  /** The rows whose author has another staff ID. */
  staffRows: ImportRow[];
  /** The rows that this phone already has. */
  knownRows: ImportRow[];
}

export interface ImportRequest {
  file: RegisterFile;
  mapping: ColumnMapping;
  context: FormatContext;
}

/** A row of one file always gets the same id, so it stays known after an edit or with another mapping. */
function assignIds(
  { file, mapping }: ImportRequest,
  rows: readonly AcceptedRow[],
): ImportRow[] {
  const sheetId = createNamedUuid(
    `${file.sha256} ${mapping.sheetIndex} ${mapping.type}`,
    NIL,
  );
  const usedIds = new Set<string | null>([null]);
  return rows.map(row => {
    // A row that was copied in a spreadsheet repeats the id of its source, and is another record.
    const recordId = usedIds.has(row.recordId) ? null : row.recordId;
    usedIds.add(recordId);
    const rowId =
      sheetId.slice(0, -8) + row.rowNumber.toString(16).padStart(8, '0');
    return { ...row, recordId, id: recordId ?? rowId };
  });
}

/**
 * Links the claims of one attack: rows with a time and a location, and with all facts equal.
 * A row whose facts differ from its incident's gets another, because saving would overwrite them.
 * The first row of an incident gives it its id, which for a stored row can be in storedIncidentIds.
 */
function assignIncidents(
  rows: readonly ImportRow[],
  storedIncidentIds: ReadonlyMap<AcceptedRow, string>,
): void {
  const incidentIdsByFacts = new Map<string, string>();
  const factsByIncidentId = new Map<string, string>();
  for (const row of rows) {
    const { id, recordId, fields } = row;
    const claim = fields as RecordFields<'livestockKill'>;
    const facts = JSON.stringify(
      FACT_NAMES.map(name => getFieldValue(claim, { name })),
    );
    if (
      !recordId &&
      !claim.incidentId &&
      claim.location &&
      getLocalTime(claim.observedAt)
    ) {
      claim.incidentId =
        incidentIdsByFacts.get(facts) ?? storedIncidentIds.get(row) ?? null;
      incidentIdsByFacts.set(facts, claim.incidentId ?? id);
    }
    const incidentId = getIncidentId({ id, incidentId: claim.incidentId });
    if (facts === (factsByIncidentId.get(incidentId) ?? facts)) {
      factsByIncidentId.set(incidentId, facts);
    } else {
      claim.incidentId = createNamedUuid(incidentId + facts, NIL);
    }
  }
}

/** Says what an import would do with each row. It writes nothing. */
export async function previewImport(
  { database }: AppServices,
  request: ImportRequest,
  controls: TaskControls,
): Promise<ImportPreview> {
  const { file, mapping, context } = request;
  const { type } = mapping;
  const { acceptedRows, ...otherRows } = await createStepRunner(controls)(
    readRegister(file.sheets, mapping),
    [0, 1],
  );
  const rows = assignIds(request, acceptedRows);
  const unstoredRows = await excludeStoredRows(database, 'records', rows);

  const { staffId = '' } = (await loadProfile(database)) ?? {};
  const getCachedMemberId = cacheResults(getMemberId);
  const getAuthorId = ({ author }: ImportRow) =>
    getCachedMemberId(author?.staffId ?? staffId);
  const isOwnRow = (row: ImportRow) =>
    getAuthorId(row) === getCachedMemberId(staffId);

  const ownRows = unstoredRows.filter(isOwnRow);
  const unstoredStaffRows = await excludeStoredRows(
    database,
    'staff_records',
    unstoredRows.filter(row => !isOwnRow(row)),
    row => getStaffRowId(getAuthorId(row), row.id),
  );

  const excludedIds = new Set(rows.map(({ id }) => id));
  const compareRows = (source: 'own' | 'staff', sourceRows: ImportRow[]) =>
    findEqualRows(
      database,
      sourceRows.filter(row => !row.recordId),
      { type, source, context, excludedIds, signal: controls.signal },
    );
  const equalRows = new Map([
    ...(await compareRows('own', ownRows)),
    ...(await compareRows('staff', unstoredStaffRows)),
  ]);
  const newRows = ownRows.filter(row => !equalRows.has(row));
  const staffRows = unstoredStaffRows.filter(row => !equalRows.has(row));

  const addedRows = new Set([...newRows, ...staffRows]);
  const knownRows = rows.filter(row => !addedRows.has(row));
  if (type === 'livestockKill') {
    assignIncidents([...knownRows, ...addedRows], equalRows);
  }
  return { ...otherRows, type, newRows, staffRows, knownRows };
}
