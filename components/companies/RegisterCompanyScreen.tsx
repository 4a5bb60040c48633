import { useTranslation } from 'react-i18next';

import {
  ChoiceField,
  FieldRow,
  FormScreen,
  QueryContent,
  SelectField,
  type StackScreenProps,
  Text,
  TextField,
  useZodForm,
} from '@/components/ui';
import { useSwitchCompany } from '@/hooks/useSwitchCompany';
import { useFormatter } from '@/lib/format';
import { type CountryResponse, useCreateCompanyMutation, useListCountriesQuery } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';
import { refreshUser } from '@/store/sessionThunks';

import { companySchema, type CompanyValues } from './companySchema';

const WEEKDAYS_FROM_SATURDAY = [6, 7, 1, 2, 3, 4, 5];

type RegisterCompanyScreenProps = Pick<StackScreenProps, 'hasBackButton' | 'menuActions'>;

export function RegisterCompanyScreen(screenProps: RegisterCompanyScreenProps) {
  const { t } = useTranslation();
  const { formatWeekday, language } = useFormatter();
  const dispatch = useAppDispatch();
  const switchCompany = useSwitchCompany();
  const countriesQuery = useListCountriesQuery();
  const [createCompany] = useCreateCompanyMutation();
  const form = useZodForm(companySchema, {
    nameAr: '',
    nameEn: '',
    country: '',
    currency: '',
    timeZone: '',
    weekendDays: [],
  });

  function applyCountryDefaults(country: CountryResponse | undefined) {
    if (!country) return;
    form.setValue('currency', country.currency);
    form.setValue('timeZone', country.timeZone);
    form.setValue('weekendDays', country.weekendDays);
    form.clearErrors(['currency', 'timeZone', 'weekendDays']);
  }

  async function registerCompany(values: CompanyValues) {
    const companyInput = { ...values, defaultLocale: language };
    const company = await createCompany({ companyInput }).unwrap();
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
      <TextField control={form.control} name="nameAr" label={t('companies.fields.nameAr')} />
      <TextField
        control={form.control}
        name="nameEn"
        label={t('companies.fields.nameEn')}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <QueryContent query={countriesQuery} isCompact>
        {({ items: countries }) => (
          <>
            <ChoiceField
              control={form.control}
              name="country"
              label={t('companies.fields.country')}
              options={countries.map(({ code }) => ({
                value: code,
                label: t(`companies.countries.${code}`),
              }))}
              onSelect={(code) =>
                applyCountryDefaults(countries.find((item) => item.code === code))
              }
            />
            <FieldRow>
              <SelectField
                control={form.control}
                name="currency"
                label={t('companies.fields.currency')}
                options={countries.map(({ currency }) => ({
                  value: currency,
                  label: t(`companies.currencies.${currency}`),
                }))}
              />
              <SelectField
                control={form.control}
                name="timeZone"
                label={t('companies.fields.timeZone')}
                options={countries.map(({ timeZone }) => ({
                  value: timeZone,
                  label: t(`companies.timeZones.${timeZone}`),
                }))}
              />
            </FieldRow>
            <ChoiceField
              control={form.control}
              name="weekendDays"
              label={t('companies.fields.weekendDays')}
              hint={t('companies.fields.weekendDaysHint')}
              options={WEEKDAYS_FROM_SATURDAY.map((day) => ({
                value: day,
                label: formatWeekday(day),
              }))}
            />
          </>
        )}
      </QueryContent>
    </FormScreen>
  );
}
