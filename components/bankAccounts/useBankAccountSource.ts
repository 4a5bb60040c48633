import { useTranslation } from 'react-i18next';

import type { RecordSource } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';

import { BankAccountSheet } from './BankAccountSheet';

/** The `source` of a picker of the company's own bank accounts. */
export function useBankAccountSource(): RecordSource<'listBankAccounts'> {
  const { t } = useTranslation();
  const { canCreate } = usePermission('cheques');

  return {
    endpointName: 'listBankAccounts',
    icon: 'card-outline',
    hasSearch: false,
    toOption: ({ id, name, bank }) => ({ id, label: name, description: bank }),
    creation: canCreate && { label: t('cheques.bankAccounts.new'), Sheet: BankAccountSheet },
  };
}
