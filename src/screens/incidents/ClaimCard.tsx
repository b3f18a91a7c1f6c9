import { StyleSheet } from 'react-native';
import { ChipsField } from '../../components/forms/ChipsField';
import { StatusBadge } from '../../components/records/StatusBadge';
import { AppText, SecondaryText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Chevron } from '../../components/ui/Icon';
import { Fill } from '../../components/ui/Layout';
import { Touchable } from '../../components/ui/Touchable';
import { FieldValueRows } from '../../components/ui/ValueRow';
import { useFormatContext } from '../../context/PreferencesContext';
import { PROGRESS_NAMES } from '../../domain/incidents/claim';
import {
  listClaimDetails,
  type Claim,
  type IncidentFacts,
} from '../../domain/incidents/incident';
import { formatKilledAnimals } from '../../domain/incidents/livestockKind';
import type { FieldName } from '../../domain/records/definition';
import { COMPENSATION_STATUSES } from '../../domain/records/livestockKill';
import { useRecordUpdater } from '../../hooks/records/useRecordUpdater';
import { spacing } from '../../theme/tokens';
import { ClaimPapers, ClaimProgress } from './ClaimProgress';

/** The fields that have a control of their own in the card. */
const CONTROL_NAMES: readonly FieldName[] = [
  'compensationStatus',
  'papers',
  ...PROGRESS_NAMES.paid,
];

interface ClaimCardProps {
  savedClaim: Claim;
  facts: IncidentFacts;
  isExpanded: boolean;
  onToggle(): void;
}

export function ClaimCard({
  savedClaim,
  facts,
  isExpanded,
  onToggle,
}: ClaimCardProps) {
  const context = useFormatContext();
  const { t } = context;
  const { record: claim, saveFields } = useRecordUpdater(savedClaim);
  return (
    <Card testID="claim-card">
      <Touchable
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={styles.header}
        testID="claim-toggle"
      >
        <Fill>
          <AppText
            variant="bodyStrong"
            testID={isExpanded ? 'value-ownerName' : undefined}
          >
            {claim.ownerName}
          </AppText>
          <SecondaryText>{formatKilledAnimals(claim, context)}</SecondaryText>
          {!isExpanded && <StatusBadge record={claim} />}
        </Fill>
        <Chevron direction={isExpanded ? 'up' : 'down'} />
      </Touchable>
      {isExpanded && (
        <>
          <ChipsField
            name="compensationStatus"
            label={t('fields.compensationStatus')}
            options={COMPENSATION_STATUSES.map(status => ({
              value: status,
              label: t(`options.${status}`),
            }))}
            value={claim.compensationStatus}
            onChange={compensationStatus => saveFields({ compensationStatus })}
          />
          {claim.compensationStatus !== 'not_applied' && (
            <ClaimProgress claim={claim} saveFields={saveFields} />
          )}
          <ClaimPapers claim={claim} saveFields={saveFields} />
          <FieldValueRows
            fields={listClaimDetails(claim, facts, context).filter(
              ({ name }) => !CONTROL_NAMES.includes(name),
            )}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
