import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useImportAction } from '@/components/imports/useImportAction';
import { MenuButton } from '@/components/ui';

/** The overflow menu in the header of the Accounting tab. */
export function AccountingMenu() {
  const { t } = useTranslation();
  const importAction = useImportAction('balances');

  return (
    <MenuButton
      title={t('accounting.title')}
      actions={[
        {
          label: t('accounting.settings.title'),
          icon: 'options-outline',
          isAvailableOffline: true,
          onPress: () => router.push('/accounting-settings'),
        },
        importAction && {
          ...importAction,
          label: t('accounting.importBalances'),
          icon: 'download-outline',
        },
      ]}
    />
  );
}
