import { useTranslation } from 'react-i18next';

import { CompanyOverview } from '@/components/companySettings/CompanyOverview';
import { RequireRole } from '@/components/shell/RequireRole';

export default function CompanySettingsScreen() {
  const { t } = useTranslation();
  return (
    <RequireRole roles={['owner', 'admin']} title={t('companySettings.title')}>
      <CompanyOverview />
    </RequireRole>
  );
}
