import { useTranslation } from 'react-i18next';

import { AccountingMenu } from '@/components/accounting/AccountingMenu';
import { AccountingOverview } from '@/components/accounting/AccountingOverview';
import { TabScreen } from '@/components/shell/TabScreen';
import { usePermission } from '@/hooks/usePermission';

export default function AccountingScreen() {
  const { t } = useTranslation();
  const { canEdit } = usePermission('accounting');

  return (
    <TabScreen title={t('accounting.title')} headerActions={canEdit && <AccountingMenu />}>
      <AccountingOverview />
    </TabScreen>
  );
}
