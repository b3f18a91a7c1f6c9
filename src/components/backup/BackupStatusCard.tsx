import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useBackupTaskRunner } from '../../context/BackupTaskContext';
import { useFormatContext } from '../../context/PreferencesContext';
import {
  BACKUP_DESTINATIONS,
  describeChanges,
  describeDestinationLag,
  formatLastBackupTime,
  isBackupOverdue,
} from '../../domain/backup/backupStatus';
import { describeProgress } from '../../domain/backup/describeBackup';
import { formatDateTime } from '../../domain/time/formatDate';
import { useBackupStatus } from '../../hooks/backup/useBackupStatus';
import { useToday } from '../../hooks/ui/useToday';
import { spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { AppText, WarningText } from '../ui/AppText';
import { TouchableCard } from '../ui/Card';
import { Chevron, Icon } from '../ui/Icon';
import { Fill, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { ValueRow } from '../ui/ValueRow';
import { DatabaseDamageBanner } from './DatabaseDamageBanner';

/** Home's card for the last backup. */
export function BackupStatusCard() {
  const context = useFormatContext();
  const { t, language } = context;
  const navigation = useNavigation();
  const styles = useStyles();
  const status = useBackupStatus();
  const { backgroundProgress } = useBackupTaskRunner();
  // Renders again on a new day, when the backup may have become overdue.
  useToday();
  if (!status) {
    return <DatabaseDamageBanner />;
  }
  const isOverdue = isBackupOverdue(status, new Date());

  return (
    <>
      <DatabaseDamageBanner />
      <TouchableCard
        onPress={() => navigation.navigate('Settings')}
        style={[styles.card, isOverdue && styles.overdue]}
        testID="backup-status"
      >
        <Row gap="gap">
          <Icon
            name={isOverdue ? 'warning-outline' : 'cloud-upload-outline'}
            color={isOverdue ? 'warning' : 'accent'}
          />
          <Fill>
            <AppText
              variant="bodyStrong"
              color={isOverdue ? 'warning' : 'text'}
            >
              {t(isOverdue ? 'backup.overdue' : 'backup.lastBackupTitle')}
            </AppText>
            <AppText
              variant="small"
              color={isOverdue ? 'warning' : 'mutedText'}
            >
              {describeChanges(status, context)}
            </AppText>
          </Fill>
          <Chevron />
        </Row>
        {status.lastBackups.length > 0 && (
          <View>
            {BACKUP_DESTINATIONS.map(destination => {
              const lag = describeDestinationLag(status, destination, context);
              return (
                <View key={destination}>
                  <ValueRow
                    label={t(`backup.${destination}`)}
                    text={formatLastBackupTime(status, destination, context)}
                  />
                  <WarningText>{lag}</WarningText>
                </View>
              );
            })}
          </View>
        )}
        {backgroundProgress && (
          <ProgressBar
            label={describeProgress(backgroundProgress, context)}
            fraction={backgroundProgress.fraction}
          />
        )}
        {!backgroundProgress && status.pendingArchive && (
          <WarningText>
            {t('backup.pendingNotice', {
              time: formatDateTime(status.pendingArchive.createdAt, language),
            })}
          </WarningText>
        )}
      </TouchableCard>
    </>
  );
}

const useStyles = createStyleHook(colors => ({
  card: { gap: spacing.sm, paddingVertical: spacing.gap },
  overdue: {
    borderColor: colors.warning,
    backgroundColor: colors.warningSurface,
  },
}));
