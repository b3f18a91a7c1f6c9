import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DraftsLink } from '../../components/records/DraftsLink';
import { LinkRow } from '../../components/ui/LinkRow';
import { PENDING_COMPENSATION_STATUSES } from '../../domain/records/livestockKill';
import { ACTIVE_RESCUE_STATUSES } from '../../domain/records/rescue';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { countRecordsWithStatus } from '../../repositories/followUpRepository';
import { RECORD_ICONS } from '../../theme/recordIcons';

const PENDING_STATUSES = {
  rescue: ACTIVE_RESCUE_STATUSES,
  livestockKill: PENDING_COMPENSATION_STATUSES,
};

function PendingRecordsLink({
  recordType,
}: {
  recordType: keyof typeof PENDING_STATUSES;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const statuses = PENDING_STATUSES[recordType];
  const { data: count = 0 } = useDatabaseQuery(
    'statusCount',
    countRecordsWithStatus,
    recordType,
    statuses,
  );
  return (
    count > 0 && (
      <LinkRow
        icon={RECORD_ICONS[recordType]}
        iconColor={recordType}
        title={t(`followUp.${recordType}`, { count })}
        subtitle={t(`followUp.${recordType}Hint`)}
        onPress={() =>
          navigation.navigate('RecordList', { recordType, statuses })
        }
        testID={`follow-up-${recordType}`}
      />
    )
  );
}

/** The work that is still open. A row appears only while it has something to show. */
export function FollowUpLinks() {
  return (
    <>
      <DraftsLink />
      <PendingRecordsLink recordType="rescue" />
      <PendingRecordsLink recordType="livestockKill" />
    </>
  );
}
