import { useMemo, useState } from 'react';
import { useDialog } from '../../context/DialogContext';
import { listFieldQuestions } from '../../domain/forms/saveQuestions';
import {
  appendLine,
  getLineName,
  LINE_NAMES,
  readClaimLines,
  removeLine,
  type IncidentValues,
} from '../../domain/incidents/claimLines';
import { getIncidentId, pickFacts } from '../../domain/incidents/incident';
import {
  createIncidentDefinition,
  listMergeQuestions,
  pickValidClaimFields,
  readClaimFields,
} from '../../domain/incidents/incidentForm';
import { saveIncident } from '../../usecases/incidents/saveIncident';
import { useRecordForm } from '../forms/useRecordForm';
import type { IncidentSource } from './useIncidentSource';

/** A record form with a line of fields for each claim. */
export function useIncidentForm(source: IncidentSource) {
  const { draft, savedRecord, incident } = source;
  const showDialog = useDialog();
  const [lines, setLines] = useState(() => readClaimLines(draft));
  const lineCount = lines.ids.length;
  const form = useRecordForm(source, {
    definition: useMemo(() => createIncidentDefinition(lineCount), [lineCount]),
    listQuestions: (attempt, context) => [
      ...listFieldQuestions(attempt, context),
      ...(incident ? listMergeQuestions(incident.claims, context) : []),
    ],
    saveOutput: (services, { id: draftId, fields, validFields, photos }) =>
      saveIncident(services, {
        incidentId: savedRecord ? getIncidentId(savedRecord) : draftId,
        draftId,
        facts: pickFacts(fields),
        photos,
        claims: lines.ids.map((id, index) => ({
          id,
          fields: readClaimFields(fields, index),
          validFields: pickValidClaimFields(validFields, index),
        })),
        removedIds: lines.removedIds,
      }),
  });
  const { t } = form.formatContext;

  function changeLines(values: IncidentValues) {
    setLines(values.claimLines);
    form.changeFields(values);
  }

  async function confirmAndRemoveLine(claimId: string) {
    const lineIndex = lines.ids.indexOf(claimId);
    const values = form.getValues();
    const isBlank = LINE_NAMES.every(
      name => values[getLineName(name, lineIndex)] === form.emptyValues[name],
    );
    const isSaved = incident?.claims.some(({ id }) => id === claimId);
    const ownerName = values[getLineName('ownerName', lineIndex)];
    const answer =
      isBlank && !isSaved
        ? 'confirm'
        : await showDialog({
            title: t('incidents.removeTitle', {
              name:
                ownerName || t('claims.title', { claimNumber: lineIndex + 1 }),
            }),
            message: t(
              isSaved ? 'incidents.removeSaved' : 'incidents.removeUnsaved',
            ),
            confirmLabel: t('incidents.remove'),
            isDestructive: true,
          });
    if (answer === 'confirm') {
      changeLines(removeLine(lines, form.getValues(), claimId));
    }
  }

  return {
    form,
    claimIds: lines.ids,
    /** Returns the id of the new line. */
    addLine() {
      const values = appendLine(lines);
      changeLines(values);
      return values.claimLines.ids.at(-1);
    },
    confirmAndRemoveLine,
  };
}
