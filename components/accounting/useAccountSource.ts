import { useTranslation } from 'react-i18next';

import type { RecordSource } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import { useFormatter } from '@/lib/format';

import { CreateAccountSheet } from './CreateAccountSheet';
import { toAccountOption } from './labels';

/** The `source` of a picker for the accounts that a user may post to. */
export function useAccountSource(): RecordSource<'listAccounts'> {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { canCreate } = usePermission('accounting');

  return {
    endpointName: 'listAccounts',
    args: { isArchived: false, isControl: false },
    icon: 'book-outline',
    toOption: (account) => ({
      ...toAccountOption(formatter, account),
      description: t(`accounting.account.types.${account.type}`),
    }),
    creation: canCreate && { label: t('accounting.account.new'), Sheet: CreateAccountSheet },
  };
}
