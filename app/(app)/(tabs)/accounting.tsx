import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AccountingOverview } from '@/components/accounting/AccountingOverview';
import { TabScreen } from '@/components/shell/TabScreen';
import { IconButton } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';

export default function AccountingScreen() {
  const { t } = useTranslation();
  const { canEdit } = usePermission('accounting');

  return (
    <TabScreen
      title={t('accounting.title')}
      headerActions={
        canEdit && (
          <IconButton
            icon="options-outline"
            label={t('accounting.settings.title')}
            isRaised
            onPress={() => router.push('/accounting-settings')}
          />
        )
      }
    >
      <AccountingOverview />
    </TabScreen>
  );
}
