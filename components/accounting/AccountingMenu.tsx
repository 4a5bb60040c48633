import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useImportAction } from '@/components/imports/useImportAction';
import { ActionSheet, IconButton } from '@/components/ui';

/** The overflow menu in the header of the Accounting tab. */
export function AccountingMenu() {
  const { t } = useTranslation();
  const importAction = useImportAction('balances');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.actions.moreActions')}
        isRaised
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={t('accounting.title')}
          onClose={() => setIsOpen(false)}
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
      )}
    </>
  );
}
