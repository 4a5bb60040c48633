import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EntryForm } from '@/components/accounting/EntryForm';
import { RequirePermission } from '@/components/shell/RequirePermission';
import { QueryScreen } from '@/components/ui';
import { useGetJournalEntryQuery } from '@/store/api';

export default function EditJournalEntryScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetJournalEntryQuery({ id });

  return (
    <RequirePermission screen="accounting" action="canEdit" title={t('accounting.entry.edit')}>
      <QueryScreen title={t('accounting.entry.edit')} query={query}>
        {(entry) => <EntryForm draft={entry} />}
      </QueryScreen>
    </RequirePermission>
  );
}
