import { useNavigation } from '@react-navigation/native';
import { Heading, MutedText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { LinkRow } from '../../components/ui/LinkRow';
import { useFormatContext } from '../../context/PreferencesContext';
import { joinDetails } from '../../domain/collections';
import {
  describeSentPeriods,
  listSentPeriods,
  type StaffMember,
} from '../../domain/staff/staffMember';
import type { DateRange } from '../../domain/time/dateRange';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { listMembersWithDuplicates } from '../../repositories/staff/staffMemberRepository';

interface MemberListProps {
  members: readonly StaffMember[];
  dateRange: DateRange;
}

/** Lists first those who have sent nothing of dateRange. */
export function MemberList({ members, dateRange }: MemberListProps) {
  const context = useFormatContext();
  const { t } = context;
  const navigation = useNavigation();
  const { data: duplicateIds = [] } = useDatabaseQuery(
    'staffDuplicates',
    listMembersWithDuplicates,
  );
  const hasSent = (member: StaffMember) =>
    listSentPeriods(member, dateRange).length > 0;
  const missingMembers = members.filter(member => !hasSent(member));
  const duplicateNames = members
    .filter(({ id }) => duplicateIds.includes(id))
    .map(({ name, staffId }) => `${name} (${staffId})`);
  return (
    <>
      {duplicateNames.length > 0 && (
        <Banner
          tone="warning"
          message={t('staff.duplicates', { names: duplicateNames.join(', ') })}
          testID="staff-duplicates"
        />
      )}
      <Heading testID="staff-missing">
        {missingMembers.length > 0
          ? t('staff.missingCount', {
              missingCount: missingMembers.length,
              memberCount: members.length,
            })
          : t('staff.allSent')}
      </Heading>
      {[...missingMembers, ...members.filter(hasSent)].map(member => (
        <LinkRow
          key={member.id}
          icon={hasSent(member) ? 'checkmark-circle-outline' : 'time-outline'}
          iconColor={hasSent(member) ? 'accent' : 'warning'}
          title={member.name}
          subtitle={[
            joinDetails([
              member.designation && t(`designations.${member.designation}`),
              member.beat,
              member.staffId,
            ]),
            describeSentPeriods(member, dateRange, context),
          ].join('\n')}
          onPress={() =>
            navigation.navigate('StaffRecords', {
              filter: { memberId: member.id },
            })
          }
          testID="staff-member"
        />
      ))}
      <MutedText>{t('staff.listHint')}</MutedText>
    </>
  );
}
