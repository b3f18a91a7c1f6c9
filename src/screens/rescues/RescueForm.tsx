import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { useFormatContext } from '../../context/PreferencesContext';
import { convertRecordToValues } from '../../domain/forms/draft';
import { createEditDefinition } from '../../domain/forms/editDefinition';
import { listFieldQuestions } from '../../domain/forms/saveQuestions';
import {
  createReleaseInputs,
  deriveActionInputs,
  listHistoryQuestions,
  pickReleaseInputs,
  RESCUE_FORM_NAMES,
  type RescueDraft,
} from '../../domain/rescues/rescueForm';
import {
  prefillSource,
  type FormSource,
} from '../../hooks/forms/useFormSource';
import { useRecordForm } from '../../hooks/forms/useRecordForm';
import { saveRecord } from '../../usecases/records/saveRecord';
import type { FormRow } from '../records/form/FieldRows';
import { RecordField } from '../records/form/RecordField';
import { RecordForm, type TypeFormProps } from '../records/form/RecordForm';
import type { RecordFieldProps } from '../records/form/TypedField';

/** The fields that an action brings out of "More details". */
const ACTION_ROWS: Partial<Record<string, FormRow[]>> = {
  treated_released: [['releasedAt'], ['releaseLocation']],
  shifted_to_centre: [['careCentre'], ['shiftedAt']],
  died: [['diedAt']],
};

/** A release starts with its own time and location. An edit starts without a release that was abandoned. */
function prepareSource(source: FormSource, isRelease: boolean): FormSource {
  const { savedRecord } = source;
  const { hasUnsavedRelease } = source.draft as RescueDraft;
  const { action, releasedAt } = source.draft.values;
  const needsRelease =
    isRelease && !(action === 'treated_released' && releasedAt);
  if (savedRecord?.type !== 'rescue' || !(needsRelease || hasUnsavedRelease)) {
    return source;
  }
  const draft: RescueDraft = { ...source.draft, hasUnsavedRelease: isRelease };
  return prefillSource(
    { ...source, draft },
    isRelease
      ? createReleaseInputs(savedRecord)
      : pickReleaseInputs(convertRecordToValues(savedRecord, draft.girthUnit)),
  );
}

function renderReleaseField(props: RecordFieldProps) {
  return (
    props.field.name === 'releaseLocation' && (
      <RecordField {...props} canFillAutomatically />
    )
  );
}

export function RescueForm({ source, route }: TypeFormProps) {
  const { t } = useFormatContext();
  const isRelease = route.params.mode === 'release';
  const draft: RescueDraft = source.draft;
  const savedRescue =
    source.savedRecord?.type === 'rescue' ? source.savedRecord : null;
  const [formSource] = useState(() => prepareSource(source, isRelease));
  const [isReleaseOffered, setIsReleaseOffered] = useState(
    draft.hasUnsavedRelease,
  );
  const form = useRecordForm(formSource, {
    definition: useMemo(
      () => createEditDefinition('rescue', savedRescue, RESCUE_FORM_NAMES),
      [savedRescue],
    ),
    saveOutput: saveRecord,
    deriveInputs: (changes, values) =>
      deriveActionInputs(savedRescue, changes, values),
    listQuestions: (attempt, context) => [
      ...listFieldQuestions(attempt, context),
      ...(savedRescue
        ? listHistoryQuestions(savedRescue, attempt.fields, context)
        : []),
    ],
  });
  const action = useWatch({ control: form.control, name: 'action' });

  function resumeRelease() {
    setIsReleaseOffered(false);
    form.changeFields(pickReleaseInputs(draft.values));
  }

  // With an unsaved edit the whole form opens, so the edit is neither lost nor saved unseen.
  if (isRelease && source.kind === 'edit') {
    return (
      <RecordForm
        form={form}
        title={t('rescues.releaseTitle')}
        timeNames={['releasedAt']}
        locationName="releaseLocation"
        rows={[['notes']]}
        renderCustomField={renderReleaseField}
      />
    );
  }
  return (
    <RecordForm
      form={form}
      header={
        (isRelease || isReleaseOffered) && (
          <Banner
            tone={isRelease ? 'warning' : 'info'}
            message={t(
              isRelease ? 'rescues.releaseWithEdit' : 'rescues.unsavedRelease',
            )}
            testID={isRelease ? 'release-with-edit' : undefined}
          >
            {isReleaseOffered && (
              <Button
                label={t(
                  isRelease
                    ? 'rescues.usePreviousRelease'
                    : 'rescues.resumeRelease',
                )}
                variant="secondary"
                onPress={resumeRelease}
                testID="release-resume"
              />
            )}
          </Banner>
        )
      }
      timeNames={['rescuedAt']}
      locationName="location"
      rows={[
        ['species'],
        ['reason'],
        ['action'],
        ...(ACTION_ROWS[String(action)] ?? []),
      ]}
      moreRows={[
        ['condition'],
        ['animalCount', 'informantName'],
        ['identificationMarks'],
        ['notes'],
      ]}
      renderCustomField={isRelease ? renderReleaseField : undefined}
    />
  );
}
