import { useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { useBackupTaskRunner } from '../../context/BackupTaskContext';
import { useFormatContext } from '../../context/PreferencesContext';
import { useAdapters } from '../../context/ServicesContext';
import { useNotices } from '../../hooks/ui/useNotices';
import {
  deleteDriveAccount,
  loadDriveAccount,
} from '../../repositories/backup/driveAccountRepository';
import { MAX_GROWN_WIDTH, spacing } from '../../theme/tokens';
import { AppText, MutedText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';

/** The signed-in Google account, with a button to sign out. */
export function DriveAccountCard() {
  const { t } = useFormatContext();
  const { secrets } = useAdapters();
  const { backgroundProgress } = useBackupTaskRunner();
  const { showError, showNotice } = useNotices();
  const { data: email, refetch } = useQuery({
    queryKey: ['driveAccountEmail'],
    queryFn: async () => (await loadDriveAccount(secrets))?.email ?? null,
  });

  async function signOutOfDrive() {
    await deleteDriveAccount(secrets);
    await refetch();
    showNotice(t('backup.signedOut'));
  }

  if (typeof email !== 'string') {
    return null;
  }
  return (
    <Card style={styles.card} testID="drive-account">
      <View style={styles.texts}>
        <MutedText>{t('backup.signedIn')}</MutedText>
        <AppText variant="smallStrong">{email}</AppText>
      </View>
      <Button
        label={t('backup.signOut')}
        variant="secondary"
        isDisabled={backgroundProgress !== null}
        onPress={() => signOutOfDrive().catch(showError)}
        testID="drive-sign-out"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.gap,
  },
  texts: { flexGrow: 1, maxWidth: MAX_GROWN_WIDTH },
});
