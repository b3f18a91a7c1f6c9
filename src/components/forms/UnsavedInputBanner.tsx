import { useFormatContext } from '../../context/PreferencesContext';
import { Banner } from '../ui/Banner';

/** Heads a form that opened with unsaved input, which would otherwise look saved. */
export function UnsavedInputBanner() {
  const { t } = useFormatContext();
  return (
    <Banner tone="warning" message={t('form.unsaved')} testID="unsaved-input" />
  );
}
