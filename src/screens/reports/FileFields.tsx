import { SegmentedField } from '../../components/forms/SegmentedField';
import { SwitchField } from '../../components/forms/SwitchField';
import { ReportLanguageField } from '../../components/profile/LanguageField';
import { MutedText } from '../../components/ui/AppText';
import { useFormatContext } from '../../context/PreferencesContext';
import {
  GIRTH_CLASS_WIDTHS_CM,
  listReportedTypes,
  REPORT_FORMATS,
} from '../../domain/reports/reportRequest';
import type { ReportFormProps } from './PeriodFields';

function AbstractFields({ form, onChange }: ReportFormProps) {
  const { t } = useFormatContext();
  return (
    <>
      <SegmentedField
        name="girthClassWidthCm"
        label={t('reports.girthClassWidth')}
        options={GIRTH_CLASS_WIDTHS_CM.map(widthCm => ({
          value: String(widthCm),
          label: `${widthCm} ${t('units.cm')}`,
        }))}
        value={String(form.girthClassWidthCm)}
        onChange={value => onChange({ girthClassWidthCm: Number(value) })}
      />
      <SwitchField
        name="isAbstractOnly"
        label={t('reports.abstractOnly')}
        hint={t('reports.abstractOnlyHint')}
        value={form.isAbstractOnly}
        onChange={isAbstractOnly => onChange({ isAbstractOnly })}
      />
    </>
  );
}

export function FileFields(props: ReportFormProps) {
  const { form, onChange } = props;
  const { t } = useFormatContext();
  const hasAbstract =
    form.format === 'pdf' &&
    form.recordId === undefined &&
    listReportedTypes(form.type).includes('tree');
  return (
    <>
      {form.type === 'pack' ? (
        <MutedText>{t('reports.packFormatHint')}</MutedText>
      ) : (
        <SegmentedField
          name="format"
          label={t('reports.format')}
          hint={t(`reports.${form.format}Hint`)}
          options={REPORT_FORMATS.map(value => ({
            value,
            label: t(`reports.${value}Format`),
          }))}
          value={form.format}
          onChange={format => onChange({ format })}
        />
      )}
      <ReportLanguageField
        value={form.language}
        onChange={language => onChange({ language })}
      />
      {hasAbstract && <AbstractFields {...props} />}
    </>
  );
}
