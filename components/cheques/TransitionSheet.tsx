import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useBankAccountSource } from '@/components/bankAccounts/useBankAccountSource';
import {
  ChoiceField,
  DateField,
  FormSheet,
  Notice,
  RecordPickerField,
  TextField,
  useSnackbar,
  useZodForm,
} from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import {
  optionalLongTextSchema,
  optionalRecordIdSchema,
  type RecordOption,
  selectionSchema,
} from '@/lib/validation';
import {
  type ChequeResponse,
  useBounceChequeMutation,
  useCancelChequeMutation,
  useClearChequeMutation,
  useDepositChequeMutation,
} from '@/store/api';

import { getTransitionKey, isStale, type Transition } from './chequeRules';

const BOUNCE_REASONS = ['insufficientFunds', 'signature', 'accountClosed', 'stopped'] as const;

const transitionSchema = z.object({
  date: selectionSchema,
  reason: optionalLongTextSchema,
  bankAccountId: optionalRecordIdSchema,
});

interface TransitionSheetProps {
  cheque: ChequeResponse;
  transition: Transition;
  defaultBankAccount: RecordOption | null;
  onClose: () => void;
}

/** Takes the details of a status change, and states its consequence before the user confirms. */
export function TransitionSheet({
  cheque,
  transition,
  defaultBankAccount,
  onClose,
}: TransitionSheetProps) {
  const { id, number, amount, dueDate } = cheque;
  const { t } = useTranslation();
  const { today } = useActiveCompany();
  const { showSuccess } = useSnackbar();
  const bankAccountSource = useBankAccountSource();
  const [sendTransition] = {
    deposit: useDepositChequeMutation(),
    clear: useClearChequeMutation(),
    bounce: useBounceChequeMutation(),
    cancel: useCancelChequeMutation(),
  }[transition];
  const textKey = getTransitionKey(transition, cheque.direction);
  const isDeposit = transition === 'deposit';
  const hasReason = transition === 'bounce' || transition === 'cancel';
  const form = useZodForm(transitionSchema, {
    date: today,
    reason: '',
    bankAccountId: isDeposit ? defaultBankAccount : null,
  });
  const { control } = form;
  const date = useWatch({ control, name: 'date' });

  async function submitTransition(body: z.output<typeof transitionSchema>) {
    await sendTransition({ id, body }).unwrap();
    showSuccess(t(`${textKey}.success`));
    onClose();
  }

  return (
    <FormSheet
      title={t(`${textKey}.title`, { number })}
      form={form}
      submitLabel={t(`${textKey}.confirm`)}
      isDestructive={hasReason}
      onSubmit={submitTransition}
      onClose={onClose}
    >
      {textKey !== 'cheques.transitions.deposit' && (
        <Notice
          tone={hasReason ? 'warning' : 'info'}
          message={t(`${textKey}.message`, { amount })}
        />
      )}
      {isDeposit && date < dueDate && (
        <Notice tone="warning" message={t('cheques.warnings.early', { dueDate })} />
      )}
      {isDeposit && isStale(dueDate, date) && (
        <Notice tone="warning" message={t('cheques.warnings.stale')} />
      )}
      <DateField
        control={control}
        name="date"
        label={t('cheques.fields.date')}
        minimumDate={cheque.depositDate ?? undefined}
        maximumDate={today}
      />
      {isDeposit && (
        <RecordPickerField
          control={control}
          name="bankAccountId"
          label={t('cheques.fields.bankAccount')}
          source={bankAccountSource}
        />
      )}
      {transition === 'bounce' && (
        <ChoiceField
          control={control}
          name="reason"
          label={t('cheques.fields.commonReasons')}
          options={BOUNCE_REASONS.map((key) => {
            const reason = t(`cheques.bounceReasons.${key}`);
            return { value: reason, label: reason };
          })}
        />
      )}
      {hasReason && (
        <TextField
          control={control}
          name="reason"
          label={t('cheques.fields.reason')}
          returnKeyType="done"
          isOptional
        />
      )}
    </FormSheet>
  );
}
