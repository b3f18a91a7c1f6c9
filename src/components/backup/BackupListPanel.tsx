import { StyleSheet, View } from 'react-native';
import type { QuestionProps } from '../../context/BackupTaskContext';
import { useFormatContext } from '../../context/PreferencesContext';
import type { ArchiveSummary } from '../../domain/backup/backupTask';
import { describeArchive } from '../../domain/backup/describeBackup';
import { AppText, MutedText, WarningText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { ScrollBody } from '../ui/Screen';
import { SheetPanel } from '../ui/Sheet';

/** The owner, date and contents of a backup. */
export function BackupDescription({ archive }: { archive: ArchiveSummary }) {
  const context = useFormatContext();
  const { time, contents, size } = describeArchive(archive, context);
  return (
    <View>
      <AppText variant="bodyStrong">
        {[archive.ownerName, time].filter(Boolean).join('\n')}
      </AppText>
      <MutedText>{`${contents} · ${size}`}</MutedText>
      {archive.hasMissingPart && (
        <WarningText>{context.t('backup.missingPart')}</WarningText>
      )}
    </View>
  );
}

/** The backups on Drive, each to restore or to delete. */
export function BackupListPanel({
  backups,
  onAnswer,
}: QuestionProps<'chooseBackup'>) {
  const { t } = useFormatContext();
  return (
    <SheetPanel
      title={t('backup.listTitle')}
      onClose={() => onAnswer('cancel')}
    >
      <ScrollBody>
        {backups.map((archive, backupIndex) => (
          <Card key={backupIndex} gap="sm" testID="drive-backup">
            <BackupDescription archive={archive} />
            <Row gap="sm">
              <Button
                label={t('backup.restore')}
                icon="cloud-download-outline"
                variant={backupIndex === 0 ? 'primary' : 'secondary'}
                onPress={() => onAnswer({ choice: 'confirm', backupIndex })}
                style={styles.restore}
                testID={`backup-open-${backupIndex}`}
              />
              <IconButton
                icon="trash-outline"
                color="danger"
                accessibilityLabel={t('backup.deleteBackup')}
                onPress={() => onAnswer({ choice: 'alternative', backupIndex })}
                testID={`backup-delete-${backupIndex}`}
              />
            </Row>
          </Card>
        ))}
      </ScrollBody>
    </SheetPanel>
  );
}

const styles = StyleSheet.create({ restore: { flex: 1 } });
