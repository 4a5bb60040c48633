import { defineScreenshots, pathToFirst } from '../support/screenshots';

defineScreenshots('rentReports', {
  ageing: { path: '/reports/ageing' },
  'ageing-empty': { path: '/reports/ageing', account: 'newOwner' },
  'rent-roll': { path: '/reports/rent-roll' },
  'cheques-on-hand': { path: '/reports/cheques-on-hand' },
  statement: { path: pathToFirst('/reports/ageing', '/reports/tenant-statement?contractId=:id') },
  'statement-start': { path: '/reports/tenant-statement' },
});
