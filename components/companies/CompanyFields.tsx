import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField, FieldRow, QueryContent, SelectField, TextField } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import { type CountryResponse, useListCountriesQuery } from '@/store/api';

import type { CompanyFormInput, CompanyValues } from './companySchema';

const WEEKDAYS_FROM_SATURDAY = [6, 7, 1, 2, 3, 4, 5];

interface CompanyFieldsProps {
  control: Control<CompanyFormInput, unknown, CompanyValues>;
  onCountrySelect?: (country: CountryResponse | undefined) => void;
}

export function CompanyFields({ control, onCountrySelect }: CompanyFieldsProps) {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatter();
  const countriesQuery = useListCountriesQuery();

  return (
    <>
      <TextField control={control} name="nameAr" label={t('companies.fields.nameAr')} />
      <TextField
        control={control}
        name="nameEn"
        label={t('companies.fields.nameEn')}
        autoCapitalize="words"
        returnKeyType="default"
      />
      <QueryContent query={countriesQuery} isCompact>
        {({ items: countries }) => (
          <>
            <ChoiceField
              control={control}
              name="country"
              label={t('companies.fields.country')}
              options={countries.map(({ code }) => ({
                value: code,
                label: t(`companies.countries.${code}`),
              }))}
              onSelect={(code) => onCountrySelect?.(countries.find((item) => item.code === code))}
            />
            <FieldRow>
              <SelectField
                control={control}
                name="currency"
                label={t('companies.fields.currency')}
                options={countries.map(({ currency }) => ({
                  value: currency,
                  label: t(`companies.currencies.${currency}`),
                }))}
              />
              <SelectField
                control={control}
                name="timeZone"
                label={t('companies.fields.timeZone')}
                options={countries.map(({ timeZone }) => ({
                  value: timeZone,
                  label: t(`companies.timeZones.${timeZone}`),
                }))}
              />
            </FieldRow>
            <ChoiceField
              control={control}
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
    </>
  );
}
