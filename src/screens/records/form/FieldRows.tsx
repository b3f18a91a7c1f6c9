import { isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  FieldError,
  InlineErrorContext,
} from '../../../components/forms/FieldFrame';
import { Fill } from '../../../components/ui/Layout';
import type { FieldName, InputField } from '../../../domain/records/definition';
import { formatFieldLabel } from '../../../domain/records/formatRecord';
import { useFormStatus } from '../../../hooks/forms/useRecordForm';
import { spacing } from '../../../theme/tokens';
import { RecordField } from './RecordField';
import { isTypedField, type RecordFieldProps } from './TypedField';

/** Two labels fit side by side from this width, in points divided by the font scale. */
const MIN_SHARED_ROW_WIDTH = 300;
/** From this window width, half a row fits the three touch targets of a count. */
const MIN_SHARED_COUNT_WIDTH = 360;

/** The names of fields that stand side by side, or any element with a key. */
export type FormRow = readonly FieldName[] | ReactElement;

export interface FieldScope extends Pick<
  RecordFieldProps,
  'form' | 'fieldNavigation'
> {
  /** The fields that the form's values do not hide. */
  visibleFields: readonly InputField[];
  /** Returns a control in place of the default, usually a RecordField with further props. */
  renderCustomField?(props: RecordFieldProps): ReactElement | false;
}

/** Returns the visible fields that rows name, in their order. */
export function listRowFields(
  rows: readonly FormRow[],
  { visibleFields }: FieldScope,
): InputField[] {
  return rows
    .flat()
    .flatMap(item => visibleFields.find(({ name }) => name === item) ?? []);
}

export function renderField(
  { form, fieldNavigation, renderCustomField }: FieldScope,
  fieldProps: Pick<RecordFieldProps, 'field' | 'placement' | 'nextField'>,
): ReactNode {
  const props = { ...fieldProps, form, fieldNavigation };
  return renderCustomField?.(props) || <RecordField {...props} />;
}

/** The errors of fields that share a row, across its width. */
export function RowErrors({
  form,
  fields,
}: Pick<FieldScope, 'form'> & { fields: readonly InputField[] }) {
  const errorMessages = useFormStatus(form, 'errorMessages');
  return fields.map(({ name, labelName = name }) => (
    <FieldError
      key={name}
      name={name}
      error={errorMessages[name]}
      label={
        fields.length > 1
          ? formatFieldLabel(labelName, form.formatContext)
          : undefined
      }
    />
  ));
}

export function FieldRows({
  rows,
  scope,
}: {
  rows: readonly FormRow[];
  scope: FieldScope;
}) {
  const { width, fontScale } = useWindowDimensions();
  const isWide = width / fontScale >= MIN_SHARED_ROW_WIDTH;
  const allFields = listRowFields(rows, scope);

  /** The keyboard's Next key also stops at a row of chips, which the keyboard would hide. */
  function findNextField(field: InputField) {
    return allFields
      .slice(allFields.indexOf(field) + 1)
      .find(
        other => isTypedField(other) || other.codec.control.type === 'chips',
      );
  }

  function renderRow(fields: InputField[]) {
    const names = fields.map(({ name }) => name);
    const isShared = fields.length > 1;
    const placement = isWide && !isShared ? 'wide' : 'narrow';
    return (
      fields.length > 0 && (
        <View
          key={names[0]}
          ref={scope.fieldNavigation.registerField(...names)}
          collapsable={false}
          style={styles.row}
        >
          <InlineErrorContext value={!isShared}>
            <View style={styles.cells}>
              {fields.map(field => (
                <Fill key={field.name}>
                  {renderField(scope, {
                    field,
                    placement,
                    nextField: findNextField(field),
                  })}
                </Fill>
              ))}
            </View>
          </InlineErrorContext>
          {isShared && <RowErrors form={scope.form} fields={fields} />}
        </View>
      )
    );
  }

  return rows.flatMap<ReactNode>(row => {
    if (isValidElement(row)) {
      return row;
    }
    const fields = listRowFields([row], scope);
    const fitsCounts =
      width >= MIN_SHARED_COUNT_WIDTH ||
      fields.every(({ codec }) => codec.control.type !== 'count');
    return isWide && fitsCounts
      ? renderRow(fields)
      : fields.map(field => renderRow([field]));
  });
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
  cells: { flexDirection: 'row', gap: spacing.sm },
});
