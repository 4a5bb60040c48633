import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScreen, type QueryResult, SegmentedTabs } from '@/components/ui';
import type { ContractResponse } from '@/store/api';

import { ContractActivity } from './ContractActivity';
import { ContractLinks } from './ContractLinks';
import { ContractSummaryCard } from './ContractSummaryCard';
import { formatContractNumber } from './contractTerm';
import { ContractTerms } from './ContractTerms';
import { TerminateContractSheet } from './TerminateContractSheet';
import { useContractActions } from './useContractActions';

const TABS = ['terms', 'activity'] as const;

interface ContractDetailProps {
  contract: ContractResponse;
  query: QueryResult<ContractResponse>;
}

export function ContractDetail({ contract, query }: ContractDetailProps) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('terms');
  const [isTerminating, setIsTerminating] = useState(false);
  const actions = useContractActions(contract, () => setIsTerminating(true));

  return (
    <DetailScreen
      title={t('contracts.numberedTitle', { number: formatContractNumber(contract.number) })}
      query={query}
      {...actions}
    >
      <ContractSummaryCard contract={contract} />
      <ContractLinks contract={contract} />
      <SegmentedTabs
        options={TABS.map((value) => ({ value, label: t(`contracts.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'terms' && <ContractTerms contract={contract} />}
      {tab === 'activity' && <ContractActivity contractId={contract.id} />}
      {isTerminating && (
        <TerminateContractSheet contract={contract} onClose={() => setIsTerminating(false)} />
      )}
    </DetailScreen>
  );
}
