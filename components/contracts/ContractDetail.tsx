import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AttachmentSection } from '@/components/attachments/AttachmentSection';
import { ActivityScrollList } from '@/components/audit/ActivityScrollList';
import { LeasePayments } from '@/components/rent/LeasePayments';
import { useLeaseAccount } from '@/components/rent/useLeaseAccount';
import {
  getVisibleData,
  QueryContent,
  type QueryResult,
  SegmentedTabs,
  StackScreen,
} from '@/components/ui';
import type { ContractResponse } from '@/store/api';
import { usePagedQuery } from '@/store/api/paging';

import { ContractLinks } from './ContractLinks';
import { ContractSummaryCard } from './ContractSummaryCard';
import { formatContractNumber } from './contractTerm';
import { ContractTerms } from './ContractTerms';
import { useContractActions } from './useContractActions';

const TABS = ['payments', 'terms', 'files', 'activity'] as const;

interface ContractDetailProps {
  contract: ContractResponse;
  query: QueryResult<ContractResponse>;
}

export function ContractDetail({ contract, query }: ContractDetailProps) {
  const { t } = useTranslation();
  const accountQuery = useLeaseAccount(contract);
  const account = accountQuery && getVisibleData(accountQuery);
  const actions = useContractActions(contract, account);
  const [selectedTab, setSelectedTab] = useState<(typeof TABS)[number]>('payments');
  const tabs = TABS.filter((name) => name !== 'payments' || accountQuery);
  const tab = tabs.includes(selectedTab) ? selectedTab : 'terms';
  const showsActivity = tab === 'activity';
  const eventsQuery = usePagedQuery(
    'listContractActivity',
    showsActivity ? { id: contract.id } : skipToken,
  );

  return (
    <StackScreen
      title={t('contracts.numberedTitle', { number: formatContractNumber(contract.number) })}
      {...actions}
    >
      <ActivityScrollList
        query={{ ...query, refetch: () => Promise.all([query.refetch(), accountQuery?.refetch()]) }}
        eventsQuery={showsActivity ? eventsQuery : undefined}
      >
        <ContractSummaryCard contract={contract} account={account} />
        <ContractLinks contract={contract} />
        <SegmentedTabs
          options={tabs.map((value) => ({ value, label: t(`contracts.tabs.${value}`) }))}
          value={tab}
          onChange={setSelectedTab}
        />
        {tab === 'payments' && accountQuery && (
          <QueryContent query={accountQuery} isCompact>
            {(data) => <LeasePayments contractId={contract.id} account={data} />}
          </QueryContent>
        )}
        {tab === 'terms' && <ContractTerms contract={contract} />}
        {tab === 'files' && (
          <AttachmentSection parentType="contract" parentId={contract.id} hasHeader={false} />
        )}
      </ActivityScrollList>
    </StackScreen>
  );
}
