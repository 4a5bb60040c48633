import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { createApiClient, fetchUser } from '@/dev/apiClient';
import demoAccounts from '@/dev/demo-accounts.json';
import { createStoredState, type StoredStateOptions } from '@/dev/storedState';

/** A demo login, a user without a company, the owner of an empty one, or an unverified member. */
export type AccountName =
  keyof typeof demoAccounts.accounts | 'newUser' | 'newOwner' | 'newInvitee';

const tokens = new Map<AccountName, string>();

export function getApiUrl(): string {
  return process.env.E2E_API_URL;
}

async function createToken(accountName: AccountName): Promise<string> {
  const { password, accounts } = demoAccounts;
  const client = createApiClient(getApiUrl());
  if (accountName in accounts) {
    return (await client.post('/auth/login', { email: accounts[accountName].email, password })).data
      .token;
  }

  const email = `${randomUUID().slice(0, 8)}@example.com`;
  const { token } = (await client.post('/auth/signup', { email, password })).data;
  if (accountName === 'newOwner') {
    await createApiClient(getApiUrl(), token).post('/companies', {
      nameAr: 'الواحة العقارية',
      nameEn: 'Al Waha Real Estate',
      country: 'KW',
      currency: 'KWD',
      weekendDays: [5, 6],
    });
  }
  if (accountName === 'newInvitee') {
    const owner = await getSession('owner');
    await owner.client.post(`/companies/${owner.companyId}/invites`, { email, role: 'member' });
  }
  return token;
}

/** Returns the account's session, in its Kuwaiti company where it has one. */
export async function getSession(accountName: AccountName) {
  if (!tokens.has(accountName)) tokens.set(accountName, await createToken(accountName));
  const token = tokens.get(accountName);
  const user = await fetchUser(getApiUrl(), token);
  const membership =
    user.memberships.find(({ company }) => company.country === 'KW') ?? user.memberships[0];
  const companyId = membership?.companyId;
  return { token, user, companyId, client: createApiClient(getApiUrl(), token, companyId) };
}

export async function openPreview(
  page: Page,
  path: string,
  options: StoredStateOptions & { token?: string } = {},
) {
  const storage = {
    ...createStoredState(options),
    previewApiUrl: getApiUrl(),
    previewDirection: options.language === 'ar' ? 'rtl' : 'ltr',
    ...(options.token && { previewToken: options.token }),
  };
  await page.addInitScript((entries) => {
    // A reload keeps what the app has stored since.
    if (localStorage.length > 0) return;
    for (const [key, value] of Object.entries(entries)) localStorage.setItem(key, value);
  }, storage);
  await page.goto(process.env.E2E_PREVIEW_URL + path);
}

/** Presses the last visible match, which is the one in an open sheet or dialog. */
export function press(
  page: Page,
  name: string | RegExp,
  role: 'button' | 'tab' | 'radio' | 'checkbox' = 'button',
) {
  return page.getByRole(role, { name, exact: true }).last().click();
}

export function fillField(page: Page, label: string, text: string) {
  return page.getByRole('textbox', { name: label, exact: true }).last().fill(text);
}

export async function pickDateTime(page: Page, label: string, value: string) {
  await press(page, label);
  await page.getByTestId('date-time-input').fill(value);
  await page.getByTestId('bottom-sheet').last().getByRole('button').last().click();
}
