import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PostingAccountField } from '@/components/bankAccounts/PostingAccountField';
import { formatContractLabel } from '@/components/contracts/contractLabel';
import { usePartySource } from '@/components/parties/usePartySource';
import { ChoiceField, RecordPickerField, type ZodForm } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import { useFormatter } from '@/lib/format';
import type { ContractSummary } from '@/store/api';

import { CHEQUE_PURPOSES } from './chequeRules';
import { type ChequeFormInput, type ChequeValues } from './chequeSchema';

interface ChequeLinkFieldsProps {
  form: ZodForm<ChequeFormInput, ChequeValues>;
  /** Whether the contract that the form opens with has a unit. */
  startsWithLease: boolean;
}

/** The cheque's contract, party, purpose and ledger account. */
export function ChequeLinkFields({ form, startsWithLease }: ChequeLinkFieldsProps) {
  const { control } = form;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const partySource = usePartySource();
  const canViewContracts = usePermission('contracts').canView;
  const canViewParties = usePermission('parties').canView;
  const [contractHasUnit, setContractHasUnit] = useState(startsWithLease);
  const [direction, contract, purpose] = useWatch({
    control,
    name: ['direction', 'contractId', 'purpose'],
  });
  const isLease = contract !== null && contractHasUnit;
  const isRefund = isLease && direction === 'out' && (purpose === 'rent' || purpose === 'deposit');
  const isLeasePayment = isRefund || (isLease && direction === 'in');

  function applyContract({ unitId, tenantPartyId, tenantName }: ContractSummary) {
    setContractHasUnit(unitId !== null);
    form.setValue('partyId', { id: tenantPartyId, label: tenantName });
    if (unitId && direction === 'in' && purpose === 'other') form.setValue('purpose', 'rent');
  }

  return (
    <>
      <RecordPickerField
        control={control}
        name="contractId"
        label={t('cheques.fields.contract')}
        source={{
          endpointName: 'listContracts',
          icon: 'document-text-outline',
          toOption: (item) => ({
            id: item.id,
            label: formatContractLabel(formatter, item),
            description: formatter.joinDetails(
              item.tenantName,
              t(`contracts.statuses.${item.status}`),
            ),
          }),
        }}
        onSelect={(_option, item) => item && applyContract(item)}
        isDisabled={!canViewContracts}
        isOptional
      />
      <RecordPickerField
        control={control}
        name="partyId"
        label={t(`cheques.fields.party.${direction}`)}
        source={partySource}
        isDisabled={!canViewParties}
        isOptional
      />
      <ChoiceField
        control={control}
        name="purpose"
        label={t('cheques.fields.purpose')}
        hint={isRefund ? t('cheques.fields.refundHint') : undefined}
        options={CHEQUE_PURPOSES.map((value) => ({ value, label: t(`cheques.purposes.${value}`) }))}
      />
      {!isLeasePayment && (
        <PostingAccountField
          control={control}
          name="accountId"
          label={t('cheques.fields.account')}
          hint={t('cheques.fields.accountHint')}
        />
      )}
    </>
  );
}
