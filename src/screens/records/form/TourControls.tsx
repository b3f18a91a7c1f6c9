import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui/Banner';
import { Button, FooterButton } from '../../../components/ui/Button';
import {
  canStartTour,
  createTourEndValues,
  createTourStartValues,
  isTourRunning,
} from '../../../domain/forms/tourTimes';
import type { FormValues } from '../../../domain/records/definition';
import type { RecordFormState } from '../../../hooks/forms/useRecordForm';

/** Start tour and End tour, which fill in the times of a diary draft from the clock. */
export function TourControls({ form }: { form: RecordFormState }) {
  const { t } = useTranslation();
  const [isOutOfRange, setIsOutOfRange] = useState(false);
  const { canStart, isRunning, startTime } = useWatch({
    control: form.control,
    compute: (values: FormValues) => ({
      canStart: canStartTour(values),
      isRunning: isTourRunning(values),
      startTime: values.startTime,
    }),
  });

  function endTour() {
    const values = createTourEndValues(form.getValues(), new Date());
    setIsOutOfRange(values === null);
    if (values) {
      form.changeFields(values);
    }
  }

  if (isRunning) {
    return (
      <Banner
        tone={isOutOfRange ? 'warning' : 'info'}
        message={
          isOutOfRange
            ? t('tour.outOfRange')
            : t('tour.runningHint', { time: startTime })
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
  return (
    canStart && (
      <Button
        label={t('tour.start')}
        icon="play-outline"
        variant="secondary"
        onPress={() => form.changeFields(createTourStartValues(new Date()))}
        testID="tour-start"
      />
    )
  );
}
