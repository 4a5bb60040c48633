import Big from 'big.js';

import { toUnitOption } from '@/components/properties/unitOption';
import { getEndDate } from '@/lib/dates';
import type { Formatter } from '@/lib/format';
import type { ContractResponse } from '@/store/api';

import type { ContractFormInput } from './contractSchema';

const PLAN_DEFAULTS = {
  amountBasis: 'total',
  editedSchedule: null,
  chequeBank: '',
  firstChequeNumber: '',
} as const;

export function createEmptyContractInput(today: string): ContractFormInput {
  return {
    ...PLAN_DEFAULTS,
    partyIds: [],
    unitId: null,
    amount: '',
    startDate: today,
    endDate: getEndDate(today, 12),
    paymentIntervalMonths: 1,
    vatRate: '',
    depositAmount: '',
    notes: '',
  };
}

export function toContractFormInput(
  formatter: Formatter,
  contract: ContractResponse,
): ContractFormInput {
  const { unitId, unitCode, buildingName, vatRate, depositAmount } = contract;
  return {
    ...PLAN_DEFAULTS,
    partyIds: contract.parties.map(({ id, name }) => ({ id, label: name })),
    unitId:
      unitId && unitCode
        ? toUnitOption(formatter, { id: unitId, code: unitCode, buildingName })
        : null,
    amount: contract.amount,
    startDate: contract.startDate,
    endDate: contract.endDate,
    paymentIntervalMonths: contract.paymentIntervalMonths,
    vatRate: Big(vatRate).eq(0) ? '' : Big(vatRate).toFixed(),
    depositAmount: Big(depositAmount).eq(0) ? '' : depositAmount,
    notes: contract.notes ?? '',
  };
}
