import type { Ref } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  FormSection,
  MoreDetailsSection,
} from '../../../components/forms/FormSection';
import { PhotoField } from '../../../components/media/PhotoField';
import type {
  FormSectionName,
  FormValues,
} from '../../../domain/records/definition';
import { getDefinition } from '../../../domain/records/record';
import type { RecordFormState } from '../../../hooks/forms/useRecordForm';
import { RecordField } from './RecordField';

const NUMBERED_SECTIONS = [
  'details',
  'timeAndLocation',
  'outcome',
  'notes',
] as const;

interface FormSectionsProps {
  form: RecordFormState;
  registerField(name: string): Ref<View>;
}

export function FormSections({ form, registerField }: FormSectionsProps) {
  const { t } = useTranslation();
  const { control } = form;
  const { fields, getFixedInputs } = getDefinition(form.recordType);
  const moreFieldNames = fields
    .filter(({ section }) => section === 'more')
    .map(({ name }) => name);
  const { errors } = useFormState({ control });
  // compute limits re-rendering to the changes that alter the layout, not every keystroke.
  const { hiddenNames, hasMoreValues } = useWatch({
    control,
    compute: (values: FormValues) => ({
      hiddenNames: Object.keys(getFixedInputs?.(values) ?? {}),
      hasMoreValues: moreFieldNames.some(name => values[name]),
    }),
  });

  function renderFields(sectionName: FormSectionName) {
    return fields
      .filter(
        ({ name, section = 'details' }) =>
          section === sectionName && !hiddenNames.includes(name),
      )
      .map(field => (
        <View
          key={field.name}
          ref={registerField(field.name)}
          collapsable={false}
        >
          <RecordField field={field} form={form} />
        </View>
      ));
  }

  const sections = NUMBERED_SECTIONS.map(name => ({
    name,
    content: renderFields(name),
  })).filter(({ name, content }) => content.length > 0 || name === 'notes');
  return (
    <>
      {sections.map(({ name, content }, index) => (
        <FormSection
          key={name}
          sectionNumber={index + 1}
          title={t(content.length > 0 ? `form.${name}` : 'form.photos')}
        >
          {name === 'notes' && (
            <PhotoField
              photos={form.photos}
              onAdd={form.addPhoto}
              onRemove={form.removePhoto}
            />
          )}
          {content}
        </FormSection>
      ))}
      {moreFieldNames.length > 0 && (
        <MoreDetailsSection
          hasContent={
            hasMoreValues || moreFieldNames.some(name => errors[name])
          }
        >
          {renderFields('more')}
        </MoreDetailsSection>
      )}
    </>
  );
}
