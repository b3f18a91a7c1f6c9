import { useDialog } from '../../context/DialogContext';
import { useFormatContext } from '../../context/PreferencesContext';
import type { FormatContext } from '../../domain/formatContext';
import type { SaveWarning } from '../../domain/forms/saveWarnings';
import { formatCoordinates } from '../../domain/geo/formatCoordinates';
import { swapIntoGujarat, type Location } from '../../domain/geo/location';
import {
  formatFieldLabel,
  formatFieldValue,
} from '../../domain/records/formatRecord';
import type { FieldRecord } from '../../domain/records/record';
import { formatGirth } from '../../domain/records/tree';

interface Correction {
  label: string;
  changes: Record<string, Location | null>;
}

function describeWarning(
  warning: SaveWarning,
  record: FieldRecord,
  context: FormatContext,
): string {
  const { t } = context;
  switch (warning.code) {
    case 'duplicateTreeNumber': {
      const { treeNumber, compartment } = warning.tree;
      return compartment
        ? t('saveWarnings.duplicateTreeNumber', { treeNumber, compartment })
        : t('saveWarnings.duplicateTreeNumberOnDate', { treeNumber });
    }
    case 'implausibleGirth':
      return t('saveWarnings.implausibleGirth', {
        girth: formatGirth(warning.girthCm, context),
        heightM: warning.heightM,
      });
    case 'poorAccuracy':
      return t('saveWarnings.poorAccuracy', {
        label: formatFieldLabel(warning.field.name, context),
        accuracyM: Math.round(warning.location.accuracyM ?? 0),
      });
    default:
      return t(`saveWarnings.${warning.code}`, {
        label: formatFieldLabel(warning.field.name, context),
        value: formatFieldValue(record, warning.field, context),
      });
  }
}

function findCorrection(
  warning: SaveWarning,
  { t, coordinateFormat }: FormatContext,
): Correction | null {
  if (warning.code === 'automaticLocation' && !warning.field.isRequired) {
    return {
      label: t('saveWarnings.removeLocation'),
      changes: { [warning.field.name]: null },
    };
  }
  if (warning.code !== 'outsideGujarat') {
    return null;
  }
  const { field, location } = warning;
  const swappedPoint = swapIntoGujarat(location);
  return (
    swappedPoint && {
      label: t('saveWarnings.swapCoordinates', {
        value: formatCoordinates(swappedPoint, coordinateFormat),
      }),
      changes: { [field.name]: { ...location, ...swappedPoint } },
    }
  );
}

/** Returns a function that asks about each warning, and resolves to the record to save, or null. */
export function useSaveConfirmation() {
  const showDialog = useDialog();
  const context = useFormatContext();
  const { t } = context;
  return async function confirmWarnings(
    record: FieldRecord,
    warnings: readonly SaveWarning[],
  ): Promise<FieldRecord | null> {
    let confirmedRecord = record;
    for (const warning of warnings) {
      const correction = findCorrection(warning, context);
      const answer = await showDialog({
        title: t(`saveWarnings.${warning.code}Title`),
        message: describeWarning(warning, record, context),
        confirmLabel: t('saveWarnings.saveAnyway'),
        cancelLabel: t('saveWarnings.goBack'),
        alternativeLabel: correction?.label,
      });
      if (answer === 'cancel') {
        return null;
      }
      if (answer === 'alternative') {
        confirmedRecord = { ...confirmedRecord, ...correction?.changes };
      }
    }
    return confirmedRecord;
  };
}
