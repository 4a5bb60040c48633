import { z } from 'zod';

import { toLinkedAccountOption } from '@/components/bankAccounts/linkedAccount';
import { formatContractLabel } from '@/components/contracts/contractLabel';
import type { Formatter } from '@/lib/format';
import {
  createAmountSchema,
  createIdentifierSchema,
  createTextSchema,
  optionalLongTextSchema,
  optionalRecordIdSchema,
  selectionSchema,
} from '@/lib/validation';
import type { ChequeResponse, ContractSummary } from '@/store/api';

import { CHEQUE_DIRECTIONS, CHEQUE_PURPOSES } from './chequeRules';

export function createChequeSchema(currencyDecimals: number) {
  return z.object({
    direction: z.enum(CHEQUE_DIRECTIONS),
    number: createIdentifierSchema(),
    bank: createTextSchema(),
    amount: createAmountSchema(currencyDecimals),
    dueDate: selectionSchema,
    contractId: optionalRecordIdSchema,
    partyId: optionalRecordIdSchema,
    purpose: z.enum(CHEQUE_PURPOSES),
    accountId: optionalRecordIdSchema,
    notes: optionalLongTextSchema,
  });
}

export type ChequeFormInput = z.input<ReturnType<typeof createChequeSchema>>;
export type ChequeValues = z.output<ReturnType<typeof createChequeSchema>>;

/** Returns the fields of a cheque that follow from its contract. */
export function getContractDefaults(contract: ContractSummary): Partial<ChequeResponse> {
  return {
    contractId: contract.id,
    contractNumber: contract.number,
    buildingName: contract.buildingName,
    unitCode: contract.unitCode,
    partyId: contract.tenantPartyId,
    partyName: contract.tenantName,
  };
}

export function toChequeFormInput(
  formatter: Formatter,
  today: string,
  cheque: Partial<ChequeResponse>,
): ChequeFormInput {
  const { direction = 'in', contractId, contractNumber, partyId, partyName } = cheque;
  const { buildingName = null, unitCode = null } = cheque;
  return {
    direction,
    number: cheque.number ?? '',
    bank: cheque.bank ?? '',
    amount: cheque.amount ?? '',
    dueDate: cheque.dueDate ?? today,
    contractId:
      contractId && contractNumber
        ? {
            id: contractId,
            label: formatContractLabel(formatter, {
              number: contractNumber,
              buildingName,
              unitCode,
            }),
          }
        : null,
    partyId: partyId && partyName ? { id: partyId, label: partyName } : null,
    purpose: cheque.purpose ?? (direction === 'in' && unitCode ? 'rent' : 'other'),
    accountId: toLinkedAccountOption(formatter, cheque),
    notes: cheque.notes ?? '',
  };
}

/** Returns the fields that a replacement takes from the bounced cheque. */
export function getReplacementDefaults(bounced: ChequeResponse): Partial<ChequeResponse> {
  const { id, number, ...fields } = bounced;
  return {
    ...fields,
    dueDate: undefined,
    notes: null,
    replacedChequeId: id,
    replacedChequeNumber: number,
  };
}
