import { fillField, getApiUrl, press } from '../support/preview';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('account', {
  overview: { path: '/account', account: 'newOwner' },
  password: { path: '/account', interact: (page, t) => press(page, t('account.password.action')) },
  delete: { path: '/account', interact: (page, t) => press(page, t('account.delete.action')) },
  verify: {
    path: '/verify-email',
    account: 'newOwner',
    interact: (page, t) => fillField(page, t('account.code.label'), '0429'),
  },
  'verify-invitation': {
    path: '/account',
    account: 'newOwner',
    interact: async (page, t) => {
      await page.route(`${getApiUrl()}/me`, async (route) => {
        const response = await route.fetch();
        const user = await response.json();
        user.memberships[0].requiresEmailVerification = true;
        await route.fulfill({ response, json: user });
      });
      await page.reload();
      await page.getByText(t('account.verify.heading')).waitFor();
    },
  },
  'without-company': { path: '/manage-account', account: 'newUser' },
  reset: {
    path: '/reset-password',
    account: null,
    interact: async (page, t) => {
      await fillField(page, t('auth.fields.email'), `user${Date.now() % 10_000}@example.com`);
      await press(page, t('account.reset.send'));
    },
  },
});
