import isEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent, type PropsWithChildren } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import {
  FormSection,
  MoreDetailsSection,
} from '../../../components/forms/FormSection';
import type {
  FormValues,
  InputField,
} from '../../../domain/records/definition';
import { useFormStatus } from '../../../hooks/forms/useRecordForm';
import {
  FieldRows,
  listRowFields,
  type FieldScope,
  type FormRow,
} from './FieldRows';
import {
  TimeAndLocationCard,
  type TimeAndLocationLayout,
} from './TimeAndLocationCard';

const MORE_SECTION_NAME = 'moreDetails';

export interface FormLayout
  extends TimeAndLocationLayout, Pick<FieldScope, 'renderCustomField'> {
  /** The usual entry. Four plain rows fit one 360x740 screen. */
  rows: readonly FormRow[];
  /** The first rows of "More details". Each field that the layout does not name follows them. */
  moreRows?: readonly FormRow[];
}

interface FieldGroupProps extends PropsWithChildren {
  fields: readonly InputField[];
  scope: FieldScope;
}

/** Scrolls to the first invalid one of fields after each attempt to save. */
function ErrorScroller({ fields, scope }: FieldGroupProps) {
  const { errors, submitCount } = useFormState({ control: scope.form.control });
  const revealFirstError = useEffectEvent(() => {
    const invalidField = fields.find(({ name }) => errors[name]);
    if (invalidField) {
      scope.fieldNavigation.revealField(invalidField.name);
    }
  });
  useEffect(() => revealFirstError(), [submitCount]);
  return null;
}

function MoreDetails({ fields, scope, children }: FieldGroupProps) {
  const { form, fieldNavigation } = scope;
  const { control, emptyValues } = form;
  const errorMessages = useFormStatus(form, 'errorMessages');
  const names = fields.map(({ name }) => name);
  const filledCount = useWatch({
    control,
    name: names,
    compute: inputs =>
      names.filter((name, index) => !isEqual(inputs[index], emptyValues[name]))
        .length,
  });
  return (
    <View
      ref={fieldNavigation.registerField(MORE_SECTION_NAME)}
      collapsable={false}
    >
      <MoreDetailsSection
        sectionNumber={2}
        isForcedOpen={names.some(name => errorMessages[name])}
        filledCount={filledCount}
        onToggle={() => fieldNavigation.revealField(MORE_SECTION_NAME)}
      >
        {children}
      </MoreDetailsSection>
    </View>
  );
}

export function FormSections({
  timeNames,
  locationName,
  rows,
  moreRows = [],
  ...scopeProps
}: FormLayout & Omit<FieldScope, 'visibleFields'>) {
  const { form } = scopeProps;
  const { control, fields } = form;
  const usualRows = [timeNames, [locationName], ...rows];
  const usualItems = usualRows.flat();
  const moreNames = fields
    .map(({ name }) => name)
    .filter(name => !usualItems.includes(name));
  const allMoreRows = [
    ...moreRows,
    ...moreNames
      .filter(name => !moreRows.flat().includes(name))
      .map(name => [name]),
  ];
  // compute limits re-rendering to the changes that alter the layout, not every keystroke.
  const hiddenNames = useWatch({
    control,
    compute: (values: FormValues) =>
      Object.keys(form.getFixedInputs?.(values) ?? {}),
  });
  const scope = {
    ...scopeProps,
    visibleFields: fields.filter(({ name }) => !hiddenNames.includes(name)),
  };
  const moreFields = listRowFields(allMoreRows, scope);

  return (
    <>
      <TimeAndLocationCard
        timeNames={timeNames}
        locationName={locationName}
        scope={scope}
      />
      <FormSection
        sectionNumber={1}
        title={form.formatContext.t('form.details')}
      >
        <FieldRows rows={rows} scope={scope} />
      </FormSection>
      <MoreDetails fields={moreFields} scope={scope}>
        <FieldRows rows={allMoreRows} scope={scope} />
      </MoreDetails>
      <ErrorScroller
        fields={[...listRowFields(usualRows, scope), ...moreFields]}
        scope={scope}
      />
    </>
  );
}
