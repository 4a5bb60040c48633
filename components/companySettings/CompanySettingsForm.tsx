import { useTranslation } from 'react-i18next';

import { CompanyFields } from '@/components/companies/CompanyFields';
import { companySchema, type CompanyValues } from '@/components/companies/companySchema';
import { ChoiceField, FormScreen, goBack, useSnackbar, useZodForm } from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useInitialValue } from '@/hooks/useInitialValue';
import { LANGUAGE_NAMES, LANGUAGES } from '@/lib/i18n/language';
import { useUpdateCompanyMutation } from '@/store/api';

export function CompanySettingsForm() {
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const { company } = useActiveCompany();
  const [updateCompany] = useUpdateCompanyMutation();
  const version = useInitialValue(company.version);
  const form = useZodForm(companySchema, company);

  async function saveSettings(values: CompanyValues) {
    await updateCompany({ companyId: company.id, companyUpdate: { ...values, version } }).unwrap();
    goBack();
    showSuccess(t('companySettings.saved'));
  }

  return (
    <FormScreen title={t('companySettings.edit')} form={form} onSubmit={saveSettings}>
      <CompanyFields control={form.control} />
      <ChoiceField
        control={form.control}
        name="defaultLocale"
        label={t('companySettings.defaultLocale')}
        hint={t('companySettings.defaultLocaleHint')}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
      />
    </FormScreen>
  );
}
