import type { Formatter } from '@/lib/format';
import type { ContractSummary } from '@/store/api';

import { formatContractNumber } from './contractTerm';

type ContractLabelFields = Pick<ContractSummary, 'number' | 'buildingName' | 'unitCode'>;

/** Returns the contract's number, followed by the building and unit of a lease. */
export function formatContractLabel(
  { formatIdentifier, joinDetails }: Formatter,
  { number, buildingName, unitCode }: ContractLabelFields,
): string {
  return joinDetails(
    formatIdentifier(formatContractNumber(number)),
    buildingName,
    unitCode && formatIdentifier(unitCode),
  );
}
