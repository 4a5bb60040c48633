/** The sources of the case form's pickers. */
import { useTranslation } from 'react-i18next';

import { formatContractNumber } from '@/components/contracts/contractTerm';
import type { RecordSource } from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { type Formatter, useFormatter } from '@/lib/format';
import type { RecordOption } from '@/lib/validation';

export function toContractOption(formatter: Formatter, id: string, number: number): RecordOption {
  return { id, label: formatter.formatIdentifier(formatContractNumber(number)) };
}

export function toChequeOption(formatter: Formatter, id: string, number: string): RecordOption {
  return { id, label: formatter.formatIdentifier(number) };
}

export function useAssigneeSource(): RecordSource<'listStaff'> {
  const { t } = useTranslation();
  const { membership } = useActiveCompany();

  return {
    endpointName: 'listStaff',
    args: { screen: 'cases' },
    icon: 'person-outline',
    toOption: ({ id, displayName }) => ({
      id,
      label: displayName,
      description: id === membership.id ? t('cases.you') : undefined,
    }),
  };
}

/** Lists the contracts of `partyId`, or all of them without it. */
export function useContractSource(partyId?: string): RecordSource<'listContracts'> {
  const formatter = useFormatter();

  return {
    endpointName: 'listContracts',
    args: { partyId },
    icon: 'document-text-outline',
    toOption: ({ id, number, tenantName, buildingName, unitCode }) => ({
      ...toContractOption(formatter, id, number),
      description: formatter.joinDetails(
        tenantName,
        buildingName,
        unitCode && formatter.formatIdentifier(unitCode),
      ),
    }),
  };
}

/** Lists the cheques of `partyId`, or all of them without it. */
export function useChequeSource(partyId?: string): RecordSource<'listCheques'> {
  const formatter = useFormatter();

  return {
    endpointName: 'listCheques',
    args: { partyId },
    icon: 'wallet-outline',
    toOption: ({ id, number, partyName, amount, dueDate }) => ({
      ...toChequeOption(formatter, id, number),
      description: formatter.joinDetails(
        partyName,
        formatter.formatAmount(amount),
        formatter.formatDate(dueDate),
      ),
    }),
  };
}
