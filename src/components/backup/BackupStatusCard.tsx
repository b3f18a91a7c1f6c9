import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useBackupTaskRunner } from '../../context/BackupTaskContext';
import { useFormatContext } from '../../context/PreferencesContext';
import {
  BACKUP_DESTINATIONS,
  isBackupOverdue,
} from '../../domain/backup/backupStatus';
import {
  describeChanges,
  formatLastBackupTime,
} from '../../domain/backup/describeStatus';
import { formatDateTime } from '../../domain/time/formatDate';
import { useBackupStatus } from '../../hooks/backup/useBackupStatus';
import { sizes, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { AppText } from '../ui/AppText';
import { TouchableCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ValueRow } from '../ui/ValueRow';
import { BackupProgressBar } from './BackupProgressBar';
import { DatabaseDamageBanner } from './DatabaseDamageBanner';

/** Home's card for the last backup. */
export function BackupStatusCard() {
  const context = useFormatContext();
  const { t, language } = context;
  const navigation = useNavigation();
  const styles = useStyles();
  const status = useBackupStatus();
  const { backgroundProgress } = useBackupTaskRunner();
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
        <View style={styles.header}>
          <Icon
            name={isOverdue ? 'warning-outline' : 'cloud-upload-outline'}
            color={isOverdue ? 'warning' : 'accent'}
          />
          <View style={styles.texts}>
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
          </View>
          <Icon
            name="chevron-forward"
            color="mutedText"
            size={sizes.iconSmall}
          />
        </View>
        {status.lastBackups.length > 0 && (
          <View>
            {BACKUP_DESTINATIONS.map(destination => (
              <ValueRow
                key={destination}
                label={t(`backup.${destination}`)}
                text={formatLastBackupTime(status, destination, context)}
              />
            ))}
          </View>
        )}
        {backgroundProgress && <BackupProgressBar {...backgroundProgress} />}
        {!backgroundProgress && status.pendingArchive && (
          <AppText variant="small" color="warning">
            {t('backup.pendingNotice', {
              time: formatDateTime(status.pendingArchive.createdAt, language),
            })}
          </AppText>
        )}
      </TouchableCard>
    </>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    card: { gap: spacing.sm, paddingVertical: spacing.gap },
    overdue: {
      borderColor: colors.warning,
      backgroundColor: colors.warningSurface,
    },
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
    texts: { flex: 1 },
  }),
);
