import type { Page } from '@playwright/test';

import { getApiUrl } from './preview';

const NAME_KEY_PATTERN = /^(name|title|bank|court|memo|address)(Ar|En)?$|(Name|Title)(Ar|En)?$/;
const UNCHANGED_KEYS = ['fileName', 'columnName', 'vatRate', 'commercialVatRate'];
const NON_ZERO_AMOUNT_PATTERN = /^(-?)[1-9]\d*(\.\d{2,3})$/;
const LONG_INTEGER_PART = '888888888888';
const ARABIC_SUFFIX = ' وشركاه للتجارة العامة والمقاولات الدولية';
const ENGLISH_SUFFIX = ' International General Trading & Contracting';

function lengthenValue(key: string, value: unknown): unknown {
  if (typeof value !== 'string' || value === '' || UNCHANGED_KEYS.includes(key)) return value;
  if (NAME_KEY_PATTERN.test(key)) {
    return value + (/\p{Script=Arabic}/u.test(value) ? ARABIC_SUFFIX : ENGLISH_SUFFIX);
  }
  return value.replace(NON_ZERO_AMOUNT_PATTERN, `$1${LONG_INTEGER_PART}$2`);
}

/** Gives every name in the API's GET responses a long suffix, and every non-zero amount 12 digits. */
export async function lengthenResponses(page: Page) {
  await page.route(
    // A preset's name is a code that the app translates.
    (url) => url.origin === getApiUrl() && url.pathname !== '/permission-presets',
    async (route) => {
      if (route.request().method() !== 'GET') return route.fallback();
      const response = await route.fetch();
      if (!response.headers()['content-type']?.includes('json')) return route.fulfill({ response });
      return route.fulfill({ response, json: JSON.parse(await response.text(), lengthenValue) });
    },
  );
}
