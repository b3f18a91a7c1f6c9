import { useMutation } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { FooterButton, type ButtonProps } from '../../components/ui/Button';
import { useFormatContext } from '../../context/PreferencesContext';
import { useAdapters } from '../../context/ServicesContext';
import { useErrorLog } from '../../hooks/errorLog/useErrorLog';
import { useNotices } from '../../hooks/ui/useNotices';
import { shareErrorLog } from '../../usecases/errorLog/shareErrorLog';

/** Returns the system's version and the phone's model, neither of which identifies the user. */
export function describeSystem(): string {
  if (Platform.OS === 'android') {
    const { Release, Manufacturer, Model } = Platform.constants;
    return `Android ${Release}, ${Manufacturer} ${Model}`;
  }
  return `${Platform.OS} ${Platform.Version}`;
}

export function ShareErrorLogButton(props: Pick<ButtonProps, 'variant'>) {
  const { t } = useFormatContext();
  const adapters = useAdapters();
  const errorLog = useErrorLog();
  const { showError } = useNotices();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const entries = (await errorLog?.listEntries()) ?? [];
      await shareErrorLog(adapters, entries, describeSystem());
    },
    onError: showError,
  });
  return (
    <FooterButton
      {...props}
      label={t('errorLog.share')}
      icon="share-social-outline"
      isBusy={isPending}
      onPress={mutate}
      testID="error-log-share"
    />
  );
}
