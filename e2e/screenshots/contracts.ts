import { press } from '../support/preview';
import { defineScreenshots, pathToFirst } from '../support/screenshots';

const detailPath = pathToFirst('/contracts?status=active', '/contracts/:id');

defineScreenshots('contracts', {
  list: { path: '/contracts' },
  empty: { path: '/contracts', account: 'newOwner' },
  detail: { path: detailPath },
  activity: {
    path: pathToFirst('/contracts?status=terminated', '/contracts/:id'),
    interact: (page, t) => press(page, t('contracts.tabs.activity'), 'tab'),
  },
  form: { path: '/contracts/new', interact: (page, t) => press(page, t('common.actions.save')) },
  'party-picker': {
    path: '/contracts/new',
    interact: (page, t) => press(page, t('contracts.fields.parties')),
  },
});
