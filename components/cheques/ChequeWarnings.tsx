import { skipToken } from '@reduxjs/toolkit/query';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useListDuplicateChequesQuery } from '@/store/api';

import { isStale } from './chequeRules';
import type { ChequeFormInput, ChequeValues } from './chequeSchema';

const LOOKUP_DELAY_MS = 400;

interface ChequeWarningsProps {
  control: Control<ChequeFormInput, unknown, ChequeValues>;
  /** The cheque that is being edited, which is no duplicate of itself. */
  chequeId?: string;
}

/** Warns of a repeated number and of a stale date. Neither blocks saving. */
export function ChequeWarnings({ control, chequeId }: ChequeWarningsProps) {
  const { t } = useTranslation();
  const { today } = useActiveCompany();
  const [typedNumber, typedBank, dueDate] = useWatch({
    control,
    name: ['number', 'bank', 'dueDate'],
  });
  const number = useDebouncedValue(typedNumber.trim(), LOOKUP_DELAY_MS);
  const bank = useDebouncedValue(typedBank.trim(), LOOKUP_DELAY_MS);
  const { currentData } = useListDuplicateChequesQuery(
    number && bank ? { number, bank } : skipToken,
  );
  const duplicate = currentData?.find((cheque) => cheque.id !== chequeId);

  return (
    <>
      {duplicate && (
        <Notice
          tone="warning"
          message={t('cheques.warnings.duplicateOf', {
            number: duplicate.number,
            amount: duplicate.amount,
            dueDate: duplicate.dueDate,
          })}
        />
      )}
      {isStale(dueDate, today) && <Notice tone="warning" message={t('cheques.warnings.stale')} />}
    </>
  );
}
