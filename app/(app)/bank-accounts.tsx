import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BankAccountCard } from '@/components/bankAccounts/BankAccountCard';
import { BankAccountSheet } from '@/components/bankAccounts/BankAccountSheet';
import { PagedList, StackScreen } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import type { BankAccountResponse } from '@/store/api';
import { usePagedQuery } from '@/store/api/paging';

export default function BankAccountListScreen() {
  const { t } = useTranslation();
  const { canCreate, canEdit } = usePermission('cheques');
  const query = usePagedQuery('listBankAccounts', {});
  const [sheet, setSheet] = useState<{ bankAccount?: BankAccountResponse }>();

  return (
    <StackScreen title={t('cheques.bankAccounts.title')}>
      <PagedList
        variant="cards"
        query={query}
        renderItem={(bankAccount) => (
          <BankAccountCard
            bankAccount={bankAccount}
            onPress={canEdit ? () => setSheet({ bankAccount }) : undefined}
          />
        )}
        emptyState={{
          icon: 'card-outline',
          title: t('cheques.bankAccounts.emptyTitle'),
          message: t('cheques.bankAccounts.emptyMessage'),
        }}
        createAction={
          canCreate && { label: t('cheques.bankAccounts.new'), onPress: () => setSheet({}) }
        }
      />
      {sheet && <BankAccountSheet {...sheet} onClose={() => setSheet(undefined)} />}
    </StackScreen>
  );
}
