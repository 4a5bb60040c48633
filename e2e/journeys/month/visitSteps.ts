import { expect } from '@playwright/test';

import { addCalendarDays, getWeekday } from '@/lib/dates';

import type { AppDriver } from './AppDriver';
import type { Scenario } from './scenario';
import { press } from '../../support/preview';

const FRIDAY = 5;
const SUNDAY = 7;
const VISIT_TIME = '10:00';

function getCalendarDay(app: AppDriver, monthStart: string, weekday: number) {
  const date = addCalendarDays(monthStart, (weekday - getWeekday(monthStart) + 7) % 7);
  return app.page.getByRole('button', { name: app.formatter.formatLongDate(date) });
}

export async function inviteTenant(app: AppDriver, { names, getEmail }: Scenario) {
  await app.openModule('parties.title');
  await app.pressRow(names.renewingTenant);
  await app.expectHeading(app.t('parties.detailTitle'));
  await app.pressMenuAction('team.invite.asCustomer');
  await app.fillField('team.fields.email', getEmail('tenant'));
  await app.pressButton('team.invite.submit');
  await app.leaveScreen(app.t('parties.detailTitle'));
  await app.openTab('home.title');
}

export async function bookVisit(app: AppDriver, { nextMonthStart }: Scenario) {
  await app.expectText(app.t('customer.paidUp'));
  await app.expectText(app.formatter.formatAmount('4800', { hideCurrency: true }));
  await app.pressButton('visits.new');
  await app.pressButton('visits.calendar.nextMonth');
  await getCalendarDay(app, nextMonthStart, SUNDAY).click();
  await expect(getCalendarDay(app, nextMonthStart, FRIDAY)).toBeDisabled();
  await press(app.page, app.formatter.formatTime(VISIT_TIME), 'radio');
  await app.pressRow(app.t('visits.submitAt', { start: '' }));

  await app.expectText(app.t('visits.timeline.awaitingConfirmation'));
}

export async function confirmVisit(app: AppDriver, { names }: Scenario) {
  await app.pressRow(app.t('home.items.visitToConfirm', { time: '' }));
  await app.pressButton('visits.confirm.action');
  await app.pressRow(names.technician);

  await app.expectText(app.t('visits.statuses.confirmed'));
}

export async function expectAssignedVisit(app: AppDriver) {
  await app.pressTab('visits.views.upcoming');
  await expect(app.getRow(app.formatter.formatTime(VISIT_TIME))).toContainText(
    app.t('visits.statuses.confirmed'),
  );
}
