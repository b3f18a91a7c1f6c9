import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { RecoveryContext } from '../../context/RecoveryContext';
import { Button } from '../ui/Button';

/** Renders nothing until a statement has found the database damaged. */
export function OpenRecoveryButton() {
  const { t } = useTranslation();
  const openRecovery = useContext(RecoveryContext);
  return (
    openRecovery && (
      <Button
        label={t('recovery.openRecovery')}
        icon="medkit-outline"
        variant="secondary"
        onPress={openRecovery}
        testID="open-recovery"
      />
    )
  );
}
