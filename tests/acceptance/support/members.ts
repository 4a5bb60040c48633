import { createApiClient } from '@/dev/apiClient';
import type { InvitationInput } from '@/store/api';

import { apiUrl, type createOwner, createUser } from './accounts';

type Owner = Awaited<ReturnType<typeof createOwner>>;

const POLL_INTERVAL_MS = 100;

async function waitForCode(email: string): Promise<string> {
  for (;;) {
    const { data } = await createApiClient(apiUrl).get('/dev/mail', { params: { to: email } });
    const code = data.find((mail) => mail.code)?.code;
    if (code) return code;
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}

/** Returns a new, verified user whom `owner` has invited. Its `client` sends the company's id. */
export async function inviteUser(owner: Owner, invitation: Omit<InvitationInput, 'email'>) {
  const { email, token, client } = await createUser();
  await client.post('/auth/email-verifications/confirm', { code: await waitForCode(email) });
  const { data: membership } = await owner.client.post(`/companies/${owner.company.id}/invites`, {
    email,
    ...invitation,
  });
  return { email, token, membership, client: createApiClient(apiUrl, token, owner.company.id) };
}
