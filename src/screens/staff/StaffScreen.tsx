import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { TaskProgress } from '../../components/tasks/TaskProgress';
import { Banner, ErrorBanner } from '../../components/ui/Banner';
import { FooterButton } from '../../components/ui/Button';
import { Chip, WrapRow } from '../../components/ui/Chip';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryState } from '../../components/ui/QueryState';
import { Screen, ScrollBody } from '../../components/ui/Screen';
import { Sheet } from '../../components/ui/Sheet';
import { useFormatContext } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import { describeError } from '../../domain/errors';
import { resolvePeriod, type Period } from '../../domain/time/dateRange';
import { formatDateRange } from '../../domain/time/formatDate';
import { useStaffMembers } from '../../hooks/staff/useStaffMembers';
import { useTaskRunner } from '../../hooks/tasks/useTaskRunner';
import { useToday } from '../../hooks/ui/useToday';
import type { RouteProps } from '../../navigation/routes';
import {
  describeReceivedFile,
  receiveStaffFiles,
  type FileOutcome,
} from '../../usecases/staff/receiveStaffFiles';
import { MemberList } from './MemberList';

const PRESETS: readonly Period[] = ['thisMonth', 'lastMonth'];

/** The failures come first, as only they need action. */
function FileOutcomes({ outcomes }: { outcomes: readonly FileOutcome[] }) {
  const { t } = useFormatContext();
  const failures = outcomes.filter(outcome => 'error' in outcome);
  const receivedFiles = outcomes.filter(outcome => 'counts' in outcome);
  return (
    <ScrollBody>
      {failures.map(({ fileName, error }, index) => (
        <Banner
          key={index}
          tone="error"
          message={`${fileName}: ${describeError(error, t)}`}
          testID="staff-file-error"
        />
      ))}
      {receivedFiles.length > 0 && (
        <Banner
          tone="info"
          message={receivedFiles
            .map(file => describeReceivedFile(file, t))
            .join('\n')}
          testID="staff-files-received"
        />
      )}
    </ScrollBody>
  );
}

export function StaffScreen({ route }: RouteProps<'Staff'>) {
  const { t, language } = useFormatContext();
  const services = useServices();
  const membersQuery = useStaffMembers();
  const task = useTaskRunner('receiveStaffFiles', controls =>
    receiveStaffFiles(services, controls),
  );
  const today = useToday();
  const initialPeriod = route.params?.dateRange ?? 'thisMonth';
  const [period, setPeriod] = useState<Period>(initialPeriod);
  const hasSameDates = (first: Period, second: Period) =>
    isEqual(resolvePeriod(first, today), resolvePeriod(second, today));
  const options = PRESETS.some(preset => hasSameDates(preset, initialPeriod))
    ? PRESETS
    : PRESETS.concat(initialPeriod);

  const footer = task.isRunning ? (
    <TaskProgress
      label={t('incomingFiles.opening')}
      fraction={task.progress ?? 0}
      isCancelling={task.isCancelling}
      onCancel={task.cancel}
      cancelTestID="staff-add-cancel"
    />
  ) : (
    <FooterButton
      label={t('staff.openFiles')}
      icon="folder-open-outline"
      onPress={() => task.start()}
      testID="staff-add"
    />
  );

  return (
    <Screen title={t('staff.title')} footer={footer} testID="staff">
      <ScrollBody>
        {task.error && <ErrorBanner error={task.error} />}
        <QueryState query={membersQuery}>
          {members =>
            members.length === 0 ? (
              <EmptyState icon="people-outline" message={t('staff.empty')} />
            ) : (
              <>
                <WrapRow role="radiogroup" aria-label={t('reports.period')}>
                  {options.map((option, index) => (
                    <Chip
                      key={index}
                      label={
                        typeof option === 'string'
                          ? t(`dateRanges.${option}`)
                          : formatDateRange(option, language)
                      }
                      isSelected={hasSameDates(option, period)}
                      onPress={() => setPeriod(option)}
                      testID={`staff-period-${index}`}
                    />
                  ))}
                </WrapRow>
                <MemberList
                  members={members}
                  dateRange={resolvePeriod(period, today)}
                />
              </>
            )
          }
        </QueryState>
      </ScrollBody>
      {task.result?.length ? (
        <Sheet title={t('staff.resultTitle')} onClose={task.clearOutcome}>
          <FileOutcomes outcomes={task.result} />
        </Sheet>
      ) : null}
    </Screen>
  );
}
