import { skipToken } from '@reduxjs/toolkit/query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { InlineList, SectionHeader } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import { usePagedQuery } from '@/store/api/paging';

import { ContractCard } from './ContractCard';

const PAGE_SIZE = 10;

interface ContractSectionProps {
  filter: { partyId: string } | { unitId: string };
}

/** The contracts of one party or unit. It is left out for a user who may not view contracts. */
export function ContractSection({ filter }: ContractSectionProps) {
  const { t } = useTranslation();
  const { canView, canCreate } = usePermission('contracts');
  const query = usePagedQuery(
    'listContracts',
    canView ? { ...filter, limit: PAGE_SIZE } : skipToken,
  );
  if (!canView) return null;

  return (
    <>
      <SectionHeader
        title={t('contracts.title')}
        action={
          canCreate && {
            label: t('contracts.new'),
            icon: 'add',
            onPress: () => router.push({ pathname: '/contracts/new', params: filter }),
          }
        }
      />
      <InlineList
        query={query}
        emptyState={{ icon: 'document-text-outline', title: t('contracts.empty.title') }}
      >
        {(contracts) =>
          contracts.map((contract) => <ContractCard key={contract.id} contract={contract} />)
        }
      </InlineList>
    </>
  );
}
