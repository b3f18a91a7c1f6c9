import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { toAppError } from '../domain/errors';

const NOTICE_DURATION_MS = 2500;
const ERROR_DURATION_MS = 7000;

/** Returns the text for users of any thrown value. */
export function describeError(error: unknown, t: TFunction): string {
  const { code, values } = toAppError(error);
  return t(`errors.${code}`, { replace: values });
}

export function useNotices() {
  const { t } = useTranslation();
  return useMemo(
    () => ({
      showNotice: (text: string) =>
        Toast.show({
          type: 'info',
          text1: text,
          visibilityTime: NOTICE_DURATION_MS,
        }),
      showError: (error: unknown) =>
        Toast.show({
          type: 'error',
          text1: describeError(error, t),
          visibilityTime: ERROR_DURATION_MS,
        }),
    }),
    [t],
  );
}
