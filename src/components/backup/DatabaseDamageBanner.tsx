import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { RecoveryContext } from '../../context/RecoveryContext';
import { Banner } from '../ui/Banner';
import { OpenRecoveryButton } from './OpenRecoveryButton';

export function DatabaseDamageBanner() {
  const { t } = useTranslation();
  return (
    useContext(RecoveryContext) && (
      <Banner tone="error" message={t('errors.databaseDamaged')}>
        <OpenRecoveryButton />
      </Banner>
    )
  );
}
