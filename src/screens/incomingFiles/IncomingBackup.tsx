import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackupTaskRow } from '../../components/backup/BackupTaskRow';
import { AppText } from '../../components/ui/AppText';
import { useFormatContext } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import { createRestoreTarget } from '../../services/backup/restore/restoreTarget';
import { discardPath } from '../../services/storage/directories';
import { restoreFromPath } from '../../usecases/backup/restoreFromFile';

/** Offers to restore the backup at path, and removes that copy on leaving. */
export function IncomingBackup({
  fileName,
  path,
}: {
  fileName: string;
  path: string;
}) {
  const { t } = useFormatContext();
  const services = useServices();
  const navigation = useNavigation();
  const { files } = services.adapters;
  useEffect(
    () => () => {
      discardPath(files, path);
    },
    [files, path],
  );

  /** A form below this screen holds values from before the restore. */
  function closeCoveredScreens() {
    navigation.dispatch(state => {
      const routes = state.routes.filter(
        ({ name }, index) => index === 0 || name === 'IncomingFile',
      );
      return CommonActions.reset({
        ...state,
        routes,
        index: routes.length - 1,
      });
    });
  }

  return (
    <>
      <AppText variant="bodyStrong">{fileName}</AppText>
      <AppText color="secondaryText">{t('incomingFiles.backupFound')}</AppText>
      <BackupTaskRow
        name="restore-file"
        runUseCase={task =>
          restoreFromPath(createRestoreTarget(services), path, task)
        }
        onSuccess={closeCoveredScreens}
      />
    </>
  );
}
