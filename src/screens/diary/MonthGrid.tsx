import { View } from 'react-native';
import { AppText, MutedText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { Column, Row } from '../../components/ui/Layout';
import { Touchable } from '../../components/ui/Touchable';
import { useFormatContext } from '../../context/PreferencesContext';
import { listWeeks } from '../../domain/diary/calendarDates';
import { canMarkDay, type CalendarDay } from '../../domain/diary/calendarDays';
import { DAY_KINDS } from '../../domain/diary/dayKinds';
import type { DateRange } from '../../domain/time/dateRange';
import { formatDate } from '../../domain/time/formatDate';
import { radius, sizes, spacing } from '../../theme/tokens';
import { createStyleHook, usePalette } from '../../theme/usePalette';
import { DAY_STYLES } from './dayStyles';

const LEGEND_STATUSES = [...DAY_KINDS, 'damaged', 'missing'] as const;
const SELECTED_STYLE = {
  icon: 'checkmark',
  color: 'onAccent',
  surface: 'accent',
} as const;

interface GridState {
  today: string;
  /** Null unless the user is selecting several dates. */
  selectedDates: readonly string[] | null;
  onPress(date: string): void;
}

function DayCell({
  day,
  today,
  selectedDates,
  onPress,
}: GridState & { day: CalendarDay }) {
  const styles = useStyles();
  const colors = usePalette();
  const { t, language } = useFormatContext();
  const { date, status } = day;
  const isSelected = selectedDates?.includes(date);
  const { icon, color, surface } = isSelected
    ? SELECTED_STYLE
    : DAY_STYLES[status];
  return (
    <Touchable
      role={selectedDates ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      accessibilityLabel={`${formatDate(date, language, 'd MMMM, EEEE')}: ${t(DAY_STYLES[status].labelKey)}`}
      disabled={selectedDates !== null && !canMarkDay(day)}
      onPress={() => onPress(date)}
      style={styles.column}
      testID={`calendar-${date}`}
    >
      <View
        style={[
          styles.cell,
          { backgroundColor: colors[surface] },
          status === 'missing' && !isSelected && styles.missingCell,
          date === today && styles.todayCell,
        ]}
      >
        <AppText variant="bodyStrong" color={color}>
          {Number(date.slice(-2))}
        </AppText>
        <View style={styles.icon}>
          {icon && <Icon name={icon} color={color} size={sizes.iconSmall} />}
        </View>
      </View>
    </Touchable>
  );
}

interface MonthGridProps extends GridState {
  month: DateRange;
  days: readonly CalendarDay[];
}

export function MonthGrid({ month, days, ...state }: MonthGridProps) {
  const styles = useStyles();
  const { language } = useFormatContext();
  const weeks = listWeeks(month);
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map(date => (
          <MutedText
            key={date}
            variant="caption"
            style={[styles.column, styles.weekday]}
          >
            {formatDate(date, language, 'EEE')}
          </MutedText>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={styles.week}>
          {week.map(date => {
            const day = days.find(candidate => candidate.date === date);
            return day ? (
              <DayCell key={date} day={day} {...state} />
            ) : (
              <View key={date} style={styles.column} />
            );
          })}
        </View>
      ))}
    </View>
  );
}

/** Names each icon that days show, with its number of days. */
export function MonthLegend({ days }: Pick<MonthGridProps, 'days'>) {
  const styles = useStyles();
  const { t } = useFormatContext();
  return (
    <Column gap="xs" testID="calendar-legend">
      {LEGEND_STATUSES.map(status => {
        const { icon, color, labelKey } = DAY_STYLES[status];
        const dayCount = days.filter(day => day.status === status).length;
        return (
          dayCount > 0 && (
            <Row key={status} gap="sm">
              <Icon name={icon} color={color} size={sizes.iconSmall} />
              <AppText variant="small" style={styles.column}>
                {t(labelKey)}
              </AppText>
              <AppText
                variant="smallStrong"
                testID={`calendar-count-${status}`}
              >
                {t('calendar.dayCount', { count: dayCount })}
              </AppText>
            </Row>
          )
        );
      })}
    </Column>
  );
}

const useStyles = createStyleHook(colors => ({
  // Seven touch targets need the whole width of a small phone.
  grid: { marginHorizontal: -spacing.md },
  week: { flexDirection: 'row' },
  column: { flex: 1, minWidth: 0 },
  weekday: { textAlign: 'center' },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: spacing.xs / 2,
    paddingVertical: spacing.xs / 2,
    borderRadius: radius.sm,
    borderWidth: sizes.border,
    borderColor: colors.cardBorder,
  },
  missingCell: { borderStyle: 'dashed', borderColor: colors.warning },
  todayCell: {
    borderStyle: 'solid',
    borderWidth: 2 * sizes.border,
    borderColor: colors.text,
  },
  icon: { minHeight: sizes.icon, justifyContent: 'center' },
}));
