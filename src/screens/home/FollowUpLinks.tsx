import { useNavigation } from '@react-navigation/native';
import { DraftsLink } from '../../components/records/DraftsLink';
import { DayReportLink } from '../../components/sharing/DayReportLink';
import { TodayTallyLink } from '../../components/trees/TallyLinks';
import { LinkGroup, LinkRow } from '../../components/ui/LinkRow';
import { useFormatContext } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import {
  getPendingCountQuery,
  PENDING_STATUSES,
  type PendingRecordType,
} from '../../hooks/home/homeQueries';
import { useFocusedQuery } from '../../hooks/useFocusedQuery';
import { RECORD_ICONS } from '../../theme/tokens';
import { UnfiledPhotos } from './UnfiledPhotos';

interface PendingRecordsLinkProps {
  recordType: PendingRecordType;
  onPress(): void;
}

function PendingRecordsLink({ recordType, onPress }: PendingRecordsLinkProps) {
  const { t } = useFormatContext();
  const { database } = useServices();
  const { data: count = 0 } = useFocusedQuery(
    getPendingCountQuery(database, recordType),
  );
  return (
    count > 0 && (
      <LinkRow
        icon={RECORD_ICONS[recordType]}
        iconColor={recordType}
        title={t(`followUp.${recordType}`, { count })}
        onPress={onPress}
        testID={`follow-up-${recordType}`}
      />
    )
  );
}

/** The work that is still open. A row appears only while it has something to show. */
export function FollowUpLinks() {
  const navigation = useNavigation();
  return (
    <LinkGroup>
      <DayReportLink />
      <UnfiledPhotos />
      <DraftsLink />
      <TodayTallyLink />
      <PendingRecordsLink
        recordType="rescue"
        onPress={() =>
          navigation.navigate('RecordList', {
            recordType: 'rescue',
            statuses: PENDING_STATUSES.rescue,
          })
        }
      />
      <PendingRecordsLink
        recordType="livestockKill"
        onPress={() => navigation.navigate('PendingClaims')}
      />
    </LinkGroup>
  );
}
