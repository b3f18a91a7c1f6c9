import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/ui/Button';
import { useFormatContext } from '../../context/PreferencesContext';
import {
  getIncidentId,
  isFactName,
  listOwnerNames,
  mergeFacts,
  summarizeIncident,
  type ClaimList,
} from '../../domain/incidents/incident';
import { livestockKillDefinition } from '../../domain/records/livestockKill';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { loadIncident } from '../../repositories/incidents/incidentRepository';
import { deleteIncident } from '../../usecases/incidents/deleteIncident';
import {
  RecordDetail,
  type TypeDetailProps,
} from '../records/detail/RecordDetail';
import { ClaimCard } from './ClaimCard';

const CLAIM_NAMES = livestockKillDefinition.fields
  .map(({ name }) => name)
  .filter(name => !isFactName(name));

/** Shows the whole incident of record, with that claim expanded. */
export function IncidentDetail({
  record,
  photos: claimPhotos,
}: TypeDetailProps<'livestockKill'>) {
  const context = useFormatContext();
  const { t } = context;
  const navigation = useNavigation();
  const [expandedId, setExpandedId] = useState<string | null>(record.id);
  const incidentId = getIncidentId(record);
  const incident = useDatabaseQuery('incident', loadIncident, incidentId).data;
  const claims: ClaimList = incident?.claims ?? [record];
  const photos = incident?.photos ?? claimPhotos;
  return (
    <RecordDetail
      record={mergeFacts(claims)}
      photos={photos}
      title={summarizeIncident(claims, context).title}
      hasStatusBadge={false}
      hiddenNames={CLAIM_NAMES}
      sharedEntries={claims.map(claim => ({ record: claim, photos }))}
      deleteUseCase={services => deleteIncident(services, incidentId)}
      deleteMessage={
        claims.length > 1
          ? t('incidents.deleteMessage', {
              claimCount: claims.length,
              names: listOwnerNames(claims).join(', '),
            })
          : undefined
      }
      actions={
        <>
          {claims.map(claim => (
            <ClaimCard
              key={claim.id}
              savedClaim={claim}
              facts={mergeFacts(claims)}
              isExpanded={claim.id === expandedId}
              onToggle={() =>
                setExpandedId(claim.id === expandedId ? null : claim.id)
              }
            />
          ))}
          <Button
            label={t('incidents.addClaim')}
            icon="add"
            variant="secondary"
            onPress={() =>
              navigation.navigate('RecordForm', {
                recordType: record.type,
                recordId: claims[0].id,
                mode: 'addClaim',
              })
            }
            testID="kill-add-another"
          />
        </>
      }
    />
  );
}
