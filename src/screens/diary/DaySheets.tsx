import { useNavigation } from '@react-navigation/native';
import { RecordCard } from '../../components/records/RecordCard';
import { ErrorBanner } from '../../components/ui/Banner';
import { LinkRow } from '../../components/ui/LinkRow';
import { ScrollSheet } from '../../components/ui/Sheet';
import { useFormatContext } from '../../context/PreferencesContext';
import {
  canMarkDay,
  type CalendarDay,
  type DayStatus,
} from '../../domain/diary/calendarDays';
import { MARK_KINDS } from '../../domain/diary/dayKinds';
import { summarizeRecord } from '../../domain/records/formatRecord';
import { formatDate } from '../../domain/time/formatDate';
import { useUndoableAction } from '../../hooks/storage/useUndoableAction';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { loadLastTour } from '../../repositories/diary/diaryRepository';
import { markDates } from '../../usecases/diary/markDates';
import { DAY_STYLES } from './dayStyles';

interface MarkRowsProps {
  dates: readonly string[];
  currentStatus?: DayStatus;
  onMarked(): void;
}

/** Offers each kind that dates can be marked as. */
export function MarkRows({ dates, currentStatus, onMarked }: MarkRowsProps) {
  const { t } = useFormatContext();
  const { mutate, isPending, error } = useUndoableAction(
    markDates,
    ({ dayKind }) =>
      `${t(`options.${dayKind}`)}: ${t('calendar.dayCount', { count: dates.length })}`,
  );
  return (
    <>
      {error && <ErrorBanner error={error} />}
      {MARK_KINDS.filter(kind => kind !== currentStatus).map(dayKind => (
        <LinkRow
          key={dayKind}
          icon={DAY_STYLES[dayKind].icon}
          iconColor={DAY_STYLES[dayKind].color}
          title={t(`options.${dayKind}`)}
          onPress={() =>
            isPending || mutate({ dates, dayKind }, { onSuccess: onMarked })
          }
          testID={`day-${dayKind}`}
        />
      ))}
    </>
  );
}

/** Lists the entries of a date, and what it can still become. */
export function DaySheet({
  day,
  onClose,
}: {
  day: CalendarDay;
  onClose(): void;
}) {
  const context = useFormatContext();
  const { t, language } = context;
  const navigation = useNavigation();
  const { date, status, items } = day;
  const lastTourQuery = useDatabaseQuery('lastTour', loadLastTour, date);

  function openTourForm(repeatsLastTour: boolean) {
    onClose();
    navigation.navigate('RecordForm', {
      recordType: 'tourDiary',
      newTour: { date, repeatsLastTour },
    });
  }

  function openEntry(recordId: string) {
    onClose();
    navigation.navigate('RecordDetail', { recordId });
  }

  // A row that came later would move the others under the finger.
  return lastTourQuery.isPending ? null : (
    <ScrollSheet
      title={formatDate(date, language, 'EEEE, d MMMM')}
      onClose={onClose}
    >
      {items.map(({ record, firstPhotoId }) => (
        <RecordCard
          key={record.id}
          record={record}
          firstPhotoId={firstPhotoId}
          onPress={openEntry}
        />
      ))}
      <LinkRow
        icon={DAY_STYLES.tour.icon}
        iconColor={DAY_STYLES.tour.color}
        title={t(status === 'tour' ? 'calendar.anotherTour' : 'options.tour')}
        onPress={() => openTourForm(false)}
        testID="day-tour"
      />
      {lastTourQuery.data && status !== 'tour' && (
        <LinkRow
          icon="repeat-outline"
          iconColor={DAY_STYLES.tour.color}
          title={t('calendar.repeatTour')}
          subtitle={summarizeRecord(lastTourQuery.data, context).title}
          onPress={() => openTourForm(true)}
          testID="day-repeat-tour"
        />
      )}
      {canMarkDay(day) && (
        <MarkRows dates={[date]} currentStatus={status} onMarked={onClose} />
      )}
    </ScrollSheet>
  );
}
