import { router } from 'expo-router';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  DateField,
  FormScreen,
  goBack,
  Notice,
  TextField,
  useSnackbar,
  useZodForm,
} from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { usePermission } from '@/hooks/usePermission';
import { useFormatter } from '@/lib/format';
import {
  type JournalEntryResponse,
  useCreateJournalEntryMutation,
  usePostJournalEntryMutation,
  useUpdateJournalEntryMutation,
} from '@/store/api';

import { EntryLineCard } from './EntryLineCard';
import {
  createBalancingLine,
  createEntrySchema,
  EMPTY_LINE,
  type EntryValues,
  MAX_LINE_COUNT,
  toLineInput,
} from './entrySchema';
import { EntryTotals } from './EntryTotals';

interface EntryFormProps {
  /** The draft to edit. Without it, the form creates an entry. */
  draft?: JournalEntryResponse;
  /** An entry whose memo and lines the new one starts with. */
  template?: JournalEntryResponse;
}

export function EntryForm({ draft, template = draft }: EntryFormProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { company, today } = useActiveCompany();
  const { showSuccess } = useSnackbar();
  const canPost = usePermission('accounting').canEdit;
  const [createEntry] = useCreateJournalEntryMutation();
  const [updateEntry] = useUpdateJournalEntryMutation();
  const [postEntry] = usePostJournalEntryMutation();
  const [version, setVersion] = useState(draft?.version);
  const form = useZodForm(
    createEntrySchema(company.currencyDecimals),
    {
      date: draft?.date ?? today,
      memo: template?.memo ?? '',
      lines: template?.lines.map((line) => toLineInput(formatter, line)) ?? [
        EMPTY_LINE,
        EMPTY_LINE,
      ],
    },
    { shouldFocusError: false },
  );
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });

  async function saveEntry(values: EntryValues, { posted }: { posted: boolean }) {
    if (draft) {
      const { id } = draft;
      const saved = await updateEntry({ id, journalEntryUpdate: { ...values, version } }).unwrap();
      // The draft stays saved if posting it is refused, so the next attempt needs its new version.
      setVersion(saved.version);
      if (posted) await postEntry({ id, body: { version: saved.version } }).unwrap();
      goBack();
    } else {
      const { id } = await createEntry({ journalEntryInput: { ...values, posted } }).unwrap();
      router.replace(`/journal-entries/${id}`);
    }
    showSuccess(t(posted ? 'accounting.entry.posted' : 'accounting.entry.draftSaved'));
  }

  const draftSubmit = {
    label: t('accounting.entry.saveDraft'),
    onSubmit: (values: EntryValues) => saveEntry(values, { posted: false }),
  };

  // The keyboard's own "next" follows the order of the views, which cell recycling changes.
  function focusLine(index: number) {
    form.setFocus(`lines.${index}.debit`);
  }

  function renderLine(index: number) {
    return (
      <EntryLineCard
        control={control}
        index={index}
        onRemove={fields.length > 1 ? () => remove(index) : undefined}
        onNext={() => focusLine(index + 1)}
      />
    );
  }

  const addButton =
    fields.length < MAX_LINE_COUNT ? (
      <Button
        variant="text"
        icon="add-circle-outline"
        label={t('accounting.entry.addLine')}
        isAvailableOffline
        onPress={() => append(createBalancingLine(form.getValues('lines')))}
        style={styles.addButton}
      />
    ) : (
      <Notice message={t('accounting.entry.lineLimit', { limit: MAX_LINE_COUNT })} />
    );

  return (
    <FormScreen
      title={t(draft ? 'accounting.entry.edit' : 'accounting.entry.new')}
      form={form}
      submitLabel={canPost ? t('accounting.entry.post') : draftSubmit.label}
      onSubmit={(values) => saveEntry(values, { posted: canPost })}
      secondarySubmit={canPost && draftSubmit}
      summary={<EntryTotals form={form} />}
      rows={{ name: 'lines', fields, renderRow: renderLine, footer: addButton }}
    >
      <DateField control={control} name="date" label={t('accounting.entry.fields.date')} />
      <TextField
        control={control}
        name="memo"
        label={t('accounting.entry.fields.memo')}
        onSubmitEditing={() => focusLine(0)}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  addButton: { alignSelf: 'flex-start' },
});
