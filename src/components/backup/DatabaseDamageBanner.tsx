import { useContext } from 'react';
import { useFormatContext } from '../../context/PreferencesContext';
import { RecoveryContext } from '../../context/RecoveryContext';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

/** Renders nothing until a statement has found the database damaged. */
export function OpenRecoveryButton() {
  const { t } = useFormatContext();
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

export function DatabaseDamageBanner() {
  const { t } = useFormatContext();
  return (
    useContext(RecoveryContext) && (
      <Banner tone="error" message={t('errors.databaseDamaged')}>
        <OpenRecoveryButton />
      </Banner>
    )
  );
}
