import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { DraftsLink } from '../../components/records/DraftsLink';
import { Heading } from '../../components/ui/AppText';
import { Button, FooterButton } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Row } from '../../components/ui/Layout';
import { QueryState } from '../../components/ui/QueryState';
import { Screen, ScrollBody } from '../../components/ui/Screen';
import { ScrollSheet } from '../../components/ui/Sheet';
import { useFormatContext } from '../../context/PreferencesContext';
import { getMonthRange } from '../../domain/diary/calendarDates';
import type { DateRange } from '../../domain/time/dateRange';
import { formatDate } from '../../domain/time/formatDate';
import { useBackButton } from '../../hooks/ui/useBackButton';
import { useToday } from '../../hooks/ui/useToday';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import type { RouteProps } from '../../navigation/routes';
import { listCalendarDays } from '../../repositories/diary/diaryRepository';
import { spacing } from '../../theme/tokens';
import { DaySheet, MarkRows } from './DaySheets';
import { MonthGrid, MonthLegend } from './MonthGrid';

function MonthSwitcher({
  month,
  onChange,
}: {
  month: DateRange;
  onChange(month: DateRange): void;
}) {
  const { t, language } = useFormatContext();
  return (
    <Row style={styles.switcher}>
      <IconButton
        icon="arrow-back"
        color="accent"
        accessibilityLabel={t('calendar.previousMonth')}
        isRepeatable
        onPress={() => onChange(getMonthRange(month.startDate, -1))}
        testID="calendar-previous"
      />
      <Heading aria-live="polite" style={styles.month} testID="calendar-month">
        {formatDate(month.startDate, language, 'MMMM yyyy')}
      </Heading>
      <IconButton
        icon="arrow-forward"
        color="accent"
        accessibilityLabel={t('calendar.nextMonth')}
        isRepeatable
        onPress={() => onChange(getMonthRange(month.startDate, 1))}
        testID="calendar-next"
      />
    </Row>
  );
}

function SelectionFooter({
  dates,
  onEnd,
}: {
  dates: readonly string[];
  onEnd(): void;
}) {
  const { t } = useFormatContext();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const count = dates.length;
  const markLabel = t('calendar.markDays', { count });
  useBackButton(onEnd);
  return (
    <>
      <IconButton
        icon="close"
        accessibilityLabel={t('common.cancel')}
        onPress={onEnd}
        testID="calendar-cancel"
      />
      <FooterButton
        label={count > 0 ? markLabel : t('calendar.tapDates')}
        isDisabled={count === 0}
        onPress={() => setIsSheetOpen(true)}
        testID="calendar-mark"
      />
      {isSheetOpen && (
        <ScrollSheet title={markLabel} onClose={() => setIsSheetOpen(false)}>
          <MarkRows dates={dates} onMarked={onEnd} />
        </ScrollSheet>
      )}
    </>
  );
}

export function DiaryCalendarScreen({ route }: RouteProps<'DiaryCalendar'>) {
  const { t } = useFormatContext();
  const today = useToday();
  const [month, setMonth] = useState(() =>
    getMonthRange(route.params?.date ?? today),
  );
  const [openDate, setOpenDate] = useState<string | null>(null);
  const [selectedDates, setSelectedDates] = useState<string[] | null>(null);
  const daysQuery = useDatabaseQuery(
    'calendarDays',
    listCalendarDays,
    month,
    today,
  );
  const openDay = daysQuery.data?.find(({ date }) => date === openDate);
  const unselectedMissingDates = (daysQuery.data ?? [])
    .filter(
      ({ date, status }) =>
        status === 'missing' && !selectedDates?.includes(date),
    )
    .map(({ date }) => date);

  function toggleDate(date: string) {
    setSelectedDates(dates =>
      dates?.includes(date)
        ? dates.filter(selectedDate => selectedDate !== date)
        : [...(dates ?? []), date],
    );
  }

  return (
    <Screen
      title={t('calendar.title')}
      footer={
        selectedDates ? (
          <SelectionFooter
            dates={selectedDates}
            onEnd={() => setSelectedDates(null)}
          />
        ) : (
          <FooterButton
            label={t('calendar.select')}
            icon="checkmark-done-outline"
            variant="secondary"
            onPress={() => setSelectedDates([])}
            testID="calendar-select"
          />
        )
      }
      testID="diary-calendar"
    >
      <MonthSwitcher month={month} onChange={setMonth} />
      <QueryState query={daysQuery}>
        {days => (
          <ScrollBody contentContainerStyle={styles.body}>
            <MonthGrid
              month={month}
              days={days}
              today={today}
              selectedDates={selectedDates}
              onPress={selectedDates ? toggleDate : setOpenDate}
            />
            {selectedDates && unselectedMissingDates.length > 0 && (
              <Button
                label={t('calendar.selectMissing')}
                variant="secondary"
                onPress={() =>
                  setSelectedDates([
                    ...selectedDates,
                    ...unselectedMissingDates,
                  ])
                }
                testID="calendar-select-missing"
              />
            )}
            <MonthLegend days={days} />
            {!selectedDates && <DraftsLink recordType="tourDiary" />}
          </ScrollBody>
        )}
      </QueryState>
      {openDay && <DaySheet day={openDay} onClose={() => setOpenDate(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  switcher: { paddingHorizontal: spacing.xs },
  month: { flex: 1, textAlign: 'center' },
  body: {
    gap: spacing.gap,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
});
