import { press } from '../support/preview';
import { defineScreenshots, pathToFirst } from '../support/screenshots';

const detailPath = pathToFirst('/parties', '/parties/:id');

defineScreenshots('parties', {
  list: { path: '/parties' },
  empty: { path: '/parties', account: 'newOwner' },
  loading: { path: '/parties', state: 'loading' },
  error: { path: '/parties', state: 'error' },
  offline: { path: '/parties', state: 'offline' },
  'no-access': { path: '/parties', state: 'noAccess' },
  detail: { path: detailPath },
  'not-found': { path: detailPath, state: 'notFound' },
  delete: {
    path: detailPath,
    interact: async (page, t) => {
      await press(page, t('common.actions.moreActions'));
      await press(page, t('parties.delete.action'));
    },
  },
  form: { path: '/parties/new', interact: (page, t) => press(page, t('common.actions.save')) },
});
