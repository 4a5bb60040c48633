import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DateField, FormSheet, Text, useSnackbar, useZodForm } from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { selectionSchema } from '@/lib/validation';
import { type JournalEntryResponse, useReverseJournalEntryMutation } from '@/store/api';

import { formatEntryNumber } from './labels';

const reversalSchema = z.object({ date: selectionSchema });

interface ReverseEntrySheetProps {
  entry: JournalEntryResponse;
  ledgerStartDate?: string | null;
  onClose: () => void;
}

export function ReverseEntrySheet({ entry, ledgerStartDate, onClose }: ReverseEntrySheetProps) {
  const { t } = useTranslation();
  const { today } = useActiveCompany();
  const { showSuccess } = useSnackbar();
  const [reverseEntry] = useReverseJournalEntryMutation();
  // An opening entry that is reversed later would count twice beside its replacement until then.
  const isOpeningEntry = !!ledgerStartDate && entry.date < ledgerStartDate;
  const form = useZodForm(reversalSchema, {
    date: isOpeningEntry || entry.date > today ? entry.date : today,
  });

  async function postReversal(body: z.output<typeof reversalSchema>) {
    await reverseEntry({ id: entry.id, body }).unwrap();
    onClose();
    showSuccess(t('accounting.entry.reversed'));
  }

  return (
    <FormSheet
      title={t('accounting.entry.reverseTitle', {
        number: entry.number && formatEntryNumber(entry.number),
      })}
      form={form}
      submitLabel={t('accounting.entry.reverse')}
      isDestructive
      onSubmit={postReversal}
      onClose={onClose}
    >
      <Text color="muted">{t('accounting.entry.reverseMessage')}</Text>
      <DateField
        control={form.control}
        name="date"
        label={t('accounting.entry.reversalDate')}
        minimumDate={entry.date}
      />
    </FormSheet>
  );
}
