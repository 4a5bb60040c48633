import type { Page } from '@playwright/test';

import { press } from '../support/preview';
import { defineScreenshots, pathToFirst, type Scenario } from '../support/screenshots';

const requestPath = pathToFirst('/requests?search=conditioner', '/requests/:id');
const requestedVisitPath = pathToFirst('/visits?status=requested', '/visits/:id');
const rescheduledVisitUrl = '/visits?status=rescheduled';

/** Chooses the last bookable day of the next month, and the second time. */
const chooseStart: Scenario['interact'] = async (page: Page, t) => {
  await press(page, t('visits.calendar.nextMonth'));
  await page
    .getByRole('button', { name: /(Tuesday|الثلاثاء)/ })
    .last()
    .click();
  await page.getByRole('radio').nth(1).click();
};

defineScreenshots('requests', {
  list: { path: '/requests' },
  empty: { path: '/requests', account: 'newOwner' },
  detail: { path: requestPath },
  comments: {
    path: requestPath,
    interact: (page, t) => press(page, t('requests.tabs.comments'), 'tab'),
  },
  form: { path: '/requests/new', interact: (page, t) => press(page, t('requests.submit')) },
  targets: {
    path: '/requests/new',
    interact: (page, t) => press(page, t('requests.fields.target')),
  },
});

defineScreenshots('visits', {
  calendar: { path: '/visits' },
  'to-confirm': { path: '/visits?status=requested' },
  error: { path: '/visits', state: 'error' },
  detail: { path: pathToFirst(rescheduledVisitUrl, '/visits/:id') },
  confirm: {
    path: requestedVisitPath,
    interact: (page, t) => press(page, t('visits.confirm.action')),
  },
  reschedule: {
    path: pathToFirst(rescheduledVisitUrl, '/visits/:id/reschedule'),
    interact: chooseStart,
  },
  technician: { path: '/', account: 'technician' },
  'technician-detail': {
    path: pathToFirst(rescheduledVisitUrl, '/visits/:id'),
    account: 'technician',
  },
});

defineScreenshots('customer', {
  'my-unit': { path: '/', account: 'customer' },
  'my-unit-error': { path: '/', account: 'customer', state: 'error' },
  request: { path: requestPath, account: 'customer' },
  booking: {
    path: pathToFirst('/requests?search=conditioner', '/visits/new?requestId=:id'),
    account: 'customer',
    interact: chooseStart,
  },
});
