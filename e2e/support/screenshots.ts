import { expect, type Page, test } from '@playwright/test';
import type { AxiosInstance } from 'axios';
import { createInstance } from 'i18next';

import { resources } from '@/lib/i18n/resources';

import { lengthenResponses } from './longContent';
import { type AccountName, getApiUrl, getSession, openPreview } from './preview';

const ANIMATION_DURATION_MS = 400;

const VARIANTS = {
  en: { language: 'en', appearance: 'light', width: 390, height: 844 },
  ar: { language: 'ar', appearance: 'light', width: 390, height: 844 },
  'en-dark': { language: 'en', appearance: 'dark', width: 390, height: 844 },
  'ar-dark': { language: 'ar', appearance: 'dark', width: 390, height: 844 },
  'en-narrow': { language: 'en', appearance: 'light', width: 320, height: 640, isLong: true },
  'ar-narrow': { language: 'ar', appearance: 'light', width: 320, height: 640, isLong: true },
};

const ERROR_STATUSES = {
  error: [500, 'internal_error'],
  noAccess: [403, 'permission_denied'],
  notFound: [404, 'not_found'],
};

export interface Scenario {
  /** The route, or a function that finds or arranges a record and returns its route. */
  path: string | ((client: AxiosInstance) => Promise<string>);
  /** Defaults to the demo owner. `newOwner` gives every empty state, and null is signed out. */
  account?: AccountName | null;
  /** False stops at the company picker. */
  hasOpenCompany?: boolean;
  /** Forces a state on every request but `/me`. `offline` cuts the network after loading. */
  state?: 'loading' | 'offline' | keyof typeof ERROR_STATUSES;
  /** Runs before the capture. `t` translates a key into the variant's language. */
  interact?: (page: Page, t: (key: string, params?: object) => string) => Promise<unknown>;
}

/** Returns a `path` function for the first record of a list. `route` has `:id` in place of its id. */
export function pathToFirst(listUrl: string, route: string): Scenario['path'] {
  return async (client) => route.replace(':id', (await client.get(listUrl)).data.items[0].id);
}

async function forceState(page: Page, state: Scenario['state']) {
  if (!state || state === 'offline') return;
  await page.route(
    (url) => url.origin === getApiUrl() && url.pathname !== '/me',
    async (route) => {
      if (state === 'loading') return;
      const [status, code] = ERROR_STATUSES[state];
      await route.fulfill({ status, json: { code, message: code, fields: [], params: {} } });
    },
  );
}

async function waitForContent(page: Page, state: Scenario['state']) {
  await page.getByRole('heading').first().waitFor();
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  if (state !== 'loading')
    await expect(page.getByTestId('skeleton').filter({ visible: true })).toHaveCount(0);
}

/** Does what `adjustsFontSizeToFit` does on a phone, which react-native-web ignores. */
function shrinkAmountsToFit(page: Page) {
  return page.getByTestId('amount').evaluateAll((amounts: HTMLElement[]) => {
    for (const amount of amounts) {
      for (let step = 0; step < 20 && amount.scrollWidth > amount.clientWidth; step += 1) {
        for (const text of [amount, ...amount.querySelectorAll('span')]) {
          text.style.fontSize = `${parseFloat(getComputedStyle(text).fontSize) * 0.95}px`;
        }
      }
    }
  });
}

async function captureScenario(page: Page, scenario: Scenario, variant, filePath: string) {
  const { path, account = 'owner', hasOpenCompany = true, state, interact } = scenario;
  const { language, appearance, width, height, isLong } = variant;
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));

  const session = account ? await getSession(account) : undefined;
  await page.setViewportSize({ width, height });
  if (isLong) await lengthenResponses(page);
  await forceState(page, state);
  await openPreview(page, typeof path === 'string' ? path : await path(session?.client), {
    ...session,
    ...(!hasOpenCompany && { companyId: null }),
    language,
    appearance,
  });
  await waitForContent(page, state);

  if (interact) await interact(page, await createInstance().init({ resources, lng: language }));
  if (state === 'offline') await page.context().setOffline(true);
  await waitForContent(page, state);
  await shrinkAmountsToFit(page);
  await page.screenshot({ path: filePath });
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  expect(pageErrors).toEqual([]);
}

/** Writes `screenshots/<feature>/<scenario>.<variant>.png` for the variants in `VARIANTS`. */
export function defineScreenshots(feature: string, scenarios: Record<string, Scenario>) {
  const selection = process.env.VARIANTS ?? 'en,ar';
  const variantNames = selection === 'all' ? Object.keys(VARIANTS) : selection.split(',');

  test.describe(feature, () => {
    for (const [name, scenario] of Object.entries(scenarios)) {
      for (const variantName of variantNames) {
        test(`${name} ${variantName}`, ({ page }) =>
          captureScenario(
            page,
            scenario,
            VARIANTS[variantName],
            `screenshots/${feature}/${name}.${variantName}.png`,
          ));
      }
    }
  });
}
