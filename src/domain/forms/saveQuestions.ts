import { millisecondsInHour } from 'date-fns/constants';
import isEqual from 'fast-deep-equal';
import type { FormatContext } from '../formatContext';
import { formatDistance } from '../location/describeLocation';
import { calculateDistanceM } from '../location/distance';
import { formatCoordinates } from '../location/formatCoordinates';
import {
  isInGujarat,
  isPoorAccuracy,
  MAX_SAME_SITE_DISTANCE_M,
  swapIntoGujarat,
  type Location,
  type LocationInput,
} from '../location/location';
import {
  listInputFields,
  type FormDefinition,
  type FormValues,
  type InputField,
} from '../records/definition';
import { formatFieldLabel, formatFieldValue } from '../records/formatRecord';
import { getFieldLocation, getFieldValue } from '../records/record';

const MAX_AUTOMATIC_LOCATION_DELAY_MS = millisecondsInHour;

/** A valid value that is probably a mistake, so Save asks for a confirmation. */
export interface SaveQuestion {
  code: string;
  title: string;
  message: string;
  /** Offers to save with changes applied to the fields. */
  correction?: { label: string; changes: object } | null;
}

export interface SaveAttempt<Fields extends object = object> {
  definition: FormDefinition<Fields>;
  /** The validated result of values. */
  fields: Fields;
  values: FormValues;
  /** The fields before an edit. Values that equal these were already confirmed. */
  savedFields: Partial<Fields> | null;
  /** When the form was first opened, which is when it took its automatic location. */
  openedAt: Date;
  now: Date;
}

type FieldFinding = Pick<SaveQuestion, 'correction'> & {
  code:
    | 'futureDate'
    | 'automaticLocation'
    | 'outsideGujarat'
    | 'poorAccuracy'
    | 'movedLocation';
  distanceM?: number;
};

function inspectLocation(
  location: Location,
  field: InputField,
  { definition, fields, values, savedFields, openedAt }: SaveAttempt,
  { t, coordinateFormat }: FormatContext,
): FieldFinding[] {
  const { name, isRequired } = field;
  const { isAutomatic, isAccuracyAccepted } = values[name] as LocationInput;
  const locationTimeMs =
    definition.getLocationTimeMs?.(fields, name) ??
    Date.parse(definition.getDateTime(fields));
  const isLate =
    openedAt.getTime() - locationTimeMs > MAX_AUTOMATIC_LOCATION_DELAY_MS;
  const findings: FieldFinding[] = [];
  if (location.source === 'gps' && isAutomatic && isLate) {
    const label = t('saveQuestions.removeLocation');
    findings.push({
      code: 'automaticLocation',
      correction: isRequired ? null : { label, changes: { [name]: null } },
    });
  }
  if (location.source !== 'gps' && !isInGujarat(location)) {
    const swappedPoint = swapIntoGujarat(location);
    findings.push({
      code: 'outsideGujarat',
      correction: swappedPoint && {
        label: t('saveQuestions.swapCoordinates', {
          value: formatCoordinates(swappedPoint, coordinateFormat),
        }),
        changes: { [name]: { ...location, ...swappedPoint } },
      },
    });
  }
  const savedLocation = savedFields && getFieldLocation(savedFields, field);
  const distanceM = savedLocation
    ? calculateDistanceM(savedLocation, location)
    : 0;
  if (distanceM > MAX_SAME_SITE_DISTANCE_M) {
    const label = t('saveQuestions.keepLocation');
    findings.push({
      code: 'movedLocation',
      distanceM,
      // One field can take only one correction.
      correction: findings.some(({ correction }) => correction)
        ? null
        : { label, changes: { [name]: savedLocation } },
    });
  }
  if (isPoorAccuracy(location.accuracyM) && !isAccuracyAccepted) {
    findings.push({ code: 'poorAccuracy' });
  }
  return findings;
}

/** Returns the questions about dates and locations, which every record type asks. */
export function listFieldQuestions(
  attempt: SaveAttempt,
  context: FormatContext,
): SaveQuestion[] {
  const { t } = context;
  const { definition, fields, savedFields, now } = attempt;
  return listInputFields(definition).flatMap(field => {
    const value = getFieldValue(fields, field);
    const savedValue = savedFields && getFieldValue(savedFields, field);
    if (value === null || isEqual(value, savedValue)) {
      return [];
    }
    const location = getFieldLocation(fields, field);
    const findings = location
      ? inspectLocation(location, field, attempt, context)
      : [];
    if (field.codec.isInFuture?.(value, now)) {
      findings.push({ code: 'futureDate' });
    }
    return findings.map(({ distanceM = 0, ...finding }) => ({
      ...finding,
      title: t(`saveQuestions.${finding.code}Title`),
      message: t(`saveQuestions.${finding.code}`, {
        label: formatFieldLabel(field.labelName ?? field.name, context),
        value: formatFieldValue(fields, field, context),
        distance: formatDistance(distanceM, t),
        accuracyM: Math.round(location?.accuracyM ?? 0),
      }),
    }));
  });
}

/** Combines questions into the text of one dialog. Its correction applies all of theirs. */
export function mergeQuestions(
  questions: readonly SaveQuestion[],
  { t }: FormatContext,
): Omit<SaveQuestion, 'code'> | undefined {
  if (questions.length <= 1) {
    return questions[0];
  }
  const corrections = questions.flatMap(({ correction }) => correction ?? []);
  return {
    title: t('saveQuestions.listTitle', { questionCount: questions.length }),
    message: questions
      .map(({ title, message }, index) => `${index + 1}. ${title}\n${message}`)
      .join('\n\n'),
    correction: corrections[0] && {
      label: corrections.map(({ label }) => label).join('\n'),
      changes: Object.assign({}, ...corrections.map(({ changes }) => changes)),
    },
  };
}
