import { LocationSwitch } from '../../components/sharing/LocationSwitch';
import { TaskProgress } from '../../components/tasks/TaskProgress';
import { AppText, MutedText, SecondaryText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { DeliveryButtons } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ScrollSheet } from '../../components/ui/Sheet';
import { useFormatContext } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import type { SqlExecutor } from '../../database/database';
import { RECORD_TYPES } from '../../domain/records/record';
import { formatTypeCounts } from '../../domain/reports/reportFields';
import type { DateRange } from '../../domain/time/dateRange';
import { formatDateRange } from '../../domain/time/formatDate';
import { useLocationChoice } from '../../hooks/sharing/useLocationChoice';
import { useTaskRunner } from '../../hooks/tasks/useTaskRunner';
import { useNotices } from '../../hooks/ui/useNotices';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { countMatchingRecords } from '../../repositories/records/recordListRepository';
import { listExtraRecordIds } from '../../repositories/staff/sentRecordRepository';
import { sendStaffFile } from '../../usecases/staff/sendStaffFile';

async function countContents(sql: SqlExecutor, dateRange: DateRange) {
  const typeCounts = [];
  for (const type of RECORD_TYPES) {
    const count = await countMatchingRecords(sql, { type, dateRange });
    typeCounts.push({ type, count });
  }
  return {
    typeCounts: typeCounts.filter(({ count }) => count > 0),
    extraCount: (await listExtraRecordIds(sql, dateRange)).length,
  };
}

interface SendSheetProps {
  dateRange: DateRange;
  onClose(): void;
}

export function SendSheet({ dateRange, onClose }: SendSheetProps) {
  const { t, language } = useFormatContext();
  const services = useServices();
  const { showNotice } = useNotices();
  const locationChoice = useLocationChoice('report', RECORD_TYPES);
  const { data: contents } = useDatabaseQuery(
    'staffFileContents',
    countContents,
    dateRange,
  );
  const task = useTaskRunner(
    'sendStaffFile',
    (controls, delivery: 'share' | 'save') =>
      sendStaffFile(services, {
        ...controls,
        dateRange,
        delivery,
        omitsCoordinates: !locationChoice.includesLocation,
        t,
      }),
  );

  function deliverFile(delivery: 'share' | 'save') {
    task.start(delivery, result => {
      if (result && delivery === 'save') {
        showNotice(t('reports.saved', { count: 1 }));
      }
      if (result?.damagedRecordCount === 0) {
        onClose();
      }
    });
  }

  const footer = task.isRunning ? (
    <TaskProgress
      label={t('staff.preparing')}
      fraction={task.progress ?? 0}
      onCancel={task.discard}
      cancelTestID="staff-send-cancel"
    />
  ) : (
    <DeliveryButtons
      name="staff"
      shareLabel={t('staff.sendAction')}
      onSave={() => deliverFile('save')}
      onShare={() => deliverFile('share')}
    />
  );

  return (
    <ScrollSheet
      title={t('staff.send')}
      onClose={onClose}
      footer={footer}
      error={task.error}
    >
      {task.result?.damagedRecordCount ? (
        <Banner
          tone="warning"
          message={t('damage.leftOut', {
            count: task.result.damagedRecordCount,
          })}
        />
      ) : null}
      <Card testID="staff-contents">
        <AppText variant="bodyStrong">
          {formatDateRange(dateRange, language)}
        </AppText>
        <SecondaryText>
          {contents
            ? formatTypeCounts(contents.typeCounts, t) || t('staff.emptyPeriod')
            : t('common.loading')}
        </SecondaryText>
        {contents?.extraCount ? (
          <SecondaryText>
            {t('staff.extraRecords', { count: contents.extraCount })}
          </SecondaryText>
        ) : null}
      </Card>
      <LocationSwitch choice={locationChoice} hint={t('staff.locationHint')} />
      <MutedText>{t('staff.sendHint')}</MutedText>
    </ScrollSheet>
  );
}
