import { useEffect, useEffectEvent, useState } from 'react';
import { MissingDatesLink } from '../../components/diary/CalendarLinks';
import { MoreDetailsSection } from '../../components/forms/FormSection';
import { LocationSwitch } from '../../components/sharing/LocationSwitch';
import { SourceField } from '../../components/staff/SourceField';
import { Button } from '../../components/ui/Button';
import { Screen, ScrollBody } from '../../components/ui/Screen';
import { useFormatContext } from '../../context/PreferencesContext';
import {
  getReportSelection,
  updateReportForm,
  type ReportForm,
} from '../../domain/reports/reportForm';
import {
  createDefaultOptions,
  listReportedTypes,
} from '../../domain/reports/reportRequest';
import { resolvePeriod } from '../../domain/time/dateRange';
import { useReportTask } from '../../hooks/reports/useReportTask';
import { useLocationChoice } from '../../hooks/sharing/useLocationChoice';
import { useToday } from '../../hooks/ui/useToday';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { LANGUAGE_NAMES } from '../../i18n/messages';
import type { RouteProps } from '../../navigation/routes';
import { summarizeMissingDates } from '../../repositories/diary/diaryRepository';
import { StaffLinks } from '../staff/StaffLinks';
import { FileFields } from './FileFields';
import { PeriodFields } from './PeriodFields';
import { CompartmentFilter, StatusFilter } from './ReportFilters';
import { ReportFooter } from './ReportFooter';
import { SingleRecordField } from './SingleRecordField';

export function ReportsScreen({ navigation }: RouteProps<'Reports'>) {
  const context = useFormatContext();
  const { t } = context;
  const [form, setForm] = useState<ReportForm>({
    ...createDefaultOptions(context),
    type: 'pack',
    period: 'thisMonth',
  });
  const today = useToday();
  const dateRange = resolvePeriod(form.period, today);
  const recordTypes = listReportedTypes(form.type);
  const locationChoice = useLocationChoice('report', recordTypes);
  const request = {
    ...form,
    selection: getReportSelection(form, dateRange),
    omitsCoordinates: !locationChoice.includesLocation,
  };
  const task = useReportTask();
  const isPeriodReport = form.recordId === undefined;
  const isOwn = form.source !== 'staff';
  const hasDiary = isOwn && isPeriodReport && recordTypes.includes('tourDiary');
  const { data: missingDates } = useDatabaseQuery(
    'missingDiaryDates',
    async (sql, diaryRange, lastDate) =>
      diaryRange ? summarizeMissingDates(sql, diaryRange, lastDate) : null,
    hasDiary ? dateRange : null,
    today,
  );

  // A file that no longer matches the choices must not stay on offer.
  const requestKey = JSON.stringify(request);
  const discardReport = useEffectEvent(task.discard);
  useEffect(() => discardReport(), [requestKey]);

  function changeForm(changes: Partial<ReportForm>) {
    setForm(current => updateReportForm(current, changes));
  }

  // Printing the summary replaces the files of this screen's report.
  function openSummary() {
    const { type, source } = form;
    task.discard();
    navigation.navigate(
      'Summary',
      type === 'pack' ? { source } : { type, source },
    );
  }

  const fieldProps = { form, dateRange, onChange: changeForm };
  return (
    <Screen
      title={t('home.reports')}
      headerAction={
        <Button
          label={t('summary.title')}
          variant="plain"
          onPress={openSummary}
          testID="open-summary"
        />
      }
      footer={<ReportFooter task={task} request={request} />}
      testID="reports"
    >
      <ScrollBody>
        <SourceField
          value={form.source}
          onChange={source => changeForm({ source })}
        />
        {isPeriodReport && <PeriodFields {...fieldProps} />}
        {missingDates && (
          <MissingDatesLink {...missingDates} onOpen={task.discard} />
        )}
        {isOwn && <SingleRecordField {...fieldProps} />}
        <LocationSwitch choice={locationChoice} />
        <MoreDetailsSection
          title={t('reports.more', {
            fileType: t(`reports.${form.format}Format`),
            languageName: LANGUAGE_NAMES[form.language],
          })}
          isForcedOpen={Boolean(form.statuses ?? form.compartment)}
        >
          <FileFields {...fieldProps} />
          {isPeriodReport && isOwn && form.type === 'tree' && (
            <CompartmentFilter {...fieldProps} />
          )}
          {isPeriodReport && <StatusFilter {...fieldProps} />}
        </MoreDetailsSection>
        {isPeriodReport && <StaffLinks dateRange={dateRange} canSend={isOwn} />}
      </ScrollBody>
    </Screen>
  );
}
