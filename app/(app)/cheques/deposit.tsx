import { useTranslation } from 'react-i18next';

import { useOnlyBankAccount } from '@/components/bankAccounts/useOnlyBankAccount';
import { ChequeSelectionScreen } from '@/components/cheques/ChequeSelectionScreen';
import { DepositBatchSheet } from '@/components/cheques/DepositBatchSheet';
import { RequirePermission } from '@/components/shell/RequirePermission';

export default function DepositChequesScreen() {
  const { t } = useTranslation();
  const onlyBankAccount = useOnlyBankAccount();
  const title = t('cheques.batchDeposit.title');

  return (
    <RequirePermission screen="cheques" action="canEdit" title={title}>
      <ChequeSelectionScreen
        title={title}
        args={{ state: 'to_deposit' }}
        emptyState={{
          icon: 'checkmark-done-outline',
          tone: 'success',
          title: t('cheques.batchDeposit.emptyTitle'),
          message: t('cheques.batchDeposit.emptyMessage'),
        }}
        submitLabel={t('cheques.transitions.deposit.action')}
        renderSheet={(batch) => (
          <DepositBatchSheet {...batch} defaultBankAccount={onlyBankAccount} />
        )}
      />
    </RequirePermission>
  );
}
