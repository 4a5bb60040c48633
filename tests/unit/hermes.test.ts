/* eslint-disable @typescript-eslint/no-require-imports -- the modules must load after the deletions */
const APIS_MISSING_IN_HERMES = ['PluralRules', 'Locale', 'ListFormat', 'RelativeTimeFormat'];

it('picks Arabic plural forms without the Intl APIs that Hermes lacks', () => {
  for (const apiName of APIS_MISSING_IN_HERMES) delete Intl[apiName];
  const { createFormatter } = require('@/lib/format');
  const { createI18n } = require('@/lib/i18n');

  const { t } = createI18n(createFormatter({ language: 'ar', country: 'KW' }));

  expect([2, 3].map((count) => t('properties.unitCount', { count }))).toEqual([
    'وحدتان',
    '٣ وحدات',
  ]);
});
