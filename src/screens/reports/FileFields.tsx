import { useTranslation } from 'react-i18next';
import { SegmentedField } from '../../components/forms/SegmentedField';
import { SwitchField } from '../../components/forms/SwitchField';
import {
  GIRTH_CLASS_WIDTHS_CM,
  REPORT_FORMATS,
} from '../../domain/reports/reportRequest';
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/messages';
import type { ReportFormProps } from './reportFormProps';

function AbstractFields({ form, onChange }: ReportFormProps) {
  const { t } = useTranslation();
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

export function FileFields({ form, onChange }: ReportFormProps) {
  const { t } = useTranslation();
  const isPdf = form.format === 'pdf';
  const isSingleRecord = form.recordId !== undefined;
  return (
    <>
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
      <SegmentedField
        name="reportLanguage"
        label={t('reports.language')}
        options={LANGUAGES.map(value => ({
          value,
          label: LANGUAGE_NAMES[value],
        }))}
        value={form.language}
        onChange={language => onChange({ language })}
      />
      {isPdf && !isSingleRecord && form.type === 'tree' && (
        <AbstractFields form={form} onChange={onChange} />
      )}
      {form.format !== 'kml' && (
        <SwitchField
          name="omitsCoordinates"
          label={t('reports.omitCoordinates')}
          hint={
            isPdf && isSingleRecord
              ? t('reports.omitCoordinatesHint')
              : undefined
          }
          value={form.omitsCoordinates}
          onChange={omitsCoordinates => onChange({ omitsCoordinates })}
        />
      )}
    </>
  );
}
