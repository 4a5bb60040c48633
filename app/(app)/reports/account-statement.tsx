import { useTranslation } from 'react-i18next';

import { AccountList } from '@/components/accounting/AccountList';
import { StackScreen, Text } from '@/components/ui';

/** An account's statement is its ledger, so this screen only chooses the account. */
export default function AccountStatementScreen() {
  const { t } = useTranslation();

  return (
    <StackScreen title={t('reports.accountStatement.title')}>
      <AccountList
        header={<Text color="muted">{t('reports.accountStatement.chooseAccount')}</Text>}
      />
    </StackScreen>
  );
}
