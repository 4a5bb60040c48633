import { fillField, press } from '../support/preview';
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
  reset: {
    path: '/reset-password',
    account: null,
    interact: async (page, t) => {
      await fillField(page, t('auth.fields.email'), `user${Date.now() % 10_000}@example.com`);
      await press(page, t('account.reset.send'));
    },
  },
});
