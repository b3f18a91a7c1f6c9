import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSection } from '../../components/forms/FormSection';
import { Screen, ScrollBody } from '../../components/ui/Screen';
import {
  toReportRequest,
  type ReportForm,
} from '../../domain/reports/reportForm';
import { useMissingDiaryDates } from '../../hooks/reports/useMissingDiaryDates';
import { useReportForm } from '../../hooks/reports/useReportForm';
import { useReportGeneration } from '../../hooks/reports/useReportGeneration';
import type { RouteProps } from '../../navigation/routes';
import { FileFields } from './FileFields';
import { MissingDatesCard } from './MissingDatesCard';
import { PeriodFields } from './PeriodFields';
import { ReportFooter } from './ReportFooter';
import { SingleRecordField } from './SingleRecordField';

export function ReportsScreen({ route: { params } }: RouteProps<'Reports'>) {
  const { t } = useTranslation();
  const { initialForm, form, updateForm } = useReportForm(
    params ? { type: params.recordType, recordId: params.recordId } : {},
  );
  const { state, startGeneration, resetGeneration } = useReportGeneration();
  const request = toReportRequest(form);
  const isPeriodReport = form.recordId === undefined;
  const isDiaryReport = isPeriodReport && form.type === 'tourDiary';
  const missingDates = useMissingDiaryDates(
    isDiaryReport ? form.dateRange : null,
  );

  useEffect(() => {
    if (initialForm.recordId !== undefined) {
      startGeneration(toReportRequest(initialForm));
    }
  }, [initialForm, startGeneration]);

  // A file that no longer matches the choices must not stay on offer.
  function changeForm(changes: Partial<ReportForm>) {
    resetGeneration();
    updateForm(changes);
  }

  return (
    <Screen
      title={t('home.reports')}
      footer={
        <ReportFooter
          state={state}
          selection={request.selection}
          missingDateCount={missingDates.length}
          onGenerate={() => startGeneration(request)}
          onReset={resetGeneration}
        />
      }
      testID="reports"
    >
      <ScrollBody>
        <FormSection sectionNumber={1} title={t('reports.recordsSection')}>
          {isPeriodReport && <PeriodFields form={form} onChange={changeForm} />}
          <SingleRecordField form={form} onChange={changeForm} />
        </FormSection>
        {isDiaryReport && (
          <MissingDatesCard
            key={JSON.stringify(form.dateRange)}
            missingDates={missingDates}
            onLeaveChange={resetGeneration}
          />
        )}
        <FormSection sectionNumber={2} title={t('reports.fileSection')}>
          <FileFields form={form} onChange={changeForm} />
        </FormSection>
      </ScrollBody>
    </Screen>
  );
}
