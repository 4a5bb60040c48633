import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Action } from '@/components/ui';

/** Returns the menu action that opens the account while no company is open. */
export function useManageAccountAction(): Action {
  const { t } = useTranslation();
  return {
    label: t('account.title'),
    icon: 'person-circle-outline',
    isAvailableOffline: true,
    onPress: () => router.push('/manage-account'),
  };
}
