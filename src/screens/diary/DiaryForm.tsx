import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner } from '../../components/ui/Banner';
import { FooterButton } from '../../components/ui/Button';
import { LoadingState } from '../../components/ui/LoadingState';
import { Screen } from '../../components/ui/Screen';
import { useFormatContext } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import { getInputKind } from '../../domain/diary/dayKinds';
import {
  listConflictQuestions,
  listOverlapQuestions,
  listTimeQuestions,
} from '../../domain/diary/diaryQuestions';
import {
  canBeOvernight,
  createTourEndValues,
  isTourRunning,
} from '../../domain/diary/tourTimes';
import { listFieldQuestions } from '../../domain/forms/saveQuestions';
import type { FormValues } from '../../domain/records/definition';
import {
  createRepeatedInputs,
  tourDiaryDefinition,
  type DiaryEntry,
} from '../../domain/records/tourDiary';
import { getLocalDate } from '../../domain/time/dateTime';
import { prefillSource } from '../../hooks/forms/useFormSource';
import {
  useRecordForm,
  type RecordFormState,
} from '../../hooks/forms/useRecordForm';
import { usePatrolEntry } from '../../hooks/patrol/usePatrolEntry';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import {
  listAdjacentTours,
  listDiaryEntries,
  loadLastTour,
} from '../../repositories/diary/diaryRepository';
import { saveDiaryEntry } from '../../usecases/diary/saveDiaryEntry';
import { PatrolEntryPanel } from '../patrol/PatrolEntryPanel';
import { RecordField } from '../records/form/RecordField';
import { RecordForm, type TypeFormProps } from '../records/form/RecordForm';
import { WorkDoneField } from './WorkDoneField';

/** An entry with a route is always a tour. */
const patrolDefinition: typeof tourDiaryDefinition = {
  ...tourDiaryDefinition,
  getFixedInputs: () => ({ dayKind: 'tour', isLeave: false }),
};

function RunningTourBanner({ form }: { form: RecordFormState }) {
  const { t } = useFormatContext();
  const [isOutOfRange, setIsOutOfRange] = useState(false);
  const time = useWatch({ control: form.control, name: 'startTime' });

  function endTour() {
    const values = createTourEndValues(form.getValues(), new Date());
    setIsOutOfRange(values === null);
    if (values) {
      form.changeFields(values);
    }
  }

  return (
    <Banner
      tone={isOutOfRange ? 'warning' : 'info'}
      message={
        isOutOfRange ? t('tour.outOfRange') : t('tour.runningHint', { time })
      }
      testID="tour-running"
    >
      <FooterButton
        label={t('tour.end')}
        icon="flag-outline"
        onPress={endTour}
        testID="tour-end"
      />
    </Banner>
  );
}

function DiaryEntryForm({ source }: Pick<TypeFormProps, 'source'>) {
  const { database } = useServices();
  const context = useFormatContext();
  const { recordId, createdAt, values: initialValues } = source.draft;
  const dayKind = getInputKind(initialValues);
  const isOpenedForToday = initialValues.date === getLocalDate(createdAt);
  const { patrol, hasTrack, deriveInputs } = usePatrolEntry(source);
  // The form edits only dayKind, from which Save derives isLeave.
  const formSource = prefillSource(source, { dayKind, isLeave: false });
  const form = useRecordForm(formSource, {
    definition: hasTrack ? patrolDefinition : tourDiaryDefinition,
    deriveInputs,
    async listQuestions(attempt) {
      const { date } = attempt.fields;
      const isOtherEntry = ({ id }: DiaryEntry) => id !== recordId;
      const entries = await listDiaryEntries(database, date);
      const tours = await listAdjacentTours(database, date);
      return [
        ...listTimeQuestions(attempt, hasTrack, context),
        ...listOverlapQuestions(attempt, tours.filter(isOtherEntry), context),
        ...listConflictQuestions(
          attempt,
          entries.filter(isOtherEntry),
          context,
        ),
        ...listFieldQuestions(attempt, context),
      ];
    },
    saveOutput: (services, output) => saveDiaryEntry(services, output, context),
  });
  const { isRunning, isOvernight } = useWatch({
    control: form.control,
    compute: (values: FormValues) => ({
      isRunning: isTourRunning(values),
      isOvernight: canBeOvernight(values),
    }),
  });
  return (
    <RecordForm
      form={form}
      header={
        <>
          {isRunning && <RunningTourBanner form={form} />}
          {patrol?.track && (
            <PatrolEntryPanel
              form={form}
              startedAt={patrol.startedAt}
              track={patrol.track}
            />
          )}
        </>
      }
      timeNames={['date', 'startTime', 'endTime']}
      locationName="location"
      rows={[
        dayKind === 'tour' ? [] : ['dayKind'],
        isOvernight ? ['endsNextDay'] : [],
        ['fromPlace', 'toPlace'],
        ['mode', 'distanceKm'],
        ['purpose'],
        ['workDone'],
      ]}
      renderCustomField={props =>
        props.field.name === 'workDone' ? (
          <WorkDoneField {...props} hasTrack={hasTrack} />
        ) : (
          // Where the phone is now says nothing about another date.
          props.field.name === 'location' &&
          !isOpenedForToday && (
            <RecordField {...props} canFillAutomatically={false} />
          )
        )
      }
    />
  );
}

/** A new entry starts from where the last tour ended, or repeats that tour. */
function NewDiaryEntryForm({ source, route }: TypeFormProps) {
  const { t } = useFormatContext();
  const { newTour } = route.params;
  const date = newTour?.date ?? String(source.draft.values.date);
  const { data: lastTour, isPending } = useDatabaseQuery(
    'lastTour',
    loadLastTour,
    date,
  );
  const inputs =
    lastTour && newTour?.repeatsLastTour
      ? createRepeatedInputs(lastTour)
      : { fromPlace: lastTour?.toPlace ?? '' };
  return isPending ? (
    <Screen title={t('recordNames.tourDiary')}>
      <LoadingState />
    </Screen>
  ) : (
    <DiaryEntryForm source={prefillSource(source, { ...inputs, date })} />
  );
}

export function DiaryForm(props: TypeFormProps) {
  const { savedRecord, draft } = props.source;
  // A draft that was made from photos has no fromPlace either.
  const Form =
    savedRecord || draft.values.fromPlace ? DiaryEntryForm : NewDiaryEntryForm;
  return <Form {...props} />;
}
