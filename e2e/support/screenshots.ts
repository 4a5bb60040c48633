import { type Browser, expect, type Page, test } from '@playwright/test';
import type { AxiosInstance } from 'axios';
import { createInstance } from 'i18next';

import { resources } from '@/lib/i18n/resources';

import { findLayoutFaults, shrinkAmountsToFit } from './layoutChecks';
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

/** The page of the last scenario. `key` is set if a scenario with the same setup can use it. */
let lastPage: { page: Page; key?: string } | undefined;

async function closeLastPage() {
  await lastPage?.page.unrouteAll({ behavior: 'ignoreErrors' });
  await lastPage?.page.context().close();
  lastPage = undefined;
}

function navigateInApp(page: Page, path: string) {
  return page.evaluate((url) => {
    history.replaceState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

/** Opens the scenario's route, in the last page if possible: starting the app takes seconds. */
async function openScenario(browser: Browser, scenario: Scenario, variant): Promise<Page> {
  const { account = 'owner', hasOpenCompany = true, state, interact } = scenario;
  const { language, appearance, width, height, isLong } = variant;
  const session = account ? await getSession(account) : undefined;
  const path =
    typeof scenario.path === 'string' ? scenario.path : await scenario.path(session?.client);

  const key = interact ? undefined : JSON.stringify([variant, account, hasOpenCompany, state]);
  if (key && lastPage?.key === key) {
    await navigateInApp(lastPage.page, path);
    return lastPage.page;
  }

  await closeLastPage();
  const page = await browser.newPage({ viewport: { width, height } });
  lastPage = { page, key };
  if (isLong) await lengthenResponses(page);
  await forceState(page, state);
  await openPreview(page, path, {
    ...session,
    ...(!hasOpenCompany && { companyId: null }),
    language,
    appearance,
  });
  return page;
}

async function captureScenario(browser: Browser, scenario: Scenario, variant, filePath: string) {
  const { state, interact } = scenario;
  const page = await openScenario(browser, scenario, variant);
  await waitForContent(page, state);

  if (interact) {
    await interact(page, await createInstance().init({ resources, lng: variant.language }));
  }
  if (state === 'offline') await page.context().setOffline(true);
  if (interact || state === 'offline') await waitForContent(page, state);
  await shrinkAmountsToFit(page);
  await page.screenshot({ path: filePath });
  const layoutFaults = await findLayoutFaults(page);
  await page.context().setOffline(false);

  expect(await page.pageErrors()).toEqual([]);
  expect(layoutFaults).toEqual([]);
}

/** Writes `screenshots/<feature>/<scenario>.<variant>.png` for the variants in `VARIANTS`. */
export function defineScreenshots(feature: string, scenarios: Record<string, Scenario>) {
  const selection = process.env.VARIANTS ?? 'en,ar';
  const variantNames = selection === 'all' ? Object.keys(VARIANTS) : selection.split(',');

  test.describe(feature, () => {
    test.afterAll(closeLastPage);

    for (const variantName of variantNames) {
      for (const [name, scenario] of Object.entries(scenarios)) {
        test(`${name} ${variantName}`, ({ browser }) =>
          captureScenario(
            browser,
            scenario,
            VARIANTS[variantName],
            `screenshots/${feature}/${name}.${variantName}.png`,
          ));
      }
    }
  });
}
