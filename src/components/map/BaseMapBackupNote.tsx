import { useFormatContext } from '../../context/PreferencesContext';
import { useBaseMaps } from '../../hooks/map/useBaseMaps';
import { MutedText } from '../ui/AppText';

/** Says that backups leave base maps out, when the phone has any. */
export function BaseMapBackupNote() {
  const { t } = useFormatContext();
  return useBaseMaps().data?.length ? (
    <MutedText testID="base-map-backup-note">
      {t('baseMaps.notInBackups')}
    </MutedText>
  ) : null;
}
