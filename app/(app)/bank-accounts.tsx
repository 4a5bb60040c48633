import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatIban } from '@/components/bankAccounts/bankAccountSchema';
import { BankAccountSheet } from '@/components/bankAccounts/BankAccountSheet';
import { ListRow, PagedList, StackScreen } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import { useFormatter } from '@/lib/format';
import type { BankAccountResponse } from '@/store/api';
import { usePagedQuery } from '@/store/api/paging';

export default function BankAccountListScreen() {
  const { t } = useTranslation();
  const { formatIdentifier, formatName } = useFormatter();
  const { canCreate, canEdit } = usePermission('cheques');
  const query = usePagedQuery('listBankAccounts', {});
  const [sheet, setSheet] = useState<{ bankAccount?: BankAccountResponse }>();

  function describeBankAccount({ bank, iban }: BankAccountResponse): string {
    return iban ? `${formatName(bank)}\n${formatIdentifier(formatIban(iban))}` : formatName(bank);
  }

  return (
    <StackScreen title={t('cheques.bankAccounts.title')}>
      <PagedList
        query={query}
        renderItem={(bankAccount) => (
          <ListRow
            icon="card-outline"
            title={bankAccount.name}
            subtitle={describeBankAccount(bankAccount)}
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
