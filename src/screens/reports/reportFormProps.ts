import type { ReportForm } from '../../domain/reports/reportForm';

export interface ReportFormProps {
  form: ReportForm;
  onChange(changes: Partial<ReportForm>): void;
}
