import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePartySource } from '@/components/parties/usePartySource';
import { AmountField, FieldRow, RecordPickerField, TextField } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';

import type { CaseFormInput, CaseValues } from './caseSchemas';
import { useAssigneeSource, useChequeSource, useContractSource } from './caseSources';

export function CaseFields({ control }: { control: Control<CaseFormInput, unknown, CaseValues> }) {
  const { t } = useTranslation();
  const party = useWatch({ control, name: 'partyId' });
  const partySource = usePartySource();
  const contractSource = useContractSource(party?.id);
  const chequeSource = useChequeSource(party?.id);
  const assigneeSource = useAssigneeSource();
  const canViewParties = usePermission('parties').canView;
  const canViewContracts = usePermission('contracts').canView;
  const canViewCheques = usePermission('cheques').canView;

  function getOptionalProps(name: keyof CaseFormInput) {
    return { control, name, label: t(`cases.fields.${name}`), isOptional: true };
  }

  return (
    <>
      <TextField control={control} name="title" label={t('cases.fields.title')} />
      <TextField {...getOptionalProps('courtNumber')} content="identifier" />
      <AmountField {...getOptionalProps('claimAmount')} />
      {canViewParties && (
        <RecordPickerField {...getOptionalProps('partyId')} source={partySource} />
      )}
      <FieldRow>
        {canViewContracts && (
          <RecordPickerField {...getOptionalProps('contractId')} source={contractSource} />
        )}
        {canViewCheques && (
          <RecordPickerField {...getOptionalProps('chequeId')} source={chequeSource} />
        )}
      </FieldRow>
      <RecordPickerField
        {...getOptionalProps('assigneeId')}
        hint={t('cases.assigneeHint')}
        source={assigneeSource}
      />
      <TextField {...getOptionalProps('description')} multiline />
    </>
  );
}
