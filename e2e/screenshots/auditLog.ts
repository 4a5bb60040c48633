import { press } from '../support/preview';
import { defineScreenshots, pathToFirst } from '../support/screenshots';

const historyPath = pathToFirst(
  '/memberships?search=accounts',
  '/history?entity=membership&entityId=:id',
);

defineScreenshots('auditLog', {
  list: { path: '/audit-log' },
  'entity-filter': {
    path: '/audit-log',
    interact: (page, t) => press(page, t('audit.filters.entity')),
  },
  history: { path: historyPath },
  event: { path: historyPath, interact: (page) => page.getByText('Mariam Haddad').first().click() },
});
