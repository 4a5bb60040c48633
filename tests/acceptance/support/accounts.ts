/** Arranges data through the real API. Every test makes its own users and companies. */
import { randomUUID } from 'node:crypto';

import { createApiClient, fetchUser } from '@/dev/apiClient';
import { getToday } from '@/lib/dates';
import type { CompanyInput } from '@/store/api';
import { launchApp, type LaunchOptions } from '@/tests/support/renderApp';

export const apiUrl = process.env.ACCEPTANCE_API_URL;
export const PASSWORD = 'acceptance-password';

export function createEmail(): string {
  return `user-${randomUUID()}@example.com`;
}

export async function createUser(displayName = 'Test User') {
  const email = createEmail();
  const { data } = await createApiClient(apiUrl).post('/auth/signup', {
    email,
    password: PASSWORD,
    displayName,
    locale: 'en',
  });
  return { email, token: data.token as string, client: createApiClient(apiUrl, data.token) };
}

/** Returns the owner of a new company, whose `client` sends that company's id. */
export async function createOwner(companyFields: Partial<CompanyInput> = {}) {
  const user = await createUser('Test Owner');
  const { data: company } = await user.client.post('/companies', {
    nameAr: 'مرسى العقارية',
    nameEn: 'Marsa Real Estate',
    country: 'KW',
    currency: 'KWD',
    weekendDays: [5, 6],
    ...companyFields,
  });
  const client = createApiClient(apiUrl, user.token, company.id);
  return { ...user, company, client, today: getToday(company.utcOffsetMinutes) };
}

/** Opens `path` against the real server, signed in as `account`. */
export async function renderScreenAs(
  { token }: { token: string },
  path: string,
  options: Partial<LaunchOptions> = {},
) {
  return launchApp({ apiUrl, path, token, user: await fetchUser(apiUrl, token), ...options });
}
