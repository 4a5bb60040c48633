import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AttachmentSection } from '@/components/attachments/AttachmentSection';
import { LeasePayments } from '@/components/rent/LeasePayments';
import { useLeaseAccount } from '@/components/rent/useLeaseAccount';
import {
  DetailScreen,
  getVisibleData,
  QueryContent,
  type QueryResult,
  SegmentedTabs,
} from '@/components/ui';
import type { ContractResponse } from '@/store/api';

import { ContractActivity } from './ContractActivity';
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

  return (
    <DetailScreen
      title={t('contracts.numberedTitle', { number: formatContractNumber(contract.number) })}
      query={{ ...query, refetch: () => Promise.all([query.refetch(), accountQuery?.refetch()]) }}
      {...actions}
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
      {tab === 'activity' && <ContractActivity contractId={contract.id} />}
    </DetailScreen>
  );
}
