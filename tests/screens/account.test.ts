import { screen } from '@testing-library/react-native';

import { CODE } from '@/tests/server/handlers/account';
import { addCompany, PASSWORD, user } from '@/tests/server/handlers/session';
import { renderScreen, renderSignedOut } from '@/tests/server/renderScreen';
import { confirmDialog, fillField, press } from '@/tests/support/interactions';

const findHeading = (name: string) => screen.findByRole('heading', { name });

describe('a company that invited an unverified address', () => {
  beforeEach(async () => {
    addCompany({ nameEn: 'Khor Properties' });
    user.isEmailVerified = false;
    user.memberships[1].requiresEmailVerification = true;
    await renderScreen('/');
    await press(/Switch company/);
    await press(/Khor Properties/);
  });

  it('opens after the code, typed in Arabic digits', async () => {
    await fillField('Six-digit code', '٠٤٢ ٩١٧');
    await press('Verify');

    expect(
      await screen.findByRole('button', { name: 'Switch company: Khor Properties' }),
    ).toBeVisible();
  });

  it('stays closed after a wrong code', async () => {
    await fillField('Six-digit code', '111111');
    await press('Verify');

    expect(await screen.findByText(/This code is not correct/)).toBeVisible();
  });

  it('lets the user choose another company', async () => {
    await press('Choose another company');

    expect(await findHeading('Choose a company')).toBeVisible();
  });

  it('pauses after sending a new code', async () => {
    await press('Send a new code');

    expect(await screen.findByRole('button', { name: /Send a new code in/ })).toBeDisabled();
  });
});

describe('password reset', () => {
  it('signs in with the code and a new password', async () => {
    await renderSignedOut();
    await fillField('Email', 'owner@example.com');

    await press('Forgot your password?');
    await press('Send code');
    await fillField('Six-digit code', CODE);
    await fillField('New password', 'a new password');
    await press('Save and sign in');

    expect(await findHeading('Choose a company')).toBeVisible();
  });
});

describe('account', () => {
  it('shows a new name', async () => {
    await renderScreen('/account');

    await press('Change name');
    await fillField('Your name', 'Fahad Al Mutairi');
    await press('Save');

    expect(await screen.findByText('Fahad Al Mutairi')).toBeVisible();
  });

  it('names a wrong current password and keeps the session', async () => {
    const { tokenStore } = await renderScreen('/account');

    await press('Change password');
    await fillField('Current password', 'wrong password');
    await fillField('New password', 'a new password');
    await press('Save');

    expect(await screen.findByText('This is not correct.')).toBeOnTheScreen();
    expect(tokenStore.deleteToken).not.toHaveBeenCalled();
  });

  it('corrects an unverified address', async () => {
    user.isEmailVerified = false;
    await renderScreen('/verify-email');

    await press('Correct email address');
    await fillField('Email', 'fahad@example.com');
    await fillField('Current password', PASSWORD);
    await press('Save and send a code');

    expect(await screen.findByText(/we sent to fahad@example.com/)).toBeVisible();
  });

  it('closes the company that the user leaves', async () => {
    addCompany();
    await renderScreen('/account');

    await press('Leave this company');
    await confirmDialog('Leave');

    expect(await findHeading('Choose a company')).toBeVisible();
  });

  it('can be deleted without a company', async () => {
    user.memberships = [];
    await renderScreen('/');

    await press('More actions');
    await press('Account');
    await press('Delete account');
    await fillField('Current password', PASSWORD);
    await press('Delete my account');

    expect(await findHeading('Sign in to Liwan')).toBeVisible();
  });
});
