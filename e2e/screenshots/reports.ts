import { press } from '../support/preview';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('reports', {
  list: { path: '/reports' },
  'trial-balance': { path: '/reports/trial-balance' },
  'account-statement': { path: '/reports/account-statement' },
  'income-statement': { path: '/reports/income-statement' },
  'balance-sheet': { path: '/reports/balance-sheet' },
  'custom-period': {
    path: '/reports/trial-balance',
    interact: (page, t) => press(page, t('reports.periods.custom'), 'radio'),
  },
  'export-progress': {
    path: '/reports/trial-balance',
    interact: async (page, t) => {
      await page.route(/format=pdf/, (route) =>
        route.fulfill({ status: 202, json: { jobId: 'job' } }),
      );
      await page.route('**/jobs/job', (route) =>
        route.fulfill({ json: { status: 'running', progressPercent: 40 } }),
      );
      await press(page, t('reports.export.pdf'));
    },
  },
  empty: { path: '/reports/trial-balance', account: 'newOwner' },
  'no-access': { path: '/reports/trial-balance', state: 'noAccess' },
});
