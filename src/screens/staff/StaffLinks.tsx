import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { LinkGroup, LinkRow } from '../../components/ui/LinkRow';
import { useFormatContext } from '../../context/PreferencesContext';
import { listSentPeriods } from '../../domain/staff/staffMember';
import type { DateRange } from '../../domain/time/dateRange';
import { useProfile } from '../../hooks/profile/useProfile';
import { useStaffMembers } from '../../hooks/staff/useStaffMembers';
import { SendSheet } from './SendSheet';

interface StaffLinksProps {
  dateRange: DateRange;
  canSend: boolean;
}

/** The Reports screen's rows "Send to my officer" and "My staff". A beat guard has the second only after opening a file. */
export function StaffLinks({ dateRange, canSend }: StaffLinksProps) {
  const { t } = useFormatContext();
  const navigation = useNavigation();
  const [isSending, setIsSending] = useState(false);
  const { data: members = [] } = useStaffMembers();
  const isGuard = useProfile().data?.designation === 'BeatGuard';
  const missingCount = members.filter(
    member => listSentPeriods(member, dateRange).length === 0,
  ).length;
  return (
    <LinkGroup>
      {canSend && (
        <LinkRow
          icon="paper-plane-outline"
          title={t('staff.send')}
          onPress={() => setIsSending(true)}
          testID="staff-send"
        />
      )}
      {(!isGuard || members.length > 0) && (
        <LinkRow
          icon="people-outline"
          title={t('staff.title')}
          subtitle={
            missingCount > 0
              ? t('staff.missingCount', {
                  missingCount,
                  memberCount: members.length,
                })
              : undefined
          }
          onPress={() => navigation.navigate('Staff', { dateRange })}
          testID="staff-open"
        />
      )}
      {isSending && (
        <SendSheet dateRange={dateRange} onClose={() => setIsSending(false)} />
      )}
    </LinkGroup>
  );
}
