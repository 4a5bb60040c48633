import type { Page } from '@playwright/test';
import type { AxiosInstance } from 'axios';

import { press } from '../support/preview';
import { defineScreenshots, pathToFirst, type Scenario } from '../support/screenshots';

const requestPath = pathToFirst('/requests?search=conditioner', '/requests/:id');
const requestedVisitPath = pathToFirst('/visits?status=requested', '/visits/:id');
const rescheduledVisitUrl = '/visits?status=rescheduled';

/** Chooses the last bookable Tuesday of the next month, and the second time. */
const chooseStart: Scenario['interact'] = async (page: Page, t) => {
  await press(page, t('visits.calendar.nextMonth'));
  await page
    .getByRole('button', { name: /(Tuesday|الثلاثاء)/, disabled: false })
    .last()
    .click();
  await page.getByRole('radio').nth(1).click();
};

/** Saves a holiday unchanged. The demo books no visit on one, so all booked visits are returned. */
const saveHoliday: Scenario['interact'] = async (page, t) => {
  await page.route(/\/visits\?.*isOnHoliday/, (route) =>
    route.fallback({ url: new URL('/visits?isBooked=true', route.request().url()).href }),
  );
  await press(page, /Eid al-Fitr|عيد الفطر/);
  await press(page, t('common.actions.save'));
  await page.getByText(t('visits.holidayNotice.message')).waitFor();
};

async function findUnitWithRequests(client: AxiosInstance) {
  const { data } = await client.get('/requests?search=conditioner');
  return `/units/${data.items[0].unitId}`;
}

function scrollToText(page: Page, text: string) {
  return page
    .getByText(text)
    .last()
    .evaluate((element) => element.scrollIntoView());
}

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
  'on-unit': {
    path: findUnitWithRequests,
    interact: (page, t) => scrollToText(page, t('requests.new')),
  },
});

defineScreenshots('visits', {
  calendar: { path: '/visits' },
  'to-confirm': { path: '/visits?status=requested' },
  error: { path: '/visits', state: 'error' },
  'no-access': { path: '/visits', account: 'accountant' },
  detail: { path: pathToFirst(rescheduledVisitUrl, '/visits/:id') },
  confirm: {
    path: requestedVisitPath,
    interact: (page, t) => press(page, t('visits.confirm.action')),
  },
  reschedule: {
    path: pathToFirst(rescheduledVisitUrl, '/visits/:id/reschedule'),
    interact: chooseStart,
  },
  'holiday-notice': { path: '/company-settings/holidays', interact: saveHoliday },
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
  visits: { path: '/visits', account: 'customer' },
  booking: {
    path: pathToFirst('/requests?search=conditioner', '/visits/new?requestId=:id'),
    account: 'customer',
    interact: chooseStart,
  },
});
