import { useTranslation } from 'react-i18next';

import { FormScreen, type StackScreenProps, Text, useZodForm } from '@/components/ui';
import { useSwitchCompany } from '@/hooks/useSwitchCompany';
import { useFormatter } from '@/lib/format';
import { type CountryResponse, useCreateCompanyMutation } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';
import { refreshUser } from '@/store/sessionThunks';

import { CompanyFields } from './CompanyFields';
import { companySchema, type CompanyValues } from './companySchema';

type RegisterCompanyScreenProps = Pick<StackScreenProps, 'hasBackButton' | 'menuActions'>;

export function RegisterCompanyScreen(screenProps: RegisterCompanyScreenProps) {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const dispatch = useAppDispatch();
  const switchCompany = useSwitchCompany();
  const [createCompany, { data: createdCompany }] = useCreateCompanyMutation();
  const form = useZodForm(companySchema, {
    nameAr: '',
    nameEn: '',
    country: '',
    currency: '',
    timeZone: '',
    weekendDays: [],
    defaultLocale: language,
  });

  function applyCountryDefaults(country: CountryResponse | undefined) {
    if (!country) return;
    form.setValue('currency', country.currency);
    form.setValue('timeZone', country.timeZone);
    form.setValue('weekendDays', country.weekendDays);
    form.clearErrors(['currency', 'timeZone', 'weekendDays']);
  }

  async function registerCompany(companyInput: CompanyValues) {
    // A retry after `refreshUser` failed must not register the company again.
    const company = createdCompany ?? (await createCompany({ companyInput }).unwrap());
    await dispatch(refreshUser());
    switchCompany(company.id);
  }

  return (
    <FormScreen
      {...screenProps}
      title={t('companies.register.title')}
      form={form}
      submitLabel={t('companies.register.submit')}
      onSubmit={registerCompany}
    >
      <Text color="muted">{t('companies.register.message')}</Text>
      <CompanyFields control={form.control} onCountrySelect={applyCountryDefaults} />
    </FormScreen>
  );
}
