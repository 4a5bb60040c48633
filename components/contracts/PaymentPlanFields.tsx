import { useTranslation } from 'react-i18next';

import { BankField } from '@/components/bankAccounts/BankField';
import { Notice, QueryContent, SectionHeader, TextField } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';

import type { ContractFormState } from './contractSchema';
import { getTermsKey } from './rentTerms';
import { ScheduleEditor } from './ScheduleEditor';
import { useSchedulePreview } from './useSchedulePreview';

interface PaymentPlanFieldsProps {
  form: ContractFormState;
  /** Whether the form creates cheques with the lease. */
  hasCheques: boolean;
}

export function PaymentPlanFields({ form, hasCheques }: PaymentPlanFieldsProps) {
  const { t } = useTranslation();
  const canAddCheques = usePermission('cheques').canCreate && hasCheques;

  return (
    <>
      {canAddCheques && (
        <>
          <SectionHeader title={t('rent.plan.cheques')} />
          <TextField
            control={form.control}
            name="firstChequeNumber"
            label={t('rent.plan.firstChequeNumber')}
            hint={t('rent.plan.firstChequeNumberHint')}
            content="identifier"
            inputMode="numeric"
            isOptional
          />
          <BankField control={form.control} name="chequeBank" label={t('rent.fields.chequeBank')} />
        </>
      )}
      <SectionHeader title={t('rent.plan.schedule')} />
      <Schedule form={form} hasCheques={canAddCheques} />
    </>
  );
}

function Schedule({ form, hasCheques }: PaymentPlanFieldsProps) {
  const { t } = useTranslation();
  const { terms, query } = useSchedulePreview(form, { hasChequeNumbers: true });
  if (!terms) return <Notice message={t('rent.plan.incomplete')} />;

  return (
    <QueryContent query={query} isCompact>
      {(schedule) => (
        <ScheduleEditor
          form={form}
          preview={schedule}
          termsKey={getTermsKey({ ...terms, amount: schedule.amount })}
          hasCheques={hasCheques}
        />
      )}
    </QueryContent>
  );
}
