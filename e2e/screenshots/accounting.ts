import { press } from '../support/preview';
import { defineScreenshots, pathToFirst } from '../support/screenshots';

const postedPath = pathToFirst('/journal-entries?search=electricity', '/journal-entries/:id');
const ledgerPath = pathToFirst('/accounts?search=1120', '/accounts/:id');

defineScreenshots('accounting', {
  journal: { path: '/accounting' },
  accounts: {
    path: '/accounting',
    interact: (page, t) => press(page, t('accounting.tabs.accounts'), 'tab'),
  },
  menu: {
    path: '/accounting',
    interact: (page, t) => press(page, t('common.actions.moreActions')),
  },
  empty: { path: '/accounting', account: 'newOwner' },
  error: { path: '/accounting', state: 'error' },
  'set-up': {
    path: '/accounting',
    account: 'newOwner',
    interact: (page, t) => press(page, t('accounting.setup.action')),
  },
  'account-form': {
    path: '/accounting',
    account: 'newOwner',
    interact: (page, t) => press(page, t('accounting.account.new')),
  },
  ledger: { path: ledgerPath },
  entry: { path: postedPath },
  draft: { path: pathToFirst('/journal-entries?posted=false', '/journal-entries/:id') },
  reverse: {
    path: postedPath,
    interact: async (page, t) => {
      await press(page, t('common.actions.moreActions'));
      await press(page, t('accounting.entry.reverse'));
    },
  },
  'form-errors': {
    path: '/journal-entries/new',
    interact: (page, t) => press(page, t('accounting.entry.post')),
  },
  'form-rejected': {
    path: pathToFirst('/journal-entries?search=electricity', '/journal-entries/new?templateId=:id'),
    interact: async (page, t) => {
      await page.getByRole('textbox').last().fill('90');
      await press(page, t('accounting.entry.post'));
    },
  },
  settings: { path: '/accounting-settings' },
});
