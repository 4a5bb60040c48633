import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { z } from 'zod';

import { BottomSheet, Button, ChoiceField, DateField, FieldRow, useZodForm } from '@/components/ui';
import { spacing } from '@/lib/theme';
import { toMessageKey } from '@/lib/validation';
import { useListChequeBanksQuery } from '@/store/api';

import { CHEQUE_STATUSES } from './chequeRules';
import { type ChequeFilter, STATUS_FILTERS, type StatusFilter } from './useChequeFilter';

const OFFERED_STATUSES: StatusFilter[] = ['open', 'all', ...CHEQUE_STATUSES, 'needs_action'];

const blankAsUndefined = z.string().transform((text) => text || undefined);
const filterSchema = z
  .object({
    status: z.enum(STATUS_FILTERS),
    bank: blankAsUndefined,
    dueFrom: blankAsUndefined,
    dueTo: blankAsUndefined,
  })
  .refine(({ dueFrom, dueTo }) => !dueFrom || !dueTo || dueFrom <= dueTo, {
    path: ['dueTo'],
    message: toMessageKey('errors.fieldErrorCodes.not_after_start'),
  });

export function describeStatusFilter(
  t: TFunction,
  { direction, status }: Pick<ChequeFilter, 'direction' | 'status'>,
): string {
  switch (status) {
    case 'all':
    case 'open':
    case 'due_soon':
    case 'to_deposit':
    case 'needs_action':
      return t(`cheques.filters.statuses.${status}`);
    default:
      return t(`cheques.statuses.${direction}.${status}`);
  }
}

interface ChequeFilterSheetProps {
  filter: ChequeFilter;
  onChange: (changes: Partial<ChequeFilter>) => void;
  onClose: () => void;
}

export function ChequeFilterSheet({ filter, onChange, onClose }: ChequeFilterSheetProps) {
  const { direction, status, bank = '', dueFrom = '', dueTo = '' } = filter;
  const { t } = useTranslation();
  const { data: banks = [] } = useListChequeBanksQuery();
  const { control, handleSubmit } = useZodForm(filterSchema, { status, bank, dueFrom, dueTo });

  const applyFilter = handleSubmit((changes) => {
    onChange(changes);
    onClose();
  });

  return (
    <BottomSheet title={t('cheques.filters.title')} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.fields}>
        <FieldRow>
          <DateField
            control={control}
            name="dueFrom"
            label={t('cheques.filters.from')}
            isOptional
          />
          <DateField control={control} name="dueTo" label={t('cheques.filters.to')} isOptional />
        </FieldRow>
        <ChoiceField
          control={control}
          name="status"
          label={t('cheques.fields.status')}
          options={[...new Set([...OFFERED_STATUSES, status])].map((value) => ({
            value,
            label: describeStatusFilter(t, { direction, status: value }),
          }))}
        />
        <ChoiceField
          control={control}
          name="bank"
          label={t('cheques.fields.bank')}
          options={[
            { value: '', label: t('cheques.filters.allBanks') },
            ...banks.map((name) => ({ value: name, label: name })),
          ]}
        />
      </ScrollView>
      <Button
        label={t('cheques.filters.apply')}
        isAvailableOffline
        onPress={applyFilter}
        style={styles.button}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  button: { margin: spacing.lg, marginBottom: spacing.sm },
});
