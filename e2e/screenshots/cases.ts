import { press } from '../support/preview';
import { defineScreenshots, pathToFirst } from '../support/screenshots';

const detailPath = pathToFirst('/cases?status=in_progress', '/cases/:id');

defineScreenshots('cases', {
  list: { path: '/cases' },
  empty: { path: '/cases', account: 'newOwner' },
  loading: { path: '/cases', state: 'loading' },
  error: { path: '/cases', state: 'error' },
  detail: { path: detailPath },
  timeline: {
    path: detailPath,
    interact: (page, t) => page.getByText(t('cases.timeline.open')).scrollIntoViewIfNeeded(),
  },
  hearings: {
    path: detailPath,
    interact: async (page, t) => {
      await press(page, t('cases.tabs.hearings'), 'tab');
      await page.getByText("Adjourned for the tenant's reply.").scrollIntoViewIfNeeded();
    },
  },
  'hearing-form': { path: detailPath, interact: (page, t) => press(page, t('cases.hearings.new')) },
  close: {
    path: detailPath,
    interact: async (page, t) => {
      await press(page, t('common.actions.moreActions'));
      await press(page, t('cases.transitions.close.action'));
    },
  },
  'form-from-cheque': { path: pathToFirst('/cheques?status=bounced', '/cases/new?chequeId=:id') },
});
