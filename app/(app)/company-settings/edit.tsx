import { useTranslation } from 'react-i18next';

import { CompanySettingsForm } from '@/components/companySettings/CompanySettingsForm';
import { RequireRole } from '@/components/shell/RequireRole';

export default function EditCompanySettingsScreen() {
  const { t } = useTranslation();
  return (
    <RequireRole roles={['owner']} title={t('companySettings.edit')}>
      <CompanySettingsForm />
    </RequireRole>
  );
}
