import { useWatch } from 'react-hook-form';
import { ChipLine } from '../../components/forms/ChipsField';
import { Heading } from '../../components/ui/AppText';
import { IconButton } from '../../components/ui/IconButton';
import { Row } from '../../components/ui/Layout';
import { joinDetails } from '../../domain/collections';
import { getLineName } from '../../domain/incidents/claimLines';
import type { FormValues } from '../../domain/records/definition';
import type { RecordFormState } from '../../hooks/forms/useRecordForm';
import { radius, sizes, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { RecordField } from '../records/form/RecordField';
import type { RecordFieldProps } from '../records/form/TypedField';

interface LineHeadingProps {
  form: RecordFormState;
  lineIndex: number;
  onRemove?(): void;
}

export function LineHeading({ form, lineIndex, onRemove }: LineHeadingProps) {
  const styles = useStyles();
  const { t } = form.formatContext;
  const name = getLineName('ownerName', lineIndex);
  const ownerName = useWatch({ control: form.control, name });
  const title = t('claims.title', { claimNumber: lineIndex + 1 });
  return (
    <Row style={styles.heading}>
      <Heading variant="smallStrong" numberOfLines={1} style={styles.title}>
        {joinDetails([title, ownerName])}
      </Heading>
      {onRemove && (
        <IconButton
          icon="close"
          color="mutedText"
          accessibilityLabel={`${t('incidents.remove')}: ${title}`}
          onPress={onRemove}
          testID="claim-remove"
        />
      )}
    </Row>
  );
}

/** The owner of a later line. While empty, it offers the owners of the lines above. */
export function OwnerField({
  lineIndex,
  ...props
}: RecordFieldProps & { lineIndex: number }) {
  const { form, fieldNavigation } = props;
  const { name } = props.field;
  const ownerNames = useWatch({
    control: form.control,
    compute: (values: FormValues) =>
      Array.from({ length: values[name] ? 0 : lineIndex }, (_, index) =>
        String(values[getLineName('ownerName', index)]).trim(),
      ),
  });
  const chips = [...new Set(ownerNames)].filter(Boolean).map(ownerName => ({
    key: ownerName,
    label: ownerName,
    onPress() {
      form.changeField(name, ownerName);
      fieldNavigation.moveToField(getLineName('livestockType', lineIndex));
    },
    testID: 'shortcut-ownerName',
  }));

  return (
    <RecordField {...props}>
      {chips.length > 0 && (
        <ChipLine
          label={form.formatContext.t('fields.ownerName')}
          chips={chips}
        />
      )}
    </RecordField>
  );
}

const useStyles = createStyleHook(colors => ({
  heading: {
    minHeight: sizes.touchTarget,
    marginTop: spacing.xs,
    paddingLeft: spacing.gap,
    borderRadius: radius.sm,
    borderLeftWidth: sizes.accentEdge,
    borderColor: colors.livestockKill,
    backgroundColor: colors.secondSurface,
  },
  title: { flex: 1 },
}));
