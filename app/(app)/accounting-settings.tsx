import { useTranslation } from 'react-i18next';

import { LedgerSettingsForm } from '@/components/accounting/LedgerSettingsForm';
import { RequirePermission } from '@/components/shell/RequirePermission';
import { QueryScreen } from '@/components/ui';
import { useGetLedgerSettingsQuery } from '@/store/api';

export default function AccountingSettingsScreen() {
  const { t } = useTranslation();
  const query = useGetLedgerSettingsQuery();
  const title = t('accounting.settings.title');

  return (
    <RequirePermission screen="accounting" action="canEdit" title={title}>
      <QueryScreen title={title} query={query}>
        {(settings) => <LedgerSettingsForm settings={settings} />}
      </QueryScreen>
    </RequirePermission>
  );
}
