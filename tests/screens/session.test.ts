import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';

import { failNextRequest, recordRequests } from '@/tests/server';
import { PASSWORD, TOKEN, user } from '@/tests/server/handlers/session';
import { renderScreen, renderSignedOut } from '@/tests/server/renderScreen';
import { confirmDialog, fillField, press, pressTab } from '@/tests/support/interactions';

async function signIn(password: string) {
  await fillField('Email', user.email);
  await fillField('Password', password);
  await press('Sign in');
}

describe('sign-in', () => {
  it('leads to the company picker', async () => {
    await renderSignedOut();

    await signIn(PASSWORD);

    expect(await screen.findByText('Choose a company')).toBeVisible();
  });

  it('leads to Register company for a user without one', async () => {
    user.memberships = [];
    await renderSignedOut();

    await signIn(PASSWORD);

    expect(await screen.findByLabelText('Name in Arabic')).toBeVisible();
  });

  it('reports a wrong password and keeps the email', async () => {
    await renderSignedOut();

    await signIn('wrong-password');

    expect(await screen.findByText('The email or password is not correct.')).toBeVisible();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(user.email);
  });

  it('stores the token in the token store only', async () => {
    const { tokenStore } = await renderSignedOut();

    await signIn(PASSWORD);
    await screen.findByText('Choose a company');

    const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(tokenStore.writeToken).toHaveBeenCalledWith(TOKEN);
    expect(JSON.stringify(storedEntries)).not.toContain(TOKEN);
  });
});

describe('session', () => {
  it('sends the token, the company and the source', async () => {
    const requests = recordRequests('get', '/parties');
    await renderScreen('/parties');
    await screen.findByText('No parties yet');

    expect(Object.fromEntries(requests[0].headers)).toMatchObject({
      authorization: `Bearer ${TOKEN}`,
      'x-company-id': 'company-1',
      'x-client-source': 'mobile',
    });
  });

  it('returns to Sign in on a 401', async () => {
    await renderScreen('/more');
    failNextRequest('get', '/contracts', 401, 'unauthenticated');

    await pressTab('Contracts');

    expect(await screen.findByText('Sign in to Liwan')).toBeVisible();
  });

  it('deletes the token on sign-out', async () => {
    const { tokenStore } = await renderScreen('/settings');

    await press('Sign out');
    await confirmDialog('Sign out');

    await screen.findByText('Sign in to Liwan');
    expect(tokenStore.deleteToken).toHaveBeenCalled();
  });
});

describe('startup', () => {
  it('does not reload when the direction matches the language', async () => {
    await renderScreen('/settings', { language: 'ar' });

    expect(await screen.findByText('الإعدادات')).toBeVisible();
    expect(reloadAppAsync).not.toHaveBeenCalled();
  });
});
