import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AmountText, StatusChip, type ZodForm } from '@/components/ui';

import { type EntryFormInput, type EntryValues, sumLines } from './entrySchema';
import { Figure } from './Figure';
import { FigureGroup } from './FigureGroup';

/** The live totals of the form's lines. */
export function EntryTotals({ form }: { form: ZodForm<EntryFormInput, EntryValues> }) {
  const { control, clearErrors } = form;
  const { t } = useTranslation();
  const { debit, credit, difference } = sumLines(useWatch({ control, name: 'lines' }));
  const differenceText = difference.abs().toFixed();

  // The server's rejection names the earlier difference.
  useEffect(() => clearErrors('root.server'), [clearErrors, differenceText]);

  return (
    <FigureGroup>
      <Figure label={t('accounting.debits')}>
        <AmountText amount={debit.toFixed()} hideCurrency />
      </Figure>
      <Figure label={t('accounting.credits')}>
        <AmountText amount={credit.toFixed()} hideCurrency />
      </Figure>
      <Figure label={t('accounting.entry.difference')}>
        {difference.eq(0) && debit.gt(0) ? (
          <StatusChip label={t('accounting.balanced')} tone="success" />
        ) : (
          <AmountText
            amount={differenceText}
            hideCurrency
            color={difference.eq(0) ? 'text' : 'danger'}
          />
        )}
      </Figure>
    </FigureGroup>
  );
}
