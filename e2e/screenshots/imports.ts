import type { Page } from '@playwright/test';

import { press } from '../support/preview';
import { defineScreenshots } from '../support/screenshots';
import { pickFiles } from '../support/uploads';

const HEADER = 'Building,Floor,Unit,Tenant,Phone,Start date,End date,Amount,Notes';
const LEASES = [
  'Jabriya Court,1,101,Lina Haddad,55501201,01/03/2026,28/02/2027,4800,',
  'Jabriya Court,1,102,شركة النورس للتجارة,55501202,15/06/2026,14/06/2027,"6,600",',
  'Jabriya Court,2,201,,,,,,',
];
const BAD_LEASES = [
  'Jabriya Court,1,101,Lina Haddad,55501201,03/25/2026,28/02/2027,AED 4800,',
  'Jabriya Court,1,102,,55501202,15/06/2026,14/06/2025,6600,',
];
const IMPORTED_RESULT = {
  isImported: true,
  skippedRowCount: 0,
  createdCounts: [
    { entity: 'building', count: 1 },
    { entity: 'unit', count: 3 },
    { entity: 'contract', count: 2 },
  ],
};

async function chooseSheet(page: Page, t: (key: string) => string, lines: string[]) {
  const file = {
    name: 'Rent roll.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n')),
  };
  await pickFiles(page, t('imports.chooseFile'), [file]);
  await page.getByText('Rent roll.csv').waitFor();
}

defineScreenshots('imports', {
  setup: { path: '/imports/new' },
  offline: { path: '/imports/new', state: 'offline' },
  'no-access': { path: '/imports/new', account: 'technician' },
  preview: {
    path: '/imports/new',
    interact: (page, t) => chooseSheet(page, t, [HEADER, ...LEASES]),
  },
  errors: {
    path: '/imports/new',
    interact: (page, t) => chooseSheet(page, t, [HEADER, ...BAD_LEASES]),
  },
  differences: {
    path: '/imports/new?kind=balances',
    interact: (page, t) =>
      chooseSheet(page, t, [
        'Account code,Debit,Credit',
        '1120,25000,',
        '2200,,900',
        '3100,,24100',
      ]),
  },
  done: {
    path: '/imports/new',
    interact: async (page, t) => {
      await chooseSheet(page, t, [HEADER, ...LEASES]);
      // A real import would change the company that the other scenarios show.
      await page.route('**/imports', (route) => route.fulfill({ json: IMPORTED_RESULT }));
      await press(page, t('imports.submit'));
      await page.getByText(t('imports.done.title')).waitFor();
    },
  },
  menu: { path: '/contracts', interact: (page, t) => press(page, t('common.actions.moreActions')) },
});
