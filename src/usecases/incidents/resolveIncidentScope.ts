import type { SqlExecutor } from '../../database/database';
import {
  getIncidentId,
  summarizeIncident,
  type Claim,
  type ClaimList,
} from '../../domain/incidents/incident';
import { buildIncidentBody } from '../../domain/incidents/incidentDocument';
import { redactTypedLocations } from '../../domain/reports/reportFields';
import type { ReportContext } from '../../domain/reports/reportRequest';
import { getLocalTime } from '../../domain/time/dateTime';
import { loadIncident } from '../../repositories/incidents/incidentRepository';
import { writeRecordPdf } from '../../services/reports/writeRecordPdf';
import type { ReportScope } from '../reports/reportScope';

/** Returns what makes the report of claim that of its whole incident. An exported table has only the claim. */
export async function resolveIncidentScope(
  sql: SqlExecutor,
  claim: Claim,
  context: ReportContext,
): Promise<Partial<ReportScope>> {
  const incidentId = getIncidentId(claim);
  const incident =
    context.format === 'pdf' && (await loadIncident(sql, incidentId));
  if (!incident) {
    return {};
  }
  const claims = incident.claims.map(other =>
    redactTypedLocations(other, context),
  ) as readonly object[] as ClaimList;
  const { title, subtitle } = summarizeIncident(claims, context);
  const body = buildIncidentBody(claims, context);

  return {
    subject: `${getLocalTime(claim.observedAt)} ${title} ${subtitle}`,
    ids: [incidentId],
    writeFiles(job) {
      for (const record of incident.damagedRecords) {
        job.damagedRecords.set(record.id, record);
      }
      return writeRecordPdf(job, claim, incident.photos, body);
    },
  };
}
