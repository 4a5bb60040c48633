import { press } from '../support/preview';
import { defineScreenshots, pathToFirst } from '../support/screenshots';

const pendingPath = pathToFirst('/cheques?state=to_deposit', '/cheques/:id');
const depositedPath = pathToFirst('/cheques?status=deposited', '/cheques/:id');

defineScreenshots('cheques', {
  list: { path: '/cheques' },
  outward: { path: '/cheques?direction=out&status=all' },
  empty: { path: '/cheques', account: 'newOwner' },
  filter: { path: '/cheques', interact: (page, t) => press(page, t('cheques.filters.title')) },
  pending: { path: pendingPath },
  bounce: {
    path: depositedPath,
    interact: (page, t) => press(page, t('cheques.transitions.bounce.action')),
  },
  bounced: { path: pathToFirst('/cheques?state=needs_action', '/cheques/:id') },
  form: { path: '/cheques/new', interact: (page, t) => press(page, t('common.actions.save')) },
  'deposit-selection': {
    path: '/cheques/deposit',
    interact: (page, t) => press(page, t('cheques.selection.all')),
  },
  'clearing-selection': { path: '/cheques/clear' },
  edit: { path: pathToFirst('/cheques?state=to_deposit', '/cheques/:id/edit') },
  'deposit-batches': { path: '/deposit-batches' },
  'deposit-batch': { path: pathToFirst('/deposit-batches', '/deposit-batches/:id') },
  'bank-accounts': { path: '/bank-accounts' },
  'bank-account-form': {
    path: '/bank-accounts',
    interact: (page, t) => press(page, t('cheques.bankAccounts.new')),
  },
});
