import { Keyboard } from 'react-native';
import { ChipsField } from '../../../components/forms/ChipsField';
import { DateTimeField } from '../../../components/forms/DateFields';
import { MutedText } from '../../../components/ui/AppText';
import { useFormatContext } from '../../../context/PreferencesContext';
import { isFactName } from '../../../domain/incidents/incident';
import {
  findStatusTimeName,
  type BulkChange,
  type ChangeIssue,
} from '../../../domain/records/bulkChange';
import type { OptionValue } from '../../../domain/records/definition';
import { getInputField } from '../../../domain/records/fieldMatch';
import { getDefinition, type RecordType } from '../../../domain/records/record';
import { MAX_TEXT_LENGTH } from '../../../domain/schemas';
import { HistoryField, SpeciesField } from '../form/HistoryFields';

interface ChangeFieldsProps {
  recordType: RecordType;
  change: BulkChange;
  issue: ChangeIssue | null;
  onChange(change: BulkChange): void;
}

function useInputProps({ change, issue, onChange }: ChangeFieldsProps) {
  const { t } = useFormatContext();
  return (property: ChangeIssue['property']) => ({
    name: `new-${property}`,
    value: change[property] ?? '',
    error:
      issue?.property === property ? t(`errors.${issue.errorCode}`) : undefined,
    onChange: (value: string) => onChange({ ...change, [property]: value }),
  });
}

/** The time starts empty: a default would become a fact of every selected record. */
function StatusFields(
  props: ChangeFieldsProps & { options: readonly OptionValue[] },
) {
  const { t } = useFormatContext();
  const getInputProps = useInputProps(props);
  const { recordType, change, options } = props;
  const timeName = findStatusTimeName(recordType, change);
  const isClaim = recordType === 'livestockKill';
  const canRemoveProgress = isClaim && !['', 'paid'].includes(change.value);
  return (
    <>
      <ChipsField
        {...getInputProps('value')}
        label={t('lists.newValue')}
        hint={canRemoveProgress ? t('lists.progressHint') : undefined}
        options={options.map(value => ({
          value,
          label: t(value === 'open' ? 'rescues.reopen' : `options.${value}`),
        }))}
      />
      {timeName && (
        <DateTimeField
          {...getInputProps('statusTime')}
          mode={isClaim ? 'date' : 'dateTime'}
          label={t(`fields.${timeName}`)}
        />
      )}
    </>
  );
}

function TextValueField(props: ChangeFieldsProps) {
  const { t } = useFormatContext();
  const { recordType, change } = props;
  const { codec, historyCategory = 'place' } = getInputField(
    recordType,
    change.name,
  );
  const fieldProps = {
    ...useInputProps(props)('value'),
    label: t('lists.newValue'),
    category: historyCategory,
    maxLength: MAX_TEXT_LENGTH,
    autoFocus: true,
    isActive: true,
    onChoose: () => Keyboard.dismiss(),
  };
  return codec.control.type === 'species' ? (
    <SpeciesField {...fieldProps} speciesKind={codec.control.speciesKind} />
  ) : (
    <HistoryField {...fieldProps} />
  );
}

/** The inputs for the new value of the field change.name. */
export function ChangeFields(props: ChangeFieldsProps) {
  const { t } = useFormatContext();
  const { recordType, change } = props;
  const { status } = getDefinition(recordType);
  return status?.name === change.name ? (
    <StatusFields {...props} options={status.options} />
  ) : (
    <>
      <TextValueField {...props} />
      {isFactName(change.name) && (
        <MutedText>{t('lists.incidentHint')}</MutedText>
      )}
    </>
  );
}
