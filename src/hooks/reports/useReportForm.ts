import { useState } from 'react';
import { useFormatContext } from '../../context/PreferencesContext';
import {
  createReportForm,
  updateReportForm,
  type ReportForm,
} from '../../domain/reports/reportForm';

/** initialValues applies to the first render only. */
export function useReportForm(initialValues: Partial<ReportForm>) {
  const formatContext = useFormatContext();
  const [initialForm] = useState(() => ({
    ...createReportForm(formatContext, new Date()),
    ...initialValues,
  }));
  const [form, setForm] = useState<ReportForm>(initialForm);
  return {
    initialForm,
    form,
    updateForm: (changes: Partial<ReportForm>) =>
      setForm(current => updateReportForm(current, changes, new Date())),
  };
}
