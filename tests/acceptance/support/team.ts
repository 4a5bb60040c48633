import { waitFor } from '@testing-library/react-native';

import { createApiClient } from '@/dev/apiClient';
import type { InvitationInput } from '@/store/api';

import { apiUrl, type createOwner, createUser } from './accounts';

/** Waits for the temporary server to mail a code to `email`, and returns the newest. */
export function readMailedCode(email: string): Promise<string> {
  return waitFor(async () => {
    const { data } = await createApiClient(apiUrl).get('/dev/mail', { params: { to: email } });
    return data.find((mail) => mail.code).code;
  });
}

/** Returns a verified user whom `owner` has invited, with a `client` for the owner's company. */
export async function createMember(
  owner: Awaited<ReturnType<typeof createOwner>>,
  invitation: Omit<InvitationInput, 'email'>,
  displayName = 'Test Member',
) {
  const user = await createUser(displayName);
  const { email } = user;
  await user.client.post('/auth/email-verifications/confirm', {
    code: await readMailedCode(email),
  });
  const { data: membership } = await owner.client.post(`/companies/${owner.company.id}/invites`, {
    ...invitation,
    email,
  });
  return { ...user, membership, client: createApiClient(apiUrl, user.token, owner.company.id) };
}
