import { useMutation } from '@tanstack/react-query';
import { useFormatContext } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import { getDayCountQuery } from '../../hooks/home/homeQueries';
import { useNotices } from '../../hooks/ui/useNotices';
import { useToday } from '../../hooks/ui/useToday';
import { useFocusedQuery } from '../../hooks/useFocusedQuery';
import { listDayRecords } from '../../repositories/sharing/dayRepository';
import { LinkRow } from '../ui/LinkRow';
import { ShareSheet } from './ShareSheet';

/** "Send today's report". It appears once the day has a record. */
export function DayReportLink() {
  const { t } = useFormatContext();
  const { database } = useServices();
  const { showError, showNotice } = useNotices();
  const today = useToday();
  const { data: count = 0 } = useFocusedQuery(
    getDayCountQuery(database, today),
  );
  const loadAction = useMutation({
    mutationFn: (reportDate: string) => listDayRecords(database, reportDate),
    onError: showError,
    onSuccess(entries) {
      if (entries.length === 0) {
        showNotice(t('sharing.emptyDay'));
      }
    },
  });
  return (
    <>
      {count > 0 && (
        <LinkRow
          icon="share-social-outline"
          title={t('sharing.sendDay')}
          subtitle={t('sharing.dayRecords', { count })}
          onPress={() => loadAction.mutate(today)}
          testID="day-report"
        />
      )}
      {loadAction.data && loadAction.data.length > 0 && (
        <ShareSheet
          title={t('sharing.sendDay')}
          entries={loadAction.data}
          reportDate={loadAction.variables}
          onClose={loadAction.reset}
        />
      )}
    </>
  );
}
