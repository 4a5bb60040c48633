import { fillField, press } from '../support/preview';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('session', {
  'sign-in': {
    path: '/sign-in',
    account: null,
    interact: async (page, t) => {
      await fillField(page, t('auth.fields.email'), 'accounts@example');
      await fillField(page, t('auth.fields.password'), 'password');
      await press(page, t('auth.signIn.submit'));
    },
  },
  'sign-up': { path: '/sign-up', account: null },
  'choose-company': { path: '/', hasOpenCompany: false },
  'register-company': {
    path: '/',
    account: 'newUser',
    interact: (page, t) => press(page, t('companies.countries.KW'), 'radio'),
  },
  switcher: {
    path: '/',
    interact: (page, t) => press(page, new RegExp(t('companies.switcher.label', { name: '' }))),
  },
  more: { path: '/more' },
  settings: { path: '/settings' },
});
