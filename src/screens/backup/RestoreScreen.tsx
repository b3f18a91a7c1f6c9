import { useTranslation } from 'react-i18next';
import { RestoreRows } from '../../components/backup/RestoreRows';
import { AppText } from '../../components/ui/AppText';
import { Screen, ScrollBody } from '../../components/ui/Screen';
import { useServices } from '../../context/ServicesContext';
import { createRestoreTarget } from '../../services/backup/restoreTarget';

/** Restore on first launch. The navigator replaces it with Home once a profile exists. */
export function RestoreScreen() {
  const { t } = useTranslation();
  const services = useServices();
  return (
    <Screen title={t('backup.restoreTitle')} testID="restore">
      <ScrollBody>
        <AppText color="secondaryText">
          {t('backup.restoreIntroduction')}
        </AppText>
        <RestoreRows target={createRestoreTarget(services)} />
      </ScrollBody>
    </Screen>
  );
}
