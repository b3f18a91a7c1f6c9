import { useState } from 'react';
import { FooterButton } from '../../components/ui/Button';
import { useFormatContext } from '../../context/PreferencesContext';
import { getLineName } from '../../domain/incidents/claimLines';
import type { FieldName } from '../../domain/records/definition';
import { useFormStatus } from '../../hooks/forms/useRecordForm';
import { useIncidentForm } from '../../hooks/incidents/useIncidentForm';
import {
  useIncidentSource,
  type IncidentSource,
} from '../../hooks/incidents/useIncidentSource';
import {
  RecordForm,
  SaveButton,
  type TypeFormProps,
} from '../records/form/RecordForm';
import { RecordFallback } from '../records/RecordFallback';
import { LineHeading, OwnerField } from './ClaimLineFields';

const LINE_ROWS: FieldName[][] = [['ownerName'], ['livestockType', 'number']];
const MORE_LINE_ROWS: FieldName[][] = [
  ['animalCategory', 'injuredCount'],
  ['carcassCondition'],
  ['compensationStatus'],
  ['claimNumber', 'claimAmountInr'],
  ['notes'],
];

function LoadedIncidentForm({
  source,
  hasNewLine,
}: {
  source: IncidentSource;
  hasNewLine: boolean;
}) {
  const { t } = useFormatContext();
  const { form, claimIds, addLine, confirmAndRemoveLine } =
    useIncidentForm(source);
  const isSaving = useFormStatus(form, 'isSaving');
  const [newLineId, setNewLineId] = useState(
    hasNewLine ? claimIds.at(-1) : undefined,
  );

  function listLineRows(
    rows: FieldName[][],
    onRemove?: (claimId: string) => void,
  ) {
    return claimIds.flatMap((id, lineIndex) => {
      const heading = (
        <LineHeading
          key={id}
          form={form}
          lineIndex={lineIndex}
          onRemove={onRemove && (() => onRemove(id))}
        />
      );
      return [
        ...(claimIds.length > 1 ? [heading] : []),
        ...rows.map(row => row.map(name => getLineName(name, lineIndex))),
      ];
    });
  }

  return (
    <RecordForm
      form={form}
      timeNames={['observedAt']}
      locationName="location"
      rows={[
        ['village'],
        ['suspectedPredator'],
        ...listLineRows(LINE_ROWS, confirmAndRemoveLine),
      ]}
      moreRows={[
        ['verified'],
        ['visitedAt'],
        ['witnessNames'],
        ...listLineRows(MORE_LINE_ROWS),
      ]}
      renderCustomField={props => {
        const lineIndex = claimIds.findIndex(
          (_id, index) => getLineName('ownerName', index) === props.field.name,
        );
        return (
          lineIndex > 0 && (
            <OwnerField
              {...props}
              lineIndex={lineIndex}
              autoFocus={claimIds[lineIndex] === newLineId}
            />
          )
        );
      }}
      footer={
        <>
          <FooterButton
            label={t('incidents.addLine')}
            accessibilityLabel={t('incidents.addClaim')}
            icon="add"
            variant="secondary"
            isDisabled={isSaving}
            onPress={() => setNewLineId(addLine())}
            testID="claim-add"
          />
          <SaveButton form={form} icon="checkmark" isBusy={isSaving} />
        </>
      }
    />
  );
}

export function IncidentForm({ source, route }: TypeFormProps) {
  const addsLine = route.params.mode === 'addClaim';
  const sourceQuery = useIncidentSource(source, addsLine);
  return sourceQuery.data ? (
    <LoadedIncidentForm source={sourceQuery.data} hasNewLine={addsLine} />
  ) : (
    <RecordFallback query={sourceQuery} recordType="livestockKill" />
  );
}
