import { RestoreRows } from '../../components/backup/RestoreRows';
import { AppText } from '../../components/ui/AppText';
import { Screen, ScrollBody } from '../../components/ui/Screen';
import { useFormatContext } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import { useNotices } from '../../hooks/ui/useNotices';
import { createRestoreTarget } from '../../services/backup/restore/restoreTarget';

/** Restore on first launch. The navigator replaces it with Home once a profile exists. */
export function RestoreScreen() {
  const { t } = useFormatContext();
  const services = useServices();
  const { showNotice } = useNotices();
  return (
    <Screen title={t('backup.restoreTitle')} testID="restore">
      <ScrollBody>
        <AppText color="secondaryText">
          {t('backup.restoreIntroduction')}
        </AppText>
        <RestoreRows
          target={createRestoreTarget(services)}
          onRestored={() => showNotice(t('backup.restoredNotice'))}
        />
      </ScrollBody>
    </Screen>
  );
}
