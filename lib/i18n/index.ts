// Hermes has no Intl.PluralRules, without which i18next picks the wrong Arabic plural form.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/ar.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';

import { createInstance, type i18n as I18n, type ParseKeys, type TFunction } from 'i18next';

import type { Formatter } from '@/lib/format';

import { resources } from './resources';

export type TranslationKey = ParseKeys;

const FEATURE_NAMES = Object.keys(resources.en.translation);

/** Creates an i18next instance whose `{{value, format}}` placeholders use `formatter`. */
export function createI18n(formatter: Formatter): I18n {
  const i18n = createInstance();
  void i18n.init({
    resources,
    lng: formatter.language,
    fallbackLng: 'en',
    initAsync: false,
    interpolation: { escapeValue: false },
  });

  const formats = {
    number: formatter.formatNumber,
    amount: formatter.formatAmount,
    date: formatter.formatDate,
    identifier: formatter.formatIdentifier,
    name: formatter.formatName,
  };
  for (const [formatName, formatValue] of Object.entries(formats)) {
    i18n.services.formatter?.add(formatName, (value) =>
      value === undefined || value === null ? '' : formatValue(String(value)),
    );
  }
  return i18n;
}

/**
 * Translates a code that the server sends, such as `errorCodes.contract_overlap`.
 * Every feature's locale file is searched for `path`, so each feature owns its codes.
 */
export function translateCode(
  t: TFunction,
  path: string,
  params: Record<string, unknown> = {},
): string | undefined {
  const keys = FEATURE_NAMES.map((featureName) => `${featureName}.${path}`);
  const count = typeof params.count === 'number' ? params.count : undefined;
  return t(keys as TranslationKey[], { replace: params, count, defaultValue: '' }) || undefined;
}
