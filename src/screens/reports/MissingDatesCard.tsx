import { useState } from 'react';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Chip } from '../../components/ui/Chip';
import { useFormatContext } from '../../context/PreferencesContext';
import { formatDate } from '../../domain/time/formatDate';
import { useLeaveMarking } from '../../hooks/reports/useLeaveMarking';

/** One month. */
const DATE_PAGE_LENGTH = 31;
const DATE_PATTERN = 'EEE d MMM';

interface MissingDatesCardProps {
  missingDates: readonly string[];
  onLeaveChange(): void;
}

/** Lists the dates without a diary entry. A marked date stays listed, so a wrong tap can be undone. */
export function MissingDatesCard({
  missingDates,
  onLeaveChange,
}: MissingDatesCardProps) {
  const { t, language } = useFormatContext();
  const [visibleCount, setVisibleCount] = useState(DATE_PAGE_LENGTH);
  const { toggledDates, isLeave, toggleLeave } = useLeaveMarking(onLeaveChange);
  const dates = [...new Set([...missingDates, ...toggledDates])].sort();
  if (dates.length === 0) {
    return null;
  }
  const count = missingDates.length;
  return (
    <Banner
      tone={count > 0 ? 'warning' : 'info'}
      message={
        count > 0
          ? `${t('reports.missingDates', { count })}. ${t('reports.missingDatesHint')}`
          : t('reports.noMissingDates')
      }
      testID="missing-dates"
    >
      {dates.slice(0, visibleCount).map(date => (
        <Chip
          key={date}
          label={formatDate(date, language, DATE_PATTERN)}

          icon="ellipse-outline"
          selectionRole="checkbox"
          isSelected={isLeave(date)}
          onPress={() => toggleLeave(date)}
          testID={`leave-${date}`}
        />
      ))}
      {dates.length > visibleCount && (
        <Button
          label={t('reports.showMoreDates')}
          variant="secondary"
          onPress={() => setVisibleCount(visibleCount + DATE_PAGE_LENGTH)}
          testID="missing-dates-more"
        />
      )}
    </Banner>
  );
}
