import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  FormSection,
  MoreDetailsSection,
} from '../../../components/forms/FormSection';
import { PhotoField } from '../../../components/media/PhotoField';
import { findNextField } from '../../../domain/forms/fieldOrder';
import type {
  FormSectionName,
  FormValues,
} from '../../../domain/records/definition';
import { getDefinition } from '../../../domain/records/record';
import type { FieldNavigation } from '../../../hooks/forms/useFieldNavigation';
import type { RecordFormState } from '../../../hooks/forms/useRecordForm';
import { spacing } from '../../../theme/tokens';
import { RecordField } from './RecordField';

const NUMBERED_SECTIONS = [
  'details',
  'timeAndLocation',
  'outcome',
  'notes',
] as const;

/** Two labels fit side by side from this width, in points divided by the font scale. */
const MIN_PAIRED_WIDTH = 300;

interface FormSectionsProps {
  form: RecordFormState;
  fieldNavigation: FieldNavigation;
}

export function FormSections({ form, fieldNavigation }: FormSectionsProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const canPairFields = width / fontScale >= MIN_PAIRED_WIDTH;
  const { control, fields } = form;
  const { getFixedInputs } = getDefinition(form.recordType);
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
    const sectionFields = fields.filter(
      ({ name, section = 'details' }) =>
        section === sectionName && !hiddenNames.includes(name),
    );
    return sectionFields.map(field => (
      <View
        key={field.name}
        ref={fieldNavigation.registerField(field.name)}
        collapsable={false}
        style={
          field.isHalfWidth && canPairFields
            ? styles.halfWidthField
            : styles.field
        }
      >
        <RecordField
          field={field}
          nextField={findNextField(sectionFields, field)}
          form={form}
          fieldNavigation={fieldNavigation}
        />
      </View>
    ));
  }

  function getTitle(name: FormSectionName, fieldCount: number): string {
    if (name === 'timeAndLocation' && fieldCount === 1) {
      return t('form.where');
    }
    return t(fieldCount > 0 ? `form.${name}` : 'form.photos');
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
          title={getTitle(name, content.length)}
        >
          {name === 'notes' && (
            <PhotoField
              photos={form.photos}
              onAdd={form.addPhoto}
              onRemove={form.removePhoto}
            />
          )}
          {content.length > 0 && <View style={styles.fields}>{content}</View>}
        </FormSection>
      ))}
      {moreFieldNames.length > 0 && (
        <MoreDetailsSection
          hasContent={
            hasMoreValues || moreFieldNames.some(name => errors[name])
          }
        >
          <View style={styles.fields}>{renderFields('more')}</View>
        </MoreDetailsSection>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  field: { width: '100%' },
  halfWidthField: { flexGrow: 1, flexBasis: '40%' },
});
