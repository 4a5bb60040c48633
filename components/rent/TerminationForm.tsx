import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatContractNumber } from '@/components/contracts/contractTerm';
import {
  Checkbox,
  DateField,
  FormScreen,
  goBack,
  ListRow,
  Notice,
  QueryContent,
  RowGroup,
  SectionHeader,
  TextField,
  useSnackbar,
  useZodForm,
} from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import { useFormatter } from '@/lib/format';
import {
  type ContractResponse,
  type LeaseCheque,
  type TerminationPreview,
  usePreviewTerminationQuery,
  useTerminateContractMutation,
} from '@/store/api';

import { LeaseHeaderRow } from './LeaseHeaderRow';
import { terminationSchema, type TerminationValues } from './rentSchemas';
import { TerminationSummary } from './TerminationSummary';

interface TerminationFormProps {
  contract: ContractResponse;
  /** The preview for the latest date that is allowed. */
  initialPreview: TerminationPreview;
}

/** Lists the rent cheques for the time after `terminationDate`. Earlier ones pay rent still owed. */
function listLaterChequeIds(cheques: LeaseCheque[], terminationDate: string): string[] {
  return cheques
    .filter(({ purpose, dueDate }) => purpose === 'rent' && dueDate > terminationDate)
    .map(({ id }) => id);
}

export function TerminationForm({ contract, initialPreview }: TerminationFormProps) {
  const { id } = contract;
  const { t } = useTranslation();
  const { formatAmount, formatDate, joinDetails } = useFormatter();
  const { showSuccess } = useSnackbar();
  const [terminateContract] = useTerminateContractMutation();
  const cheques = usePermission('cheques').canEdit ? initialPreview.pendingCheques : [];
  const form = useZodForm(terminationSchema, {
    terminationDate: initialPreview.terminationDate,
    reason: '',
    cancelChequeIds: listLaterChequeIds(cheques, initialPreview.terminationDate),
  });
  const { control } = form;
  const terminationDate = useWatch({ control, name: 'terminationDate' });
  const { field: selection } = useController({ control, name: 'cancelChequeIds' });
  const query = usePreviewTerminationQuery({ id, terminationDate });

  function selectCheque(chequeId: string, isSelected: boolean) {
    const otherIds = selection.value.filter((selectedId) => selectedId !== chequeId);
    selection.onChange(isSelected ? [...otherIds, chequeId] : otherIds);
  }

  async function submitTermination(values: TerminationValues) {
    // Someone else may have deposited a selected cheque meanwhile.
    const cancelChequeIds = values.cancelChequeIds.filter((chequeId) =>
      cheques.some((cheque) => cheque.id === chequeId),
    );
    await terminateContract({ id, body: { ...values, cancelChequeIds } }).unwrap();
    goBack();
    showSuccess(t('contracts.terminate.success'));
  }

  return (
    <FormScreen
      title={t('contracts.terminate.title', { number: formatContractNumber(contract.number) })}
      form={form}
      submitLabel={t('contracts.terminate.action')}
      isDestructive
      onSubmit={submitTermination}
    >
      <LeaseHeaderRow contractId={id} />
      <Notice tone="warning" message={t('contracts.terminate.message')} />
      {!!contract.successorContractNumber && (
        <Notice
          message={t('rent.terminate.successorStays', {
            number: formatContractNumber(contract.successorContractNumber),
          })}
        />
      )}
      <DateField
        control={control}
        name="terminationDate"
        label={t('contracts.fields.terminationDate')}
        maximumDate={initialPreview.terminationDate}
        onSelect={(date) => selection.onChange(listLaterChequeIds(cheques, date))}
      />
      <TextField
        control={control}
        name="reason"
        label={t('contracts.fields.terminationReason')}
        returnKeyType="done"
        isOptional
      />
      {initialPreview.figures && (
        <QueryContent query={query} isCompact>
          {({ figures }) => figures && <TerminationSummary figures={figures} />}
        </QueryContent>
      )}
      {cheques.length > 0 && <SectionHeader title={t('rent.terminate.cheques')} />}
      <RowGroup>
        {cheques.map((cheque) => {
          const title = t('cheques.name', { number: cheque.number });
          return (
            <ListRow
              key={cheque.id}
              title={title}
              subtitle={joinDetails(formatDate(cheque.dueDate), formatAmount(cheque.amount))}
              accessory={
                <Checkbox
                  label={title}
                  isChecked={selection.value.includes(cheque.id)}
                  onChange={(isChecked) => selectCheque(cheque.id, isChecked)}
                />
              }
            />
          );
        })}
      </RowGroup>
    </FormScreen>
  );
}
