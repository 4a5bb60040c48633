import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EntryForm } from '@/components/accounting/EntryForm';
import { RequirePermission } from '@/components/shell/RequirePermission';
import { QueryScreen } from '@/components/ui';
import { useGetJournalEntryQuery } from '@/store/api';

export default function NewJournalEntryScreen() {
  const { t } = useTranslation();
  const { templateId } = useLocalSearchParams<{ templateId?: string }>();
  const templateQuery = useGetJournalEntryQuery(templateId ? { id: templateId } : skipToken);

  return (
    <RequirePermission screen="accounting" action="canCreate" title={t('accounting.entry.new')}>
      {templateId ? (
        <QueryScreen title={t('accounting.entry.new')} query={templateQuery}>
          {(template) => <EntryForm template={template} />}
        </QueryScreen>
      ) : (
        <EntryForm />
      )}
    </RequirePermission>
  );
}
