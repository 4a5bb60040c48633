import type { Page } from '@playwright/test';

import { press } from '../support/preview';
import { defineScreenshots } from '../support/screenshots';

function scrollToText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).scrollIntoViewIfNeeded();
}

defineScreenshots('home', {
  home: { path: '/' },
  rent: { path: '/', interact: (page, t) => scrollToText(page, t('home.rent.overdue')) },
  member: { path: '/', account: 'legal' },
  empty: { path: '/', account: 'newOwner' },
  loading: { path: '/', state: 'loading' },
  error: { path: '/', state: 'error' },
  offline: { path: '/', state: 'offline' },
  reminder: { path: '/', interact: (page, t) => press(page, t('home.reminder.title')) },
  'action-items': { path: '/action-items?kind=arrears' },
  'action-items-empty': { path: '/action-items', account: 'newOwner' },
});
