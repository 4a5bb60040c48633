import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useSnackbar } from '@/components/ui';

/** Opens the phone's dialler or mail app, and reports a device that has none. */
export function useContactLinks() {
  const { t } = useTranslation();
  const { showError } = useSnackbar();

  function openUrl(url: string) {
    Linking.openURL(url).catch(() => showError(t('parties.openFailed')));
  }

  return {
    callPhone: (phone: string) => openUrl(`tel:${phone.replace(/[^\d+]/g, '')}`),
    composeEmail: (email: string) => openUrl(`mailto:${encodeURIComponent(email)}`),
  };
}
