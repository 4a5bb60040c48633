import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EntryDetail } from '@/components/accounting/EntryDetail';
import { QueryScreen } from '@/components/ui';
import { useGetJournalEntryQuery } from '@/store/api';

export default function JournalEntryScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetJournalEntryQuery({ id });

  return (
    <QueryScreen title={t('accounting.entry.detailTitle')} query={query}>
      {(entry) => <EntryDetail entry={entry} query={query} />}
    </QueryScreen>
  );
}
