import { useNavigation } from '@react-navigation/native';
import { useFormatContext } from '../../context/PreferencesContext';
import type { MissingDates } from '../../domain/diary/calendarDays';
import { FooterButton } from '../ui/Button';
import { LinkRow } from '../ui/LinkRow';

/** For the footer of the diary's list. */
export function CalendarButton() {
  const { t } = useFormatContext();
  const navigation = useNavigation();
  return (
    <FooterButton
      label={t('calendar.open')}
      icon="calendar-outline"
      variant="secondary"
      onPress={() => navigation.navigate('DiaryCalendar')}
      testID="open-calendar"
    />
  );
}

interface MissingDatesLinkProps extends MissingDates {
  onOpen(): void;
}

/** Opens the calendar at firstDate. */
export function MissingDatesLink({
  dateCount,
  firstDate,
  onOpen,
}: MissingDatesLinkProps) {
  const { t } = useFormatContext();
  const navigation = useNavigation();
  return (
    <LinkRow
      icon="calendar-outline"
      iconColor="warning"
      title={t('calendar.complete')}
      subtitle={t('calendar.missingDays', { count: dateCount })}
      onPress={() => {
        onOpen();
        navigation.navigate('DiaryCalendar', { date: firstDate });
      }}
      testID="missing-dates"
    />
  );
}
