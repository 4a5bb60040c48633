import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CaseStatusChip } from '@/components/cases/CaseStatusChip';
import { ChequeStatusChip } from '@/components/cheques/ChequeStatusChip';
import { formatContractLabel } from '@/components/contracts/contractLabel';
import { ContractStatusChip } from '@/components/contracts/ContractStatusChip';
import { PartyRow } from '@/components/parties/PartyRow';
import { UnitRow } from '@/components/properties/UnitRow';
import { AmountText, ListRow, RowGroup } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import type { SearchResults } from '@/store/api';

import type { SearchGroup } from './useSearchGroups';

interface SearchGroupRowsProps {
  group: SearchGroup;
  results: SearchResults;
}

export function SearchGroupRows({ group, results }: SearchGroupRowsProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatDate, formatIdentifier, joinDetails } = formatter;

  function renderRows(): ReactNode[] {
    switch (group) {
      case 'parties':
        return results.parties.map((party) => (
          <PartyRow
            key={party.id}
            party={party}
            subtitle={
              party.phone ? formatIdentifier(party.phone) : t(`parties.kinds.${party.kind}`)
            }
          />
        ));
      case 'units':
        return results.units.map((unit) => <UnitRow key={unit.id} unit={unit} />);
      case 'contracts':
        return results.contracts.map((contract) => (
          <ListRow
            key={contract.id}
            icon="document-text-outline"
            title={contract.tenantName}
            subtitle={formatContractLabel(formatter, contract)}
            trailing={<ContractStatusChip status={contract.status} />}
            onPress={() => router.push(`/contracts/${contract.id}`)}
          />
        ));
      case 'cheques':
        return results.cheques.map((cheque) => (
          <ListRow
            key={cheque.id}
            icon="wallet-outline"
            title={formatIdentifier(cheque.number)}
            subtitle={joinDetails(cheque.partyName ?? cheque.bank, formatDate(cheque.dueDate))}
            trailing={
              <>
                <AmountText amount={cheque.amount} hideCurrency />
                <ChequeStatusChip status={cheque.status} direction={cheque.direction} />
              </>
            }
            onPress={() => router.push(`/cheques/${cheque.id}`)}
          />
        ));
      case 'cases':
        return results.cases.map(({ id, title, status, partyName, courtNumber }) => (
          <ListRow
            key={id}
            icon="briefcase-outline"
            tone="accent"
            title={title}
            subtitle={joinDetails(partyName, courtNumber && formatIdentifier(courtNumber))}
            trailing={<CaseStatusChip status={status} />}
            onPress={() => router.push(`/cases/${id}`)}
          />
        ));
    }
  }

  return <RowGroup>{renderRows()}</RowGroup>;
}
