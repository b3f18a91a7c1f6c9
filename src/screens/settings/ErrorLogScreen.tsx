import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { version } from '../../../package.json';
import {
  AppText,
  Heading,
  MutedText,
  SecondaryText,
} from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Chevron } from '../../components/ui/Icon';
import { DeleteButton } from '../../components/ui/IconButton';
import { Row } from '../../components/ui/Layout';
import { QueryState } from '../../components/ui/QueryState';
import { Screen, ScrollBody } from '../../components/ui/Screen';
import { Touchable } from '../../components/ui/Touchable';
import { ValueRow } from '../../components/ui/ValueRow';
import { useFormatContext } from '../../context/PreferencesContext';
import type { ErrorLogEntry } from '../../domain/errorLog/errorLogEntry';
import { formatDateTime } from '../../domain/time/formatDate';
import { useErrorLog } from '../../hooks/errorLog/useErrorLog';
import { sizes, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { describeSystem, ShareErrorLogButton } from './ShareErrorLogButton';

function EntryRow({ entry }: { entry: ErrorLogEntry }) {
  const { source, details, lastOccurredAt, occurrenceCount } = entry;
  const styles = useStyles();
  const { t, language } = useFormatContext();
  const [isExpanded, setIsExpanded] = useState(false);
  const time = formatDateTime(lastOccurredAt, language);
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.entry}
      testID="error-log-entry"
    >
      <Row>
        <AppText variant="smallStrong" style={styles.entryTitle}>
          {t(`errorLog.sources.${source}`)}
        </AppText>
        <Chevron direction={isExpanded ? 'up' : 'down'} />
      </Row>
      <SecondaryText>
        {occurrenceCount > 1
          ? t('errorLog.repeated', { occurrenceCount, time })
          : time}
      </SecondaryText>
      <MutedText variant="caption">
        {isExpanded ? details : details.split('\n')[0]}
      </MutedText>
    </Touchable>
  );
}

export function ErrorLogScreen() {
  const { t } = useFormatContext();
  const errorLog = useErrorLog();
  const entriesQuery = useQuery({
    queryKey: ['errorLog'],
    queryFn: () => errorLog?.listEntries() ?? [],
  });
  const hasEntries = Boolean(entriesQuery.data?.length);

  async function clearLog() {
    await errorLog?.clearEntries();
    await entriesQuery.refetch();
  }

  const clearButton = (
    <DeleteButton
      color="mutedText"
      title={t('errorLog.clearTitle')}
      message={t('errorLog.clearMessage')}
      confirmLabel={t('common.clear')}
      onDelete={clearLog}
      testID="error-log-clear"
    />
  );
  return (
    <Screen
      title={t('errorLog.title')}
      headerAction={hasEntries && clearButton}
      footer={hasEntries && <ShareErrorLogButton />}
      testID="error-log"
    >
      <ScrollBody>
        <SecondaryText>{t('errorLog.introduction')}</SecondaryText>
        <Card>
          <ValueRow label={t('errorLog.appVersion')} text={version} />
          <ValueRow label={t('errorLog.phone')} text={describeSystem()} />
        </Card>
        <QueryState query={entriesQuery}>
          {entries => (
            <Card>
              <Heading>
                {t('errorLog.recentErrors', { entryCount: entries.length })}
              </Heading>
              {!hasEntries && (
                <AppText color="mutedText" testID="error-log-empty">
                  {t('errorLog.empty')}
                </AppText>
              )}
              {entries.map(entry => (
                <EntryRow key={entry.source + entry.details} entry={entry} />
              ))}
            </Card>
          )}
        </QueryState>
      </ScrollBody>
    </Screen>
  );
}

const useStyles = createStyleHook(colors => ({
  entry: {
    paddingTop: spacing.gap,
    borderTopWidth: sizes.border,
    borderColor: colors.cardBorder,
  },
  entryTitle: { flex: 1 },
}));
