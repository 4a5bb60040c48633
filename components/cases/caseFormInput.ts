import type { TFunction } from 'i18next';

import type { Formatter } from '@/lib/format';
import type { CaseResponse, ChequeResponse } from '@/store/api';

import type { CaseFormInput } from './caseSchemas';
import { toChequeOption, toContractOption } from './caseSources';

export const EMPTY_CASE_INPUT: CaseFormInput = {
  title: '',
  courtNumber: '',
  claimAmount: '',
  partyId: null,
  contractId: null,
  chequeId: null,
  assigneeId: null,
  description: '',
};

function toLinkInputs(formatter: Formatter, record: CaseResponse | ChequeResponse) {
  const { partyId, partyName, contractId, contractNumber } = record;
  return {
    partyId: partyId && partyName ? { id: partyId, label: partyName } : null,
    contractId:
      contractId && contractNumber ? toContractOption(formatter, contractId, contractNumber) : null,
  };
}

export function toCaseFormInput(formatter: Formatter, legalCase: CaseResponse): CaseFormInput {
  const { assigneeId, assigneeName, chequeId, chequeNumber } = legalCase;
  return {
    ...toLinkInputs(formatter, legalCase),
    title: legalCase.title,
    courtNumber: legalCase.courtNumber ?? '',
    claimAmount: legalCase.claimAmount ?? '',
    chequeId: chequeId && chequeNumber ? toChequeOption(formatter, chequeId, chequeNumber) : null,
    assigneeId: assigneeId && assigneeName ? { id: assigneeId, label: assigneeName } : null,
    description: legalCase.description ?? '',
  };
}

/** Prefills a claim for the amount of `cheque` against its party. */
export function createChequeCaseInput(
  t: TFunction,
  formatter: Formatter,
  cheque: ChequeResponse,
): CaseFormInput {
  const { id, number, bank, amount, dueDate, status } = cheque;
  const titleKey = status === 'bounced' ? 'bouncedTitle' : 'title';
  return {
    ...EMPTY_CASE_INPUT,
    ...toLinkInputs(formatter, cheque),
    title: t(`cases.chequePrefill.${titleKey}`, { number }),
    claimAmount: amount,
    chequeId: toChequeOption(formatter, id, number),
    description: t('cases.chequePrefill.description', { number, bank, amount, dueDate }),
  };
}
