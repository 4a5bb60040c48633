import { type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createFormatter, FormatterContext } from '@/lib/format';
import { createI18n } from '@/lib/i18n';
import { useAppSelector } from '@/store/hooks';
import { selectActiveMembership } from '@/store/sessionSlice';

export function LocalizationProvider({ children }: { children: ReactNode }) {
  const { language, forceWesternDigits } = useAppSelector((state) => state.preferences);
  const company = useAppSelector(selectActiveMembership)?.company;
  const { country, currency, currencyDecimals, utcOffsetMinutes } = company ?? {};

  const formatter = useMemo(
    () =>
      createFormatter({
        language,
        forceWesternDigits,
        country,
        currency,
        currencyDecimals,
        utcOffsetMinutes,
      }),
    [language, forceWesternDigits, country, currency, currencyDecimals, utcOffsetMinutes],
  );
  const i18n = useMemo(() => createI18n(formatter), [formatter]);

  return (
    <FormatterContext value={formatter}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </FormatterContext>
  );
}
